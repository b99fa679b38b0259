import { useTranslation } from 'react-i18next';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import NotificationSwitch from './NotificationSwitch';
import { useNotificationPermission } from './useNotificationPermission';

const NotificationSection = () => {
  const { t } = useTranslation('settings');
  const { status, requestPermission, openSystemSettings } =
    useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <RowGroup>
        <NotificationSwitch
          fieldName="notifyByEmail"
          icon="email-outline"
          title={t('notifications.email')}
        />
        <NotificationSwitch
          fieldName="notifyByPush"
          icon="bell-outline"
          title={t('notifications.push')}
          subtitle={status && t(`notifications.permission.${status}`)}
        />
        {status === 'denied' && (
          <ListRow
            icon="bell-alert-outline"
            tone="warning"
            title={t('notifications.allow')}
            onPress={requestPermission}
          />
        )}
        {status === 'blocked' && (
          <ListRow
            icon="bell-off-outline"
            tone="warning"
            title={t('notifications.openSystemSettings')}
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
    </>
  );
};

export default NotificationSection;
