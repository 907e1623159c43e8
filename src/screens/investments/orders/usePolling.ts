import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOnline } from '../../components/contexts';

const POLL_MS = 1500;

/** Asks again while something is awaited, and its screen is in view. */
export function usePolling(
  { refetch }: { refetch(): unknown },
  awaited: boolean,
) {
  const polling = useOnline() && awaited;
  useFocusEffect(
    useCallback(() => {
      if (!polling) return undefined;
      const timer = setInterval(() => refetch(), POLL_MS);
      return () => clearInterval(timer);
    }, [polling, refetch]),
  );
}
