import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../common/ListRow';
import QueryFallback from '../common/QueryFallback';
import SectionHeader from '../common/SectionHeader';
import DocumentCard from '../documents/DocumentCard';

const RECENT_DOCUMENT_COUNT = 3;

// `query` is the result of useAvailableDocuments.
const RecentDocuments = ({ query }) => {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const showAllAction = query.items.length > RECENT_DOCUMENT_COUNT && {
    label: t('home.allDocuments'),
    onPress: () => navigation.navigate('Documents'),
  };

  const renderDocuments = () => {
    if (query.items.length > 0) {
      return query.items
        .slice(0, RECENT_DOCUMENT_COUNT)
        .map(document => (
          <DocumentCard key={document.id} document={document} />
        ));
    }
    if (query.isPending || query.isError) {
      return <QueryFallback query={query} />;
    }
    return (
      <ListRow
        isCard
        icon="file-document-outline"
        tone="neutral"
        title={t('home.noDocuments')}
        subtitle={t('home.noDocumentsHint')}
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={t('common:tabs.documents')}
        action={showAllAction}
      />
      {renderDocuments()}
    </>
  );
};

export default RecentDocuments;
