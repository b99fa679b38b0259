import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { formatUserName, joinParts } from '../../utils/formatters';
import { getLanguageName } from '../../utils/languageNames';
import AppText from '../common/AppText';
import IconRow from '../common/IconRow';

// Names who will read the next message, and in which language.
const RecipientLine = ({ thread: { kind, recipient } }) => {
  const { t } = useTranslation('threads');
  const { readingLanguage } = useCurrentUser();
  const language = getLanguageName(recipient.language);
  const languageText =
    recipient.language === readingLanguage
      ? t('composer.inLanguage', { language })
      : t('composer.translatedInto', { language });

  if (kind === 'internal') {
    return (
      <IconRow
        icon="lock-outline"
        variant="caption"
        weight="semiBold"
        color={COLORS.warning}
      >
        {joinParts(t('composer.internalNote'), languageText)}
      </IconRow>
    );
  }
  return (
    <IconRow
      icon={recipient.byEmail ? 'email-outline' : 'translate'}
      variant="caption"
    >
      {`${t('composer.to')} `}
      <AppText variant="caption" weight="bold" color={COLORS.textSecondary}>
        {formatUserName(recipient.name)}
      </AppText>
      {` · ${joinParts(recipient.byEmail && t('composer.byEmail'), languageText)}`}
    </IconRow>
  );
};

export default RecipientLine;
