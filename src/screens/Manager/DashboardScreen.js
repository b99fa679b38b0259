import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const DashboardScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.dashboard')} />;
};

export default DashboardScreen;
