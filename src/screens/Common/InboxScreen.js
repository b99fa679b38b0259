import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';

const InboxScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('tabs.messages')} />;
};

export default InboxScreen;
