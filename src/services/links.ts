import { Linking } from 'react-native';
import type { Device } from '../types/device.types';
import { observeForeground } from './foreground';

export const observeLinks: Device['observeLinks'] = listener => {
  let lastLink: string | undefined;
  let launchLink: string | null = null;

  function report(link: string) {
    lastLink = link;
    listener(link);
  }

  async function readLaunchLink() {
    const link = await Linking.getInitialURL();
    if (link && link !== launchLink && link !== lastLink) {
      report(link);
    }
    launchLink = link;
  }

  const subscription = Linking.addEventListener('url', ({ url }) =>
    report(url),
  );
  // On Android this code can outlive the app's window. A link then launches a
  // new window, and no event tells of it.
  const stopObserving = observeForeground(foreground => {
    if (foreground) {
      readLaunchLink().catch(console.warn);
    }
  });

  return () => {
    subscription.remove();
    stopObserving();
  };
};
