// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createDeviceServices} from './src/services';

const services = createDeviceServices();
const DeviceApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
