import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import EmergencyHint from '../../components/requests/EmergencyHint';
import RequestWizard from '../../components/requests/RequestWizard';
import { useCurrentUser } from '../../hooks/useSession';

const NewRequestScreen = ({ navigation }) => {
  const { t } = useTranslation('requests');
  const { units, organisation } = useCurrentUser();

  if (units.length > 0) {
    return <RequestWizard />;
  }
  return (
    <Screen title={t('newRequest')} backType="close">
      <ScrollContent>
        <EmptyState
          icon="home-off-outline"
          title={t('noUnit.title')}
          message={t('noUnit.message', { organisation: organisation.name })}
          action={{ label: t('noUnit.action'), onPress: navigation.goBack }}
        />
        <EmergencyHint />
      </ScrollContent>
    </Screen>
  );
};

export default NewRequestScreen;
