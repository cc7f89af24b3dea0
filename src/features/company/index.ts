export { useCompanyPage } from './hooks/settingsPages';
export { CompanyProfileScreen } from './screens/CompanyProfileScreen';
export { NumberingScreen } from './screens/NumberingScreen';
export { PricingScreen } from './screens/PricingScreen';
export { SendingScreen } from './screens/SendingScreen';
export { SettingsTab } from './screens/SettingsTab';
