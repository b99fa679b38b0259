import { Switch } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import ListRow from './ListRow';

const TRACK_COLORS = { false: COLORS.placeholder, true: COLORS.primary };

// A tap anywhere on the row toggles it. Screen readers focus the Switch itself.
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
      role="none"
      accessible={false}
      tabIndex={-1}
      title={title}
      disabled={disabled}
      requiresNetwork={requiresNetwork}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled || isBlockedOffline}
          trackColor={TRACK_COLORS}
          thumbColor={COLORS.surface}
        />
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;
