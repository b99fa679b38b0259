import i18n from '../../locales/i18n';
import { showSuccessToast } from '../common/toast';

// Returns props that fit a header's IconButton and an empty state's Button.
export function buildAddAction(label, onPress) {
  return { icon: 'plus', label, requiresNetwork: true, onPress };
}

// Returns the ActionSheet action that toggles `active` of a user or a provider.
export function buildActivationAction({
  name,
  isActive,
  onDeactivate,
  onReactivate,
}) {
  if (isActive) {
    return {
      icon: 'account-off-outline',
      label: i18n.t('admin:actions.deactivate'),
      isDestructive: true,
      requiresNetwork: true,
      onPress: onDeactivate,
    };
  }
  return {
    icon: 'account-check-outline',
    label: i18n.t('admin:actions.reactivate'),
    requiresNetwork: true,
    onPress: async () => {
      await onReactivate();
      showSuccessToast(i18n.t('admin:reactivated', { name }));
    },
  };
}
