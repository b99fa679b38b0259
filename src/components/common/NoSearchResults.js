import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

const NoSearchResults = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('search.noMatches')}
      message={t('search.noMatchesHint')}
    />
  );
};

export default NoSearchResults;
