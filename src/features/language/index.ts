export { LanguageRow } from './components/LanguageRow';
export { LanguageScreen } from './screens/LanguageScreen';
