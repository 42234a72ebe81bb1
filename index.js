import { AppRegistry } from 'react-native';

import { createNativeServices } from '@data/native/nativeServices';
import { App } from '@ui/app/App';

import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
