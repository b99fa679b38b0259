import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useContactActions } from '../../hooks/useContactActions';
import { formatTimeAgo } from '../../utils/dates';
import { formatUserName, joinParts } from '../../utils/formatters';
import IconButton from '../common/IconButton';
import IconRow from '../common/IconRow';
import { getReporterContact } from './ticketLabels';

const ReporterRow = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const contactActions = useContactActions(getReporterContact(ticket));
  const { reporterId, reporterName, reporterType, createdAt } = ticket;

  const contactButtons = contactActions.map(({ icon, label, onPress }) => (
    <IconButton
      key={icon}
      icon={icon}
      label={label}
      color={COLORS.link}
      style={styles.button}
      onPress={onPress}
    />
  ));

  return (
    <IconRow
      icon={reporterId ? 'account-outline' : 'home-city-outline'}
      trailing={contactButtons}
    >
      {joinParts(
        reporterId ? formatUserName(reporterName) : t('detail.noReporter'),
        reporterType && t(`common:partyType.${reporterType}`),
        formatTimeAgo(createdAt),
      )}
    </IconRow>
  );
};

export default ReporterRow;

const styles = StyleSheet.create({
  // The touch targets extend into the card's gaps instead of widening them.
  button: { marginVertical: -6, marginEnd: -SPACING.xs },
});
