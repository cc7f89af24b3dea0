import type { Core } from '../../../application/Core';
import { BackupStatusTracker } from './BackupStatusTracker';
import { CreateBackupUseCase } from './CreateBackupUseCase';
import { InspectBackupUseCase } from './InspectBackupUseCase';
import { MissingRecordsDetector } from './MissingRecordsDetector';
import { RestoreBackupUseCase } from './RestoreBackupUseCase';

export interface BackupServices {
  create: CreateBackupUseCase;
  inspect: InspectBackupUseCase;
  restore: RestoreBackupUseCase;
  status: BackupStatusTracker;
  missingRecords: MissingRecordsDetector;
}

export function createBackupServices(core: Core): BackupServices {
  const status = new BackupStatusTracker(core);
  return {
    create: new CreateBackupUseCase(core),
    inspect: new InspectBackupUseCase(core),
    restore: new RestoreBackupUseCase(core, status),
    status,
    missingRecords: new MissingRecordsDetector(core),
  };
}
