import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const DocumentListScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.documents')} />;
};

export default DocumentListScreen;
