import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  TONES,
  TYPOGRAPHY,
} from '../../constants/theme';
import { useDraft, useDraftActions } from '../../hooks/useDrafts';
import { useSendMessage } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { getErrorText } from '../../utils/errorText';
import AppTextInput from '../common/AppTextInput';
import ErrorMessage from '../common/ErrorMessage';
import FontScaleLimit from '../common/FontScaleLimit';
import IconButton from '../common/IconButton';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';
import ComposerBar from './ComposerBar';
import DraftAttachments from './DraftAttachments';
import { getDraftErrorText } from './draftValidation';
import RecipientLine from './RecipientLine';
import { usePdfPicker } from './usePdfPicker';

// The only part of a thread that subscribes to its draft, so typing re-renders no message.
const Composer = ({ thread, answeredSequenceNumber, onSent }) => {
  const { t } = useTranslation('threads');
  const { role } = useCurrentUser();
  const draft = useDraft(thread.id);
  const { updateDraft } = useDraftActions();
  const sendMessage = useSendMessage(thread.id);
  const pickPdf = usePdfPicker(thread.id);
  const [isAttaching, setIsAttaching] = useState(false);
  const [sendErrorText, setSendErrorText] = useState(null);
  const isNote = thread.kind === 'internal';
  const draftErrorText = getDraftErrorText(draft);
  const pdfAction = {
    label: t('files.attach'),
    icon: 'paperclip',
    onPress: pickPdf,
  };

  const handleSend = async () => {
    setSendErrorText(null);
    try {
      await sendMessage({ answeredSequenceNumber });
      onSent();
    } catch (error) {
      setSendErrorText(getErrorText(error));
    }
  };

  return (
    <ComposerBar isNote={isNote}>
      <FontScaleLimit>
        <RecipientLine thread={thread} />
        <DraftAttachments
          threadId={thread.id}
          photos={draft.photos}
          files={draft.files}
        />
        <ErrorMessage text={draftErrorText ?? sendErrorText} />
        <View style={styles.controls}>
          <IconButton
            icon="camera-outline"
            label={t('composer.attach')}
            style={styles.attachButton}
            onPress={() => setIsAttaching(true)}
          />
          <View style={[styles.field, isNote && styles.noteField]}>
            <AppTextInput
              multiline
              aria-label={t('composer.label')}
              placeholder={t(
                `composer.placeholder.${isNote ? 'internal' : role}`,
              )}
              placeholderTextColor={COLORS.textSecondary}
              value={draft.text}
              onChangeText={text => updateDraft(thread.id, { text })}
              style={styles.input}
            />
            {draft.text === '' && (
              <IconButton {...pdfAction} style={styles.pdfButton} />
            )}
          </View>
          <IconButton
            icon="send"
            variant="primary"
            label={t('composer.send')}
            disabled={Boolean(draftErrorText)}
            onPress={handleSend}
          />
        </View>
      </FontScaleLimit>
      {isAttaching && (
        <PhotoSourceSheet
          draftKey={thread.id}
          extraActions={[pdfAction]}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </ComposerBar>
  );
};

export default Composer;

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  attachButton: { marginHorizontal: -SPACING.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: RADII.composer,
    backgroundColor: COLORS.composerInput,
  },
  noteField: { backgroundColor: TONES.warning.backgroundColor },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 110,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.composer,
    color: COLORS.text,
  },
  pdfButton: { marginStart: -SPACING.lg },
});
