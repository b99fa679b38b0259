import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// A link for another account replaces the whole navigator. One for the account
// that is already signed in does not, so its screen has to close itself.
export function useExitOnSuccess({ isSuccess }) {
  const navigation = useNavigation();

  useEffect(() => {
    if (isSuccess) {
      navigation.popToTop();
    }
  }, [isSuccess, navigation]);
}
