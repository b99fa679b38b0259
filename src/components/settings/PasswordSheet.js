import { changePasswordSchema, PASSWORD_LENGTH } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';
import IconRow from '../common/IconRow';
import { showSuccessToast } from '../common/toast';

const PasswordSheet = ({ user, onClose }) => {
  const { t } = useTranslation('settings');
  const changePassword = useChangePassword();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: null, password: '' },
    onSubmit: async values => {
      await changePassword.mutateAsync(values);
      onClose();
      showSuccessToast(t('password.changed'));
    },
  });

  return (
    <FormSheet title={t('password.title')} form={form} onClose={onClose}>
      {user.requiresCurrentPassword && (
        <FormTextField
          form={form}
          name="currentPassword"
          type="password"
          label={t('password.current')}
          hint={t('password.forgotten')}
        />
      )}
      <FormTextField
        form={form}
        name="password"
        type="newPassword"
        label={t('auth:invite.password')}
        hint={t('auth:invite.passwordHint', { count: PASSWORD_LENGTH.min })}
        onSubmitEditing={form.submitForm}
      />
      <IconRow icon="information-outline">{t('password.otherDevices')}</IconRow>
    </FormSheet>
  );
};

export default PasswordSheet;
