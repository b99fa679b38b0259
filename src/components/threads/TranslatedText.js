import TranslationBlock from './TranslationBlock';
import { useMissingTranslations } from './useMissingTranslations';

// A translated text outside a message list, such as a ticket's description.
// threadId is any thread of its ticket: translations are requested by thread.
const TranslatedText = ({ source, threadId, ...blockProps }) => {
  useMissingTranslations(threadId, source.translationMissing);

  return (
    <TranslationBlock source={source} threadId={threadId} {...blockProps} />
  );
};

export default TranslatedText;
