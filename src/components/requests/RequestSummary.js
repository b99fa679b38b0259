import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { formatAge } from '../../utils/dates';
import {
  formatLocation,
  formatTicketNumber,
  joinParts,
} from '../../utils/formatters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import Row from '../common/Row';
import TicketStatusChip from '../common/TicketStatusChip';
import { getPhotoAttachments } from '../photos/photoAttachments';
import PhotoGrid from '../photos/PhotoGrid';
import TranslatedText from '../threads/TranslatedText';
import TicketTitle from '../tickets/TicketTitle';
import { getAssigneeText } from './assigneeText';
import { findStatusAction } from './statusActions';

// True for a suggested title, which the card then does not repeat.
function isTitleInDescription({ title, translatedText, originalText }) {
  const description = translatedText ?? originalText;
  return description.toLowerCase().includes(title.toLowerCase());
}

const RequestSummary = ({ ticket, onStatusAction }) => {
  const { t } = useTranslation('requests');
  const currentUser = useCurrentUser();
  const statusAction = findStatusAction(ticket);
  const assigneeText = getAssigneeText(ticket);
  const location = formatLocation({
    propertyName: ticket.propertyName,
    unitLabel: ticket.unitLabel ?? t('commonArea'),
  });

  return (
    <Card>
      <Row isSpread>
        <TicketStatusChip status={ticket.status} />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {joinParts(
            formatTicketNumber(ticket.number),
            formatAge(ticket.createdAt),
          )}
        </AppText>
      </Row>
      {!isTitleInDescription(ticket) && <TicketTitle ticket={ticket} />}
      <TranslatedText
        source={{
          ...ticket,
          text: ticket.originalText,
          lang: ticket.originalLang,
        }}
        threadId={ticket.threadId}
        isOwn={ticket.createdBy === currentUser.id}
        originalTitle={ticket.originalTitle}
      />
      <PhotoGrid photos={getPhotoAttachments(ticket)} />
      <IconRow icon="home-outline">
        {joinParts(t(`common:category.${ticket.category}`), location)}
      </IconRow>
      {assigneeText && <IconRow icon="account-outline">{assigneeText}</IconRow>}
      {statusAction && (
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          icon={statusAction.icon}
          label={t(`ticket.${statusAction.name}.action`)}
          onPress={() => onStatusAction(statusAction)}
          style={styles.action}
        />
      )}
    </Card>
  );
};

export default RequestSummary;

const styles = StyleSheet.create({
  action: { marginTop: SPACING.xs },
});
