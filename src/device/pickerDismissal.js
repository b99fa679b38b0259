import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 600;

// On iOS a picker reports its result while it is still sliding out. If the
// Modal under it closes during that time, UIKit leaves the Modal presented,
// where it blocks every touch.
export async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve =>
      setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
    );
  }
}
