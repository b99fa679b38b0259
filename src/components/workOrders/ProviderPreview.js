import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatCalendarDate } from '../../utils/dates';
import {
  formatTicketNumber,
  isolateDirection,
  joinParts,
} from '../../utils/formatters';
import AppText from '../common/AppText';
import NoteBox from '../common/NoteBox';

// Lists every field that the work order discloses to the provider.
const ProviderPreview = ({ ticket, provider, note, dueDate }) => {
  const { t } = useTranslation('workOrders');
  const photoCount = ticket.photoKeys.length;
  const formSummary = joinParts(
    note.trim() && t('preview.note'),
    dueDate && t('dueOn', { date: formatCalendarDate(dueDate) }),
  );

  return (
    <NoteBox
      title={t('preview.title')}
      text={joinParts(formatTicketNumber(ticket.number), ticket.title)}
    >
      <AppText variant="small">
        {joinParts(
          isolateDirection(ticket.address),
          photoCount > 0 && t('threads:inbox.photos', { count: photoCount }),
        )}
      </AppText>
      {Boolean(formSummary) && <AppText variant="small">{formSummary}</AppText>}
      {provider && !provider.hasAccount && (
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          style={styles.emailHint}
        >
          {t('preview.byEmail', { email: isolateDirection(provider.email) })}
        </AppText>
      )}
    </NoteBox>
  );
};

export default ProviderPreview;

const styles = StyleSheet.create({
  emailHint: { marginTop: SPACING.xs },
});
