export { StartDayCard } from './components/StartDayCard';
export { StartDayScreen } from './screens/StartDayScreen';
