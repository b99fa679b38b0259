import { buildPhoneUrl } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../utils/formatters';
import { useOpenUrl } from './useOpenUrl';

// Returns an ActionSheet action for each of `phone` and `email` that is set.
export function useContactActions({ name, phone, email }) {
  const { t } = useTranslation('tickets');
  const openUrl = useOpenUrl();

  return [
    phone && {
      icon: 'phone-outline',
      label: t('contact.call', { name }),
      subtitle: formatPhone(phone),
      onPress: () => openUrl(buildPhoneUrl(phone)),
    },
    email && {
      icon: 'email-outline',
      label: t('contact.email', { name }),
      subtitle: email,
      onPress: () => openUrl(`mailto:${email}`),
    },
  ].filter(Boolean);
}
