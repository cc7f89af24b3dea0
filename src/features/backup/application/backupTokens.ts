import { createServiceToken } from '../../../application/ServiceToken';
import { BackupStatusTracker } from './BackupStatusTracker';
import { CreateBackupUseCase } from './CreateBackupUseCase';
import { InspectBackupUseCase } from './InspectBackupUseCase';
import { MissingRecordsDetector } from './MissingRecordsDetector';
import { RestoreBackupUseCase } from './RestoreBackupUseCase';

export const backupStatusToken = createServiceToken(
  'backupStatus',
  core => new BackupStatusTracker(core),
);

export const createBackupToken = createServiceToken(
  'createBackup',
  core => new CreateBackupUseCase(core),
);

export const inspectBackupToken = createServiceToken(
  'inspectBackup',
  core => new InspectBackupUseCase(core),
);

export const restoreBackupToken = createServiceToken(
  'restoreBackup',
  (core, resolve) => new RestoreBackupUseCase(core, resolve(backupStatusToken)),
);

export const missingRecordsToken = createServiceToken(
  'missingRecords',
  core => new MissingRecordsDetector(core),
);
