import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import ActionSheet from '../common/ActionSheet';
import ConfirmSheet from '../common/ConfirmSheet';
import Screen from '../common/Screen';
import { showSuccessToast } from '../common/toast';

// The Screen of a property, unit or provider. Admins get addAction in the header,
// and a menu with Edit, extraMenuActions and Delete.
const RecordScreen = ({
  title,
  subtitle,
  addAction,
  extraMenuActions = [],
  renderEditSheet,
  deleteMessage,
  onDelete,
  children,
}) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { isAdmin } = useCurrentUser();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const handleDelete = async () => {
    await onDelete();
    showSuccessToast(t('deleted', { name: title }));
    navigation.goBack();
  };

  const openMenuAction = {
    icon: 'dots-vertical',
    label: t('actions.menu'),
    requiresNetwork: true,
    onPress: () => setSheet('menu'),
  };
  const menuActions = [
    {
      icon: 'pencil-outline',
      label: t('common:actions.edit'),
      onPress: () => setSheet('edit'),
    },
    ...extraMenuActions,
    {
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => setSheet('delete'),
    },
  ];

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={isAdmin ? [addAction, openMenuAction] : []}
    >
      {children}
      {sheet === 'menu' && (
        <ActionSheet title={title} actions={menuActions} onClose={closeSheet} />
      )}
      {sheet === 'edit' && renderEditSheet(closeSheet)}
      {sheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          requiresNetwork
          title={t('deleteTitle', { name: title })}
          message={deleteMessage}
          confirmLabel={t('common:actions.delete')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

export default RecordScreen;
