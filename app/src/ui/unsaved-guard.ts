import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './overlays';

/**
 * Asks before a form screen with unsaved input is left. Returns `leave`, which runs the
 * navigation that follows a save without asking.
 */
export function useUnsavedGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discards) => discards && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  return (navigate) => {
    isSaved.current = true;
    navigate();
  };
}
