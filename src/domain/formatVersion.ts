import { migrations } from './format/migrations';

/** The version of the stored records and of backups. Each migration raises it by one. */
export const formatVersion = migrations.length + 1;
