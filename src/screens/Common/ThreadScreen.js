import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const ThreadScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.messages')} />;
};

export default ThreadScreen;
