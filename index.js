import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeServices } from './src/services/device/native';

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
