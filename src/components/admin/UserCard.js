import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone, formatResidentUnit } from '../../utils/formatters';
import Chip from '../common/Chip';
import IconRow from '../common/IconRow';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import { getResidentType } from './residency';

const MAX_LISTED_UNIT_COUNT = 3;

const ResidentUnits = ({ units }) => {
  const { t } = useTranslation('admin');

  if (units.length === 0) {
    return <IconRow icon="home-off-outline">{t('residents.noUnit')}</IconRow>;
  }
  if (units.length > MAX_LISTED_UNIT_COUNT) {
    return (
      <IconRow icon="home-outline">
        {t('properties.unitCount', { count: units.length })}
      </IconRow>
    );
  }
  return units.map(unit => (
    <IconRow key={unit.id} icon="home-outline">
      {formatResidentUnit(unit)}
    </IconRow>
  ));
};

// With `unit`, it shows the resident's type for that unit instead of all their units.
const UserCard = ({ user, unit, onPress }) => {
  const { t } = useTranslation('admin');
  const currentUser = useCurrentUser();

  return (
    <ListRow
      isCard
      avatarName={user.displayName}
      tone={user.active ? 'info' : 'neutral'}
      title={user.displayName}
      subtitle={user.email}
      onPress={onPress}
    >
      {user.phone && (
        <IconRow icon="phone-outline">{formatPhone(user.phone)}</IconRow>
      )}
      {user.role === 'resident' && !unit && (
        <ResidentUnits units={user.units} />
      )}
      <Row style={styles.chips}>
        {unit && (
          <Chip
            tone="info"
            label={t(`common:partyType.${getResidentType(user, unit)}`)}
          />
        )}
        {user.isAdmin && <Chip tone="info" label={t('users.admin')} />}
        {user.id === currentUser.id && <Chip label={t('users.currentUser')} />}
        {user.active && user.invitePending && (
          <Chip tone="warning" label={t('users.invitePending')} />
        )}
        {!user.active && <Chip label={t('deactivated')} />}
      </Row>
    </ListRow>
  );
};

export default UserCard;

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.xs },
});
