import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequestTranslations } from '../../hooks/useThreads';
import CaptionLink from './CaptionLink';

const TranslateAgainLink = ({ threadId, color }) => {
  const { t } = useTranslation('threads');
  const { mutateAsync: requestTranslations } = useRequestTranslations();
  const [handlePress, isRunning] = useAsyncAction(() =>
    requestTranslations(threadId),
  );

  return (
    <CaptionLink
      label={t('translation.translateAgain')}
      color={color}
      disabled={isRunning}
      onPress={handlePress}
    />
  );
};

export default TranslateAgainLink;
