import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 600;

// On iOS a picker reports its result while it is still sliding out. A sheet that
// opens during that time would cover it.
export async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve =>
      setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
    );
  }
}
