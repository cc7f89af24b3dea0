import type { BackupSection } from '../application/BackupSection';
import type { ServiceToken } from '../application/ServiceToken';
import { priceListSectionToken } from '../features/price-list';

/** The features whose own stores are backed up and merged. */
export const backupSectionTokens: ServiceToken<BackupSection>[] = [priceListSectionToken];
