import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

// Calls onClose before an action's onPress, so the action can open another sheet.
// An action that presents a system picker sets closesAfterPress, because iOS
// cannot present one while a Modal is closing.
const ActionSheet = ({ title, actions, onClose }) => {
  const [runAction] = useAsyncAction(async (onPress, closesAfterPress) => {
    if (closesAfterPress) {
      await onPress();
      onClose();
    } else {
      onClose();
      await onPress();
    }
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions
          .filter(Boolean)
          .map(({ label, onPress, closesAfterPress, ...rowProps }) => (
            <ListRow
              key={label}
              title={label}
              trailing={null}
              onPress={() => runAction(onPress, closesAfterPress)}
              {...rowProps}
            />
          ))}
      </View>
    </BottomSheet>
  );
};

export default ActionSheet;
