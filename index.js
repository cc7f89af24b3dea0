// Defines crypto.getRandomValues, so it must load before uuid.
import 'react-native-get-random-values';
// Defines Intl.PluralRules, which Lingui needs and Hermes lacks.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDevicePorts } from './src/infrastructure/device/createDevicePorts';
import './src/theme/global.css';

const ports = createDevicePorts();

function DeviceApp() {
  return <App ports={ports} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
