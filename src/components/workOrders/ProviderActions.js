import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateWorkOrder } from '../../hooks/useWorkOrders';
import Button from '../common/Button';
import FontScaleLimit from '../common/FontScaleLimit';
import OfflineHint from '../common/OfflineHint';
import Row from '../common/Row';
import { useIsKeyboardVisible } from '../threads/useIsKeyboardVisible';

const STATUS_BUTTONS = [
  { status: 'declined', variant: 'secondary' },
  { status: 'accepted', variant: 'primary' },
  { status: 'done', variant: 'primary' },
];

// The buttons share one offline hint, so they do not use requiresNetwork.
const ProviderActions = ({ workOrder, style, onSelectFinalStatus }) => {
  const { t } = useTranslation('workOrders');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { mutateAsync: updateWorkOrder } = useUpdateWorkOrder();
  const buttons = STATUS_BUTTONS.filter(({ status }) =>
    workOrder.allowedStatuses.includes(status),
  );

  const handleSelectStatus = status =>
    status === 'accepted'
      ? updateWorkOrder({ id: workOrder.id, status })
      : onSelectFinalStatus(status);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <FontScaleLimit>
      <View style={style}>
        <Row>
          {buttons.map(({ status, variant }) => (
            <Button
              key={status}
              isCompact
              variant={variant}
              label={t(`actions.${status}`)}
              disabled={!isOnline}
              style={styles.button}
              onPress={() => handleSelectStatus(status)}
            />
          ))}
        </Row>
        {!isOnline && <OfflineHint />}
      </View>
    </FontScaleLimit>
  );
};

export default ProviderActions;

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
