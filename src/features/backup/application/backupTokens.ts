import { backupSectionsToken } from '../../../application/BackupSection';
import type { Core } from '../../../application/Core';
import { createServiceToken, type ServiceResolver } from '../../../application/ServiceToken';
import type { BackupDeps } from './backupDeps';
import { BackupStatusTracker } from './BackupStatusTracker';
import { CreateBackupUseCase } from './CreateBackupUseCase';
import { InspectBackupUseCase } from './InspectBackupUseCase';
import { MissingRecordsDetector } from './MissingRecordsDetector';
import { PhoneRegistry } from './PhoneRegistry';
import { RestoreBackupUseCase } from './RestoreBackupUseCase';

export const backupStatusToken = createServiceToken(
  'backupStatus',
  core => new BackupStatusTracker(core),
);

export const phoneRegistryToken = createServiceToken(
  'phoneRegistry',
  core => new PhoneRegistry(core),
);

const resolveDeps = (core: Core, resolve: ServiceResolver): Core & BackupDeps => ({
  ...core,
  sections: resolve(backupSectionsToken),
  status: resolve(backupStatusToken),
  phones: resolve(phoneRegistryToken),
});

export const createBackupToken = createServiceToken(
  'createBackup',
  (core, resolve) => new CreateBackupUseCase(resolveDeps(core, resolve)),
);

export const inspectBackupToken = createServiceToken(
  'inspectBackup',
  (core, resolve) => new InspectBackupUseCase(resolveDeps(core, resolve)),
);

export const restoreBackupToken = createServiceToken(
  'restoreBackup',
  (core, resolve) => new RestoreBackupUseCase(resolveDeps(core, resolve)),
);

export const missingRecordsToken = createServiceToken(
  'missingRecords',
  core => new MissingRecordsDetector(core),
);
