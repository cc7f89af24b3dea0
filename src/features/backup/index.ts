export { createBackupServices, type BackupServices } from './application/createBackupServices';
