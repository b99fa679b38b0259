import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { joinParts } from '../../utils/formatters';
import { getLanguageName } from '../../utils/languageNames';
import AppText from '../common/AppText';
import IconRow from '../common/IconRow';
import CaptionLink from './CaptionLink';
import LinkedText from './LinkedText';
import MessageCaption from './MessageCaption';
import { SURFACE_PALETTE } from './textPalettes';
import { getTextVersions, hasNumberMismatch } from './textVersions';
import TranslateAgainLink from './TranslateAgainLink';

function getToggleLabel(t, { alternatives, isOwn, isExpanded }) {
  if (!isOwn) {
    return isExpanded
      ? t('translation.hideOriginal')
      : t('translation.showOriginal');
  }
  const language = alternatives
    .map(alternative => getLanguageName(alternative.language))
    .join(', ');
  return isExpanded
    ? t('translation.hideLanguage', { language })
    : t('translation.showLanguage', { language });
}

// A text in the reader's language, its other versions behind a toggle, and the
// state of its translation. `caption` starts the last line.
const TranslationBlock = ({
  source,
  threadId,
  isOwn = false,
  originalTitle,
  caption,
  variant,
  palette = SURFACE_PALETTE,
}) => {
  const { t } = useTranslation('threads');
  const { readingLanguage } = useCurrentUser();
  const [isToggledOn, setIsToggledOn] = useState(false);
  const { primary, alternatives } = getTextVersions(source, {
    isOwn,
    readingLanguage,
  });
  const isTranslated = !isOwn && alternatives.length > 0;
  const hasMismatch = hasNumberMismatch({ primary, alternatives });
  const isOriginalRequired = isTranslated && hasMismatch;
  const isExpanded = isToggledOn || isOriginalRequired;
  const hasFailed = Boolean(source.translationFailed) && !isTranslated;

  const renderWarning = text => (
    <IconRow icon="alert-outline" variant="caption" color={palette.warning}>
      {text}
    </IconRow>
  );

  const renderLink = () => {
    if (hasFailed) {
      return (
        threadId && (
          <TranslateAgainLink threadId={threadId} color={palette.link} />
        )
      );
    }
    if (alternatives.length === 0 || isOriginalRequired) {
      return null;
    }
    return (
      <CaptionLink
        label={getToggleLabel(t, { alternatives, isOwn, isExpanded })}
        color={palette.link}
        aria-expanded={isExpanded}
        onPress={() => setIsToggledOn(!isToggledOn)}
      />
    );
  };

  const renderAlternative = ({ text, language }) => (
    <View
      key={language}
      style={[styles.alternative, { borderTopColor: palette.divider }]}
    >
      {isTranslated && Boolean(originalTitle) && (
        <AppText
          variant={variant}
          weight="bold"
          color={palette.secondary}
          language={language}
        >
          {originalTitle}
        </AppText>
      )}
      <LinkedText
        text={text}
        language={language}
        variant={variant}
        color={palette.secondary}
        linkColor={palette.link}
      />
    </View>
  );

  return (
    <View style={styles.block}>
      <LinkedText
        {...primary}
        variant={variant}
        color={palette.text}
        linkColor={palette.link}
      />
      {isExpanded && alternatives.map(renderAlternative)}
      {isExpanded &&
        hasMismatch &&
        renderWarning(t('translation.checkNumbers'))}
      {hasFailed && renderWarning(t('translation.unavailable'))}
      <MessageCaption
        color={palette.secondary}
        link={renderLink()}
        text={joinParts(
          caption,
          isTranslated &&
            t('translation.from', { language: getLanguageName(source.lang) }),
          source.translationPending &&
            !isTranslated &&
            t('translation.pending'),
        )}
      />
    </View>
  );
};

export default TranslationBlock;

const styles = StyleSheet.create({
  block: { gap: SPACING.xs },
  alternative: { marginTop: 2, paddingTop: 6, borderTopWidth: 1 },
});
