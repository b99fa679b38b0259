import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const HomeScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.home')} />;
};

export default HomeScreen;
