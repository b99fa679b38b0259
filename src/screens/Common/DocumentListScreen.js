import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconRow from '../../components/common/IconRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import DeleteDocumentSheet from '../../components/documents/DeleteDocumentSheet';
import DocumentListItem from '../../components/documents/DocumentListItem';
import { useAvailableDocuments } from '../../hooks/useSavedDocuments';
import { useCurrentUser } from '../../hooks/useSession';

const DocumentListScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const isManager = useCurrentUser().role === 'manager';
  const [search, setSearch] = useState('');
  const [documentToDelete, setDocumentToDelete] = useState(null);
  const query = useAvailableDocuments(search);
  const { refetch } = query;

  // A tab stays mounted, and no socket event announces a document.
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );

  const uploadAction = {
    icon: 'plus',
    label: t('upload.title'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('UploadDocument'),
  };
  const refreshAction = {
    label: t('list.refresh'),
    requiresNetwork: true,
    onPress: refetch,
  };
  const emptyState = {
    icon: 'file-document-outline',
    title: t('list.empty'),
    message: t(isManager ? 'list.emptyForManager' : 'list.emptyForResident'),
    action: isManager ? uploadAction : refreshAction,
  };
  const savingHint = !isManager && query.items.length > 0 && (
    <IconRow icon="information-outline">{t('list.savingHint')}</IconRow>
  );

  return (
    <Screen
      title={t('common:tabs.documents')}
      actions={[isManager && uploadAction]}
    >
      <SearchField placeholder={t('list.search')} onSearch={setSearch} />
      <PagedList
        query={query}
        search={search}
        emptyState={emptyState}
        footer={savingHint}
        renderItem={({ item }) => (
          <DocumentListItem
            document={item}
            onDelete={isManager ? setDocumentToDelete : undefined}
          />
        )}
      />
      {documentToDelete && (
        <DeleteDocumentSheet
          document={documentToDelete}
          onClose={() => setDocumentToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default DocumentListScreen;
