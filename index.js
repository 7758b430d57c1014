import 'expo';
import 'react-native-gesture-handler';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { getBuildConfig } from './src/config';
import { createDeviceServices } from './src/services/device';

// Android can start this bundle without an activity, so the background handlers are registered
// here, outside any component.
const services = createDeviceServices();
const config = getBuildConfig();

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
