export { BackupNotices } from './components/BackupNotices';
export { BackupRow } from './components/BackupRow';
export { BackupScreen } from './screens/BackupScreen';
export { SetupFileScreen } from './screens/SetupFileScreen';
export { ThisPhoneScreen } from './screens/ThisPhoneScreen';
