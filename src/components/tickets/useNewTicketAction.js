import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

// Returns the props of a Button or IconButton that opens the manager's form.
export function useNewTicketAction() {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  return {
    icon: 'plus',
    label: t('newTicket'),
    onPress: () => navigation.navigate('NewTicket'),
  };
}
