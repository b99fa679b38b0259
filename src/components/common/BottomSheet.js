import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import DiscardPrompt from './DiscardPrompt';
import FontScaleLimit from './FontScaleLimit';
import IconButton from './IconButton';
import ScrollContent from './ScrollContent';
import SheetModal from './SheetModal';

// Open for as long as it is mounted. With isDirty, closing asks first. With
// hasList, the children scroll by themselves. With isFullHeight, the sheet keeps
// its size while a search changes the list.
const BottomSheet = ({
  title,
  isDirty = false,
  isFullHeight = false,
  hasList = false,
  footer,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const handleRequestClose = () => {
    if (isDirty) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      onClose();
    }
  };

  const footerContent = isConfirmingDiscard ? (
    <DiscardPrompt
      onDiscard={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    footer
  );

  return (
    <SheetModal
      label={title}
      isFullHeight={isFullHeight}
      onRequestClose={handleRequestClose}
    >
      <View style={styles.header}>
        <FontScaleLimit variant="regular">
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
        </FontScaleLimit>
        <IconButton
          icon="close"
          label={t('actions.close')}
          color={COLORS.text}
          onPress={handleRequestClose}
        />
      </View>
      {hasList ? (
        children
      ) : (
        <ScrollContent contentContainerStyle={styles.content}>
          {children}
        </ScrollContent>
      )}
      {footerContent && (
        <FontScaleLimit variant="regular">
          <View style={styles.footer}>{footerContent}</View>
        </FontScaleLimit>
      )}
    </SheetModal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: 6,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
  content: { paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
