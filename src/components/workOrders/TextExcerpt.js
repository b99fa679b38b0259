import { useCurrentUser } from '../../hooks/useSession';
import AppText from '../common/AppText';
import { getTextVersions } from '../threads/textVersions';

// The reader's version of `source` without a toggle, for use inside a pressable card.
const TextExcerpt = ({ source, ...textProps }) => {
  const { readingLanguage } = useCurrentUser();
  const { text, language } = getTextVersions(source, {
    readingLanguage,
  }).primary;

  return (
    <AppText
      variant="small"
      language={language}
      numberOfLines={2}
      {...textProps}
    >
      {text}
    </AppText>
  );
};

export default TextExcerpt;
