import type { BackupSection } from '../application/BackupSection';
import type { ServiceToken } from '../application/ServiceToken';

/** The features whose own stores are backed up and merged. */
export const backupSectionTokens: ServiceToken<BackupSection>[] = [];
