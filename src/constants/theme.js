export const COLORS = {
  page: '#F2F6FF',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  primary: '#2563EB',
  primaryDark: '#1E40AF',
  link: '#1D4ED8',
  text: '#111827',
  textSecondary: '#4B5563',
  // Reaches a contrast of 4.5 on `surface` only.
  placeholder: '#6B7280',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#DBEAFE',
  error: '#B91C1C',
  warning: '#92400E',
  success: '#047857',
  note: '#FFFBEB',
  noteEdge: '#F59E0B',
  composerInput: '#E9EEF7',
  inactive: '#CBD5E1',
  banner: '#1F2937',
  viewer: '#000000',
  headerButton: 'rgba(255, 255, 255, 0.15)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',
};

export const TONES = {
  info: { color: COLORS.primaryDark, backgroundColor: '#DBEAFE' },
  warning: { color: COLORS.warning, backgroundColor: '#FEF3C7' },
  provider: { color: '#5B21B6', backgroundColor: '#EDE9FE' },
  success: { color: COLORS.success, backgroundColor: '#D1FAE5' },
  neutral: { color: '#374151', backgroundColor: '#E5E7EB' },
  danger: { color: COLORS.error, backgroundColor: '#FEE2E2' },
};

// Android selects a weight by file name, so styles never set fontWeight.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const TYPOGRAPHY = {
  brand: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40 },
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16 },
};

export const MAX_FONT_SCALES = { compact: 1.2, regular: 1.4 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = {
  chip: 8,
  card: 14,
  control: 16,
  bubble: 18,
  sheet: 20,
  pill: 22,
  composer: 25,
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 4px rgba(17, 24, 39, 0.08)' },
  tabBar: { boxShadow: '0 -2px 6px rgba(17, 24, 39, 0.08)' },
};

export const OPACITY = { pressed: 0.7, disabled: 0.5 };

export const SIZES = {
  touchTarget: 44,
  control: 50,
  headerOverlap: 30,
  maxContentWidth: 720,
};

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
};
