import { useTranslation } from 'react-i18next';
import AuthLayout from './AuthLayout';
import ExitButton from './ExitButton';

const ExpiredLink = ({ message }) => {
  const { t } = useTranslation('auth');

  return (
    <AuthLayout title={t('expiredLinkTitle')} message={message}>
      <ExitButton variant="primary" />
    </AuthLayout>
  );
};

export default ExpiredLink;
