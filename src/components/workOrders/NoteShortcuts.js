import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useSession';
import Button from '../common/Button';
import Row from '../common/Row';

// Each button appends a paragraph to `note`, in the manager language.
const NoteShortcuts = ({ ticket, note, onChange }) => {
  const { t } = useTranslation('workOrders');
  const { readingLanguage } = useCurrentUser();
  const contact = [
    ticket.reporterName,
    ticket.reporterPhone,
    ticket.reporterEmail,
  ]
    .filter(Boolean)
    .join(', ');

  const renderShortcut = (label, paragraph) => (
    <Button
      isCompact
      variant="secondary"
      icon={note.includes(paragraph) ? 'check' : 'plus'}
      label={label}
      accessibilityHint={t('note.shortcutHint')}
      disabled={note.includes(paragraph)}
      style={styles.shortcut}
      onPress={() => onChange(`${note.trimEnd()}\n\n${paragraph}`.trimStart())}
    />
  );

  return (
    <Row>
      {renderShortcut(
        t('note.description'),
        ticket.translatedText ?? ticket.originalText,
      )}
      {Boolean(contact) &&
        renderShortcut(
          t('note.contact'),
          t('note.contactText', { contact, lng: readingLanguage }),
        )}
    </Row>
  );
};

export default NoteShortcuts;

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, maxWidth: '100%' },
});
