import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { getErrorText } from '../../utils/errorText';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ErrorMessage from './ErrorMessage';

// Closes when onConfirm resolves. When it rejects, the sheet shows the error.
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  requiresNetwork = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [errorText, setErrorText] = useState(null);

  const handleConfirm = async () => {
    setErrorText(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  };

  const footer = (
    <>
      <ErrorMessage text={errorText} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        requiresNetwork={requiresNetwork}
        onPress={handleConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && (
        <AppText color={COLORS.textSecondary}>{message}</AppText>
      )}
      {children}
    </BottomSheet>
  );
};

export default ConfirmSheet;
