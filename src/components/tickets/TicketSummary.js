import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TICKET_STATUS_TONES } from '../../constants/appearance';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../common/Button';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import Row from '../common/Row';
import { getPhotoAttachments } from '../photos/photoAttachments';
import PhotoGrid from '../photos/PhotoGrid';
import TranslatedText from '../threads/TranslatedText';
import ReporterRow from './ReporterRow';
import TicketControl from './TicketControl';
import { formatAssignee } from './ticketLabels';
import TicketTitle from './TicketTitle';

// A longer description takes the card's full width, with the photos under it.
const MAX_SHORT_TEXT_LENGTH = 100;

// onOpenSheet receives the name of one of TicketSheets.
const TicketSummary = ({ ticket, threadId, onOpenSheet }) => {
  const { t } = useTranslation('tickets');
  const isOnline = useIsOnline();
  const { status, originalText, originalLang } = ticket;
  const isClosed = status === 'closed';
  const isTextShort = originalText.length <= MAX_SHORT_TEXT_LENGTH;
  const controlProps = { isReadOnly: isClosed, disabled: !isOnline };

  return (
    <Card>
      <TicketTitle ticket={ticket} role="heading" />
      <Row style={styles.content}>
        <View style={isTextShort ? styles.shortText : styles.longText}>
          <TranslatedText
            variant="small"
            source={{ ...ticket, text: originalText, lang: originalLang }}
            originalTitle={ticket.originalTitle}
            threadId={threadId}
          />
        </View>
        <PhotoGrid photos={getPhotoAttachments(ticket)} />
      </Row>
      <ReporterRow ticket={ticket} />
      <Row>
        <TicketControl
          label={t('fields.status')}
          valueText={t(`common:ticketStatus.${status}`)}
          tone={TICKET_STATUS_TONES[status]}
          onPress={() => onOpenSheet('status')}
          {...controlProps}
        />
        <TicketControl
          label={t('fields.assignee')}
          valueText={formatAssignee(ticket)}
          icon={
            ticket.assigneeId
              ? 'account-check-outline'
              : 'account-question-outline'
          }
          tone="neutral"
          onPress={() => onOpenSheet('assignee')}
          {...controlProps}
        />
      </Row>
      {OPEN_TICKET_STATUSES.includes(status) && (
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t('detail.forward')}
          disabled={!isOnline}
          onPress={() => onOpenSheet('forward')}
        />
      )}
      {!isOnline && !isClosed && (
        <IconRow icon="cloud-off-outline">{t('detail.offline')}</IconRow>
      )}
    </Card>
  );
};

export default TicketSummary;

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  shortText: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  longText: { width: '100%' },
});
