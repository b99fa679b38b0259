import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const NewTicketScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.tickets')} />;
};

export default NewTicketScreen;
