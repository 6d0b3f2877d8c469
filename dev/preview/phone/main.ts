import { AppRegistry } from 'react-native';
import { name } from '../../../app.json';
import { launch } from '../../../src/launch';
import { switchOn } from './switchOn';

// A phone has its fonts before the app lays anything out.
const fonts = [...document.fonts].map(font => font.load());

window.phone = Promise.all([switchOn(), ...fonts]).then(([phone]) => {
  const Root = launch({ backend: phone.backend, device: phone.device });
  AppRegistry.registerComponent(name, () => Root);
  AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });
  return phone;
});
