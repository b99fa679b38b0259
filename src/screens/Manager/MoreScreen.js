import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import { useCurrentUser } from '../../hooks/useSession';

const MANAGER_LINKS = [
  {
    routeName: 'Documents',
    icon: 'file-document-outline',
    titleKey: 'common:tabs.documents',
    subtitleKey: 'more.documents',
  },
  {
    routeName: 'Providers',
    icon: 'account-hard-hat-outline',
    titleKey: 'providers.title',
    subtitleKey: 'more.providers',
  },
  {
    routeName: 'Settings',
    icon: 'cog-outline',
    titleKey: 'common:tabs.settings',
    subtitleKey: 'more.settings',
  },
];

const ADMIN_LINKS = [
  {
    routeName: 'Properties',
    icon: 'home-city-outline',
    titleKey: 'properties.title',
    subtitleKey: 'more.properties',
  },
  {
    routeName: 'Team',
    icon: 'account-group-outline',
    titleKey: 'team.title',
    subtitleKey: 'more.team',
  },
  {
    routeName: 'Organisation',
    icon: 'briefcase-outline',
    titleKey: 'organisation.title',
    subtitleKey: 'more.organisation',
  },
];

const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const { isAdmin, organisation } = useCurrentUser();

  const renderLink = ({ routeName, icon, titleKey, subtitleKey }) => (
    <ListRow
      key={routeName}
      icon={icon}
      aria-label={t(titleKey)}
      title={t(titleKey)}
      subtitle={t(subtitleKey)}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title={t('common:tabs.more')} subtitle={organisation.name}>
      <ScrollContent>
        <RowGroup>{MANAGER_LINKS.map(renderLink)}</RowGroup>
        {isAdmin && (
          <>
            <SectionHeader title={t('more.administration')} />
            <RowGroup>{ADMIN_LINKS.map(renderLink)}</RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default MoreScreen;
