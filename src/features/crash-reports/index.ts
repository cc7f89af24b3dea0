export { crashLogToken } from './application/CrashLog';
export { CrashReportsRow } from './components/CrashReportsRow';
export { CrashReportsScreen } from './screens/CrashReportsScreen';
