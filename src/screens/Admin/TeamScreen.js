import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const TeamScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.more')} />;
};

export default TeamScreen;
