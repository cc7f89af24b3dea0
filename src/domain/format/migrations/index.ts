import type { Migration } from '../Migration';
import { migrationToFormat2 } from './0002';

export { wrapFormat1File } from './0002/wrapFormat1File';

/** In order. The migration at index `n` reads format version `n + 1`. */
export const migrations: Migration[] = [migrationToFormat2];
