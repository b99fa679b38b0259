import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

// Asks before the user leaves a screen whose form has unsaved changes.
// The form's own onSubmit can navigate away without the question.
const DiscardGuard = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('actions.discard')}
        cancelLabel={t('discard.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
