import { useWatch } from 'react-hook-form';
import type { Fitting } from '../domain/Fitting';

/** The live value at `name`. It is `undefined` between a row's removal and its unmount. */
export const useWatchedFitting = (name: string): Fitting | undefined => useWatch({ name });
