import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { emulatorVariable } from '../../../test/emulator/environment';
import { LOOPBACK } from '../../../test/emulator/ports';
import type { EmulatorAddresses } from '../emulatedFirebase';

/** One phone's own way to the emulators. Cutting it ends open requests too. */
export async function openRadioLink() {
  const relays: Server[] = [];
  const sockets = new Set<Socket>();
  let isConnected = true;
  let flowing = Promise.resolve();
  let resume = () => {};

  function carry(socket: Socket, port: number) {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(
      socket,
      connect({ host: LOOPBACK, port, noDelay: true }),
      new Transform({
        transform: (chunk, _, pass) => flowing.then(() => pass(null, chunk)),
      }),
      socket,
      () => sockets.delete(socket),
    );
  }

  async function relayTo(variable: Parameters<typeof emulatorVariable>[0]) {
    const { port } = new URL(`http://${emulatorVariable(variable)}`);
    const relay = createServer({ noDelay: true }, socket =>
      carry(socket, Number(port)),
    );
    relays.push(relay);
    await once(relay.listen(0, LOOPBACK), 'listening');
    return (relay.address() as AddressInfo).port;
  }

  function setConnected(connected: boolean) {
    isConnected = connected;
    if (!connected) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  const addresses: EmulatorAddresses = {
    projectId: emulatorVariable('GCLOUD_PROJECT'),
    host: LOOPBACK,
    ports: {
      auth: await relayTo('FIREBASE_AUTH_EMULATOR_HOST'),
      firestore: await relayTo('FIRESTORE_EMULATOR_HOST'),
      functions: await relayTo('FUNCTIONS_EMULATOR_HOST'),
    },
  };

  return {
    addresses,
    setConnected,
    /** Holds back every answer, and tells the phone nothing. */
    setStalled(stalled: boolean) {
      resume();
      if (stalled) {
        flowing = new Promise(resolve => (resume = resolve));
      }
    },
    close() {
      setConnected(false);
      relays.forEach(relay => relay.close());
    },
  };
}

export type RadioLink = Awaited<ReturnType<typeof openRadioLink>>;
