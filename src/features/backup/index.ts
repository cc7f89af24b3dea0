export { BackupRow } from './components/BackupRow';
export { MissingRecordsNotice } from './components/MissingRecordsNotice';
export { BackupScreen } from './screens/BackupScreen';
