export { createBackupServices, type BackupServices } from './application/createBackupServices';
export { BackupRow } from './components/BackupRow';
export { BackupScreen } from './screens/BackupScreen';
