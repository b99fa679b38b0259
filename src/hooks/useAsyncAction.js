import { useRef, useState } from 'react';
import { showErrorToast } from '../components/common/toast';

// Returns [runAction, isRunning]. While the promise that `action` returned is
// pending, further calls are ignored. A rejection shows the error toast.
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    const result = action(...actionArguments);
    if (!result?.then) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      showErrorToast(error, () => runAction(...actionArguments));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
}
