import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const AboutSection = ({ organisation }) => {
  const { t } = useTranslation('settings');
  const openUrl = useOpenUrl();
  const links = [
    {
      title: t('about.privacy'),
      icon: 'shield-lock-outline',
      url: organisation.privacyUrl,
    },
    {
      title: t('about.imprint'),
      icon: 'scale-balance',
      url: organisation.imprintUrl,
    },
  ].filter(({ url }) => url);

  return (
    <>
      <SectionHeader title={t('about.title')} />
      <RowGroup>
        {links.map(({ title, icon, url }) => (
          <ListRow
            key={title}
            role="link"
            icon={icon}
            title={title}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => openUrl(url)}
          />
        ))}
        <ListRow
          icon="information-outline"
          title={t('about.version')}
          subtitle={version}
        />
      </RowGroup>
    </>
  );
};

export default AboutSection;
