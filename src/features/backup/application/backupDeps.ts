import type { BackupSection } from '../../../application/BackupSection';
import type { Core } from '../../../application/Core';
import type { BackupStatusTracker } from './BackupStatusTracker';
import type { PhoneRegistry } from './PhoneRegistry';

/** What the steps of a backup and of a restore share. */
export interface BackupDeps extends Pick<
  Core,
  | 'formStore'
  | 'projectStore'
  | 'companyStore'
  | 'catalog'
  | 'files'
  | 'sessions'
  | 'locales'
  | 'now'
  | 'newId'
> {
  sections: BackupSection[];
  status: BackupStatusTracker;
  phones: PhoneRegistry;
}
