import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import type { EmulatorAddresses } from '../preview/emulatedFirebase';

/** Firestore tries for this image when it loses its connection; the page blocks it. */
const CONNECTION_PROBE = 'www.google.com/images/cleardot.gif';

/** What the browser and Firestore print about a refused or cut request. */
function isNetworkChatter(
  message: ConsoleMessage,
  { host, ports }: EmulatorAddresses,
) {
  const text = message.text();
  const isToEmulator = Object.values(ports).some(port =>
    message.location().url.startsWith(`http://${host}:${port}/`),
  );
  return (
    (isToEmulator && text.startsWith('Failed to load resource')) ||
    text.includes('Could not reach Cloud Firestore backend') ||
    text.includes(CONNECTION_PROBE)
  );
}

/** A growing list of console errors, page errors and requests off loopback. */
export function watchForFaults(
  context: BrowserContext,
  emulators: EmulatorAddresses,
): string[] {
  const faults: string[] = [];
  context.on('weberror', error =>
    faults.push(`Page error: ${error.error().stack || error.error().message}`),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !isNetworkChatter(message, emulators)) {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  context.on('request', request => {
    const { hostname, href } = new URL(request.url());
    if (
      hostname &&
      hostname !== emulators.host &&
      !href.includes(CONNECTION_PROBE)
    ) {
      faults.push(`Request off loopback: ${href}`);
    }
  });
  return faults;
}
