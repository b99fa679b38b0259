import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import Button from '../common/Button';

// Returns to Sign-in, or to the screen that a signed-in user came from.
const ExitButton = ({ variant = 'secondary' }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const currentUser = useCurrentUser();

  return (
    <Button
      variant={variant}
      label={currentUser ? t('switchAccount.cancel') : t('backToSignIn')}
      onPress={currentUser ? navigation.goBack : navigation.popToTop}
    />
  );
};

export default ExitButton;
