import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.settings')} />;
};

export default SettingsScreen;
