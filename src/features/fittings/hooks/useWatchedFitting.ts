import { useFieldValue } from '../../../components';
import type { Fitting } from '../domain/Fitting';

/** The live value at `name`. It is `undefined` between a row's removal and its unmount. */
export const useWatchedFitting = (name: string): Fitting | undefined => useFieldValue(name);
