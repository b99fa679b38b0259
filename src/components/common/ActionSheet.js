import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

// Calls onClose before an action's onPress, so the action can open another sheet.
const ActionSheet = ({ title, actions, onClose }) => {
  const [runAction] = useAsyncAction(async onPress => {
    onClose();
    await onPress();
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => runAction(onPress)}
            {...rowProps}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default ActionSheet;
