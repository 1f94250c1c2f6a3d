import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import services from './lib/platform/native';

function Threepeg() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Threepeg);
