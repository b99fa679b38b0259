import { buildPhoneUrl } from '@domelda/domain';
import { Trans, useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone } from '../../utils/formatters';
import AppText from '../common/AppText';
import InlineLink from '../common/InlineLink';
import { PUBLIC_EMERGENCY_PHONE } from '../requests/EmergencyHint';

// A suspended app sends nothing, so a pending ticket must not look delivered.
const QueuedTicketNotice = () => {
  const { t } = useTranslation('requests');
  const { role, organisation } = useCurrentUser();
  const openUrl = useOpenUrl();
  const phone = organisation.emergencyPhone ?? PUBLIC_EMERGENCY_PHONE;

  return (
    <AppText variant="small" color={COLORS.textSecondary}>
      <Trans
        t={t}
        i18nKey={`queue.notice.${role}`}
        values={{ phone: formatPhone(phone) }}
        components={{
          call: <InlineLink onPress={() => openUrl(buildPhoneUrl(phone))} />,
        }}
      />
    </AppText>
  );
};

export default QueuedTicketNotice;
