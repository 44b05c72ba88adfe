import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/adapters';
import { readConfig } from './src/native/adapters/config';
import { startRuntime } from './src/services/startRuntime';

const config = readConfig();
const runtime = startRuntime(createNativeServices(config), config);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
