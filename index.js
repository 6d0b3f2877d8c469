// Hermes has no crypto.getRandomValues, which ids are made from.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createBackend } from './src/api/createBackend';
import { openFirebase } from './src/api/firebaseClients';
import { signInPersistence } from './src/api/signInPersistence';
import { firebaseOptions } from './src/config/firebaseOptions';
import { launch } from './src/launch';
import { createDevice } from './src/services/createDevice';

const device = createDevice();
const backend = createBackend(
  openFirebase(firebaseOptions(), signInPersistence(device.storage)),
);
const Root = launch({ backend, device });

AppRegistry.registerComponent(name, () => Root);
