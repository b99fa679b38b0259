import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const TicketListScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.tickets')} />;
};

export default TicketListScreen;
