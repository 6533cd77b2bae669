import { MINUTE_MS } from '@pacemark/domain/calendar';
import { useSyncExternalStore } from 'react';
import { formatAgo } from './dates';

function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** "5 minutes ago", kept true for as long as it is shown. */
export const useAgo = (instant: string | number) =>
  useSyncExternalStore(everyMinute, () => formatAgo(instant));
