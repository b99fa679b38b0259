import { COLORS, TONES } from '../../constants/theme';

// The colours of a message's content on a light background.
export const SURFACE_PALETTE = {
  text: COLORS.text,
  secondary: COLORS.textSecondary,
  link: COLORS.link,
  warning: COLORS.warning,
  divider: COLORS.border,
  attachment: COLORS.page,
};

// The same on COLORS.primaryDark.
const PRIMARY_PALETTE = {
  text: COLORS.onPrimary,
  secondary: COLORS.onPrimarySecondary,
  link: COLORS.onPrimary,
  warning: TONES.warning.backgroundColor,
  divider: COLORS.headerButton,
  attachment: COLORS.headerButton,
};

export function getBubblePalette({ isOutgoing, isNote }) {
  return isOutgoing && !isNote ? PRIMARY_PALETTE : SURFACE_PALETTE;
}
