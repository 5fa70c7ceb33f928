import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** `useIsFocused` whose re-render is a transition, so that navigation does not wait for it. */
export function useDeferredIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
