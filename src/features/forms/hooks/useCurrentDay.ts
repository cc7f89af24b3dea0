import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { clockToken } from '../../../application/sharedTokens';
import { dayOf } from '../../../domain/services/calendar';
import { useService } from '../../../hooks';

const pollIntervalMs = 60_000;

/** Timers are suspended in the background, so a return to the foreground also reads the clock. */
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, pollIntervalMs);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today as a local `YYYY-MM-DD` date. The component renders again when it changes. */
export function useCurrentDay(): string {
  const now = useService(clockToken);
  return useSyncExternalStore(subscribeToClock, () => dayOf(now()));
}
