import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const WorkOrderListScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.orders')} />;
};

export default WorkOrderListScreen;
