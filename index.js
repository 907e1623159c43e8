// Hermes has no crypto.getRandomValues, which keys and request ids need.
import 'react-native-get-random-values';
import { use } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { SENTRY_DSN } from './src/native/buildSettings';
import { startCrashReports } from './src/native/crashReports';
import { openPhone } from './src/native/openPhone';

startCrashReports(SENTRY_DSN);
const phone = openPhone();

const Limpida = () => <App device={use(phone)} />;

AppRegistry.registerComponent(name, () => Limpida);
