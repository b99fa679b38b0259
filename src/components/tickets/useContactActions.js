import { buildPhoneUrl } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { isolateDirection } from '../../utils/formatters';

// Returns an ActionSheet action for each contact detail of the ticket's reporter.
export function useContactActions({
  reporterName,
  reporterPhone,
  reporterEmail,
}) {
  const { t } = useTranslation('tickets');
  const openUrl = useOpenUrl();

  return [
    reporterPhone && {
      icon: 'phone-outline',
      label: t('contact.call', { name: reporterName }),
      subtitle: isolateDirection(reporterPhone),
      onPress: () => openUrl(buildPhoneUrl(reporterPhone)),
    },
    reporterEmail && {
      icon: 'email-outline',
      label: t('contact.email', { name: reporterName }),
      subtitle: reporterEmail,
      onPress: () => openUrl(`mailto:${reporterEmail}`),
    },
  ].filter(Boolean);
}
