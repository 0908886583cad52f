// Hermes has no crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native';

const services = createNativeServices();

function Root() {
  return <App services={services} initialMetrics={initialWindowMetrics} />;
}

AppRegistry.registerComponent(appName, () => Root);
