import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDraft } from '../../hooks/useDrafts';
import Button from '../common/Button';
import FontScaleLimit from '../common/FontScaleLimit';
import IconRow from '../common/IconRow';
import ComposerBar from './ComposerBar';
import { useCopyText } from './useCopyText';

// Replaces the composer of a closed ticket, which can close while a draft is being typed.
const ReadOnlyNotice = ({ threadId }) => {
  const { t } = useTranslation('threads');
  const draftText = useDraft(threadId, draft => draft.text.trim());
  const copyText = useCopyText();

  return (
    <ComposerBar>
      <FontScaleLimit>
        <IconRow icon="archive-lock-outline" style={styles.notice}>
          {t('readOnly.notice')}
        </IconRow>
        {draftText !== '' && (
          <Button
            isCompact
            variant="secondary"
            icon="content-copy"
            label={t('readOnly.copyDraft')}
            onPress={() => copyText(draftText)}
          />
        )}
      </FontScaleLimit>
    </ComposerBar>
  );
};

export default ReadOnlyNotice;

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.sm },
});
