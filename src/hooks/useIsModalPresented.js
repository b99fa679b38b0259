import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const PRESENTATION_DELAY_MS = 50;

// Returns the `visible` prop for a Modal without a native animation. iOS refuses
// to present a Modal while a sibling is being dismissed; the delay lets one
// replace another in a single render.
export function useIsModalPresented() {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    const timeoutId = setTimeout(
      () => setIsPresented(true),
      PRESENTATION_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isPresented;
}
