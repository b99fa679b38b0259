import { Switch } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import ListRow from './ListRow';

const TRACK_COLORS = { false: COLORS.placeholder, true: COLORS.primary };

const SwitchRow = ({
  title,
  value,
  onChange,
  disabled = false,
  requiresNetwork = false,
  ...rowProps
}) => {
  const isBlockedOffline = !useIsOnline() && requiresNetwork;

  return (
    <ListRow
      title={title}
      requiresNetwork={requiresNetwork}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled || isBlockedOffline}
          hitSlop={12}
          trackColor={TRACK_COLORS}
          thumbColor={COLORS.surface}
        />
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;
