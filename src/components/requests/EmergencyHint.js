import { buildPhoneUrl } from '@domelda/domain';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone } from '../../utils/formatters';
import AppText from '../common/AppText';
import NoteBox from '../common/NoteBox';
import Touchable from '../common/Touchable';

export const PUBLIC_EMERGENCY_PHONE = '112';

// Reads the stored account, so it works offline.
const EmergencyHint = () => {
  const { t } = useTranslation('requests');
  const { emergencyPhone } = useCurrentUser().organisation;
  const openUrl = useOpenUrl();

  const renderCallLink = (kind, phone) => (
    <Touchable
      role="link"
      onPress={() => openUrl(buildPhoneUrl(phone))}
      style={styles.callLink}
    >
      <AppText variant="label">{t(`emergency.${kind}.title`)}</AppText>
      <AppText variant="small">
        <Trans
          t={t}
          i18nKey={`emergency.${kind}.action`}
          values={{ phone: formatPhone(phone) }}
          components={{ call: <AppText variant="label" color={COLORS.link} /> }}
        />
      </AppText>
    </Touchable>
  );

  return (
    <NoteBox style={styles.note}>
      {renderCallLink('danger', PUBLIC_EMERGENCY_PHONE)}
      {Boolean(emergencyPhone) && renderCallLink('building', emergencyPhone)}
    </NoteBox>
  );
};

export default EmergencyHint;

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.xs },
  callLink: { paddingVertical: SPACING.sm },
});
