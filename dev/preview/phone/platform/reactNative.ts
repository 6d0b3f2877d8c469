// What the app gets for `react-native`: the web build, with the parts of a
// phone's system that it leaves out. Files in this folder get the plain one.
export * from 'react-native';
export { BackHandler } from './BackHandler';
export { Text, TextInput, useWindowDimensions } from './largeText';
export { Modal } from './Modal';
export { StatusBar } from './StatusBar';
