import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { isolateDirection, joinParts } from '../../utils/formatters';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import DocumentCard from './DocumentCard';

// The delete button overlays the card as a sibling, because a screen reader
// cannot reach a button inside another one.
const DocumentListItem = ({ document, onDelete }) => {
  const { t } = useTranslation('documents');
  const scopeText =
    document.scope === 'org'
      ? t('scope.org')
      : isolateDirection(document.scopeName);

  return (
    <View style={styles.container}>
      <DocumentCard
        document={document}
        trailing={onDelete ? <View style={styles.buttonSpacer} /> : null}
      >
        <AppText variant="small" color={COLORS.textSecondary}>
          {joinParts(scopeText, formatDate(document.createdAt))}
        </AppText>
        {document.ownersOnly && (
          <Row>
            <Chip icon="lock-outline" tone="neutral" label={t('ownersOnly')} />
          </Row>
        )}
      </DocumentCard>
      {onDelete && (
        <IconButton
          requiresNetwork
          icon="trash-can-outline"
          label={t('delete.action', { title: document.title })}
          style={styles.deleteButton}
          onPress={() => onDelete(document)}
        />
      )}
    </View>
  );
};

export default DocumentListItem;

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  buttonSpacer: { width: SIZES.touchTarget / 2 },
  deleteButton: { position: 'absolute', end: SPACING.xs },
});
