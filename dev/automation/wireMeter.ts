import { once } from 'node:events';
import { connect, createServer, type ServerHttp2Stream } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../test/emulator/ports';
import { billListenStream, type Usage } from './listenBill';

/**
 * Stands between one client in Node and the Firestore emulator, so that it also
 * counts what the SDK fetches by itself. The SDK reads through `Listen` alone.
 */
export async function openWireMeter(firestorePort: number) {
  const sockets: Socket[] = [];
  const callEnds: Promise<void>[] = [];
  const usage: Usage = { reads: 0, bytes: 0 };

  function forward(call: ServerHttp2Stream, headers: object) {
    const emulator = connect(`http://${LOOPBACK}:${firestorePort}`);
    const answer = emulator.request({ ...headers });
    // As when the client's own connection breaks.
    const hangUp = () => call.session?.destroy();
    call.on('error', hangUp).on('close', () => emulator.destroy());
    emulator.on('error', hangUp).on('close', hangUp);
    answer.on('error', hangUp).on('response', responseHeaders => {
      if (!call.closed) {
        call.respond(responseHeaders);
        pipeline(answer, billListenStream(usage), call, () => {});
      }
    });
    call.pipe(answer);
    callEnds.push(new Promise(resolve => call.on('close', resolve)));
  }

  const relay = createServer({ maxSessionMemory: 1000 })
    .on('connection', (socket: Socket) => sockets.push(socket))
    .on('stream', forward);
  await once(relay.listen(0, LOOPBACK), 'listening');

  return {
    port: (relay.address() as AddressInfo).port,
    /** Gives a function that tells the reads, and the bytes received, since now. */
    startCounting() {
      const start = { ...usage };
      return () => ({
        reads: usage.reads - start.reads,
        bytes: usage.bytes - start.bytes,
      });
    },
    /** Until the client has hung up, after which no write reaches it. */
    untilIdle: () => Promise.all(callEnds),
    close() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
