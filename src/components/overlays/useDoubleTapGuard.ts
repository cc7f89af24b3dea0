import { useEffect, useState } from 'react';

/** Longer than the interval between the two taps of a double tap. */
export const doubleTapGuardMs = 600;

/** True just after mounting, while the second tap of the tap that caused the mount may arrive. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), doubleTapGuardMs);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
