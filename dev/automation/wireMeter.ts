import { once } from 'node:events';
import { connect, createServer, type ServerHttp2Stream } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { parse } from 'protobufjs';
import { LOOPBACK } from '../../test/emulator/ports';

/** As much of Firestore's `ListenResponse` as the bill depends on. */
const ListenResponse = parse(`
  syntax = "proto3";
  message TargetChange { int32 type = 1; repeated int32 targets = 2; }
  message DocumentChange { repeated int32 targets = 5; repeated int32 left = 6; }
  message DocumentRemove { repeated int32 left = 2; }
  message ListenResponse {
    TargetChange target = 2; DocumentChange change = 3; DocumentRemove remove = 6;
  }
`).root.lookupType('ListenResponse');

interface Message {
  target?: { type: number; targets: number[] };
  change?: { targets: number[]; left: number[] };
  remove?: { left: number[] };
}

const TARGET_ADDED = 1;
const FRAME_HEADER_BYTES = 5;

/** Firestore bills a read for each document that it sends, and at least one a query. */
function billListenStream(bill: (reads: number) => void) {
  const paidAhead = new Set<number>();

  function billMessage({ target, change, remove }: Message) {
    if (target?.type === TARGET_ADDED) {
      target.targets.forEach(id => paidAhead.add(id));
      bill(target.targets.length);
    }
    const sentTo = [change?.targets, change?.left, remove?.left].flatMap(
      ids => ids ?? [],
    );
    bill(sentTo.filter(id => !paidAhead.delete(id)).length);
  }

  return async function* (chunks: AsyncIterable<Buffer>) {
    let pending = Buffer.alloc(0);
    const frameEnd = () =>
      pending.length < FRAME_HEADER_BYTES
        ? Infinity
        : FRAME_HEADER_BYTES + pending.readUInt32BE(1);
    for await (const chunk of chunks) {
      pending = Buffer.concat([pending, chunk]);
      while (frameEnd() <= pending.length) {
        const frame = pending.subarray(0, frameEnd());
        billMessage(
          ListenResponse.decode(frame.subarray(FRAME_HEADER_BYTES)) as Message,
        );
        pending = pending.subarray(frame.length);
        yield frame;
      }
    }
  };
}

/**
 * Stands between one client in Node and the Firestore emulator, so that it also
 * counts what the SDK fetches by itself. The SDK reads through `Listen` alone.
 */
export async function openWireMeter(firestorePort: number) {
  const sockets: Socket[] = [];
  let reads = 0;

  function forward(call: ServerHttp2Stream, headers: object) {
    const emulator = connect(`http://${LOOPBACK}:${firestorePort}`);
    const answer = emulator.request({ ...headers });
    const bill = billListenStream(count => (reads += count));
    // As when the client's own connection breaks.
    const hangUp = () => call.session?.destroy();
    call.on('error', hangUp).on('close', () => emulator.destroy());
    emulator.on('error', hangUp).on('close', hangUp);
    answer.on('error', hangUp).on('response', responseHeaders => {
      if (!call.closed) {
        call.respond(responseHeaders);
        pipeline(answer, bill, call, () => {});
      }
    });
    call.pipe(answer);
  }

  const relay = createServer({ maxSessionMemory: 1000 })
    .on('connection', (socket: Socket) => sockets.push(socket))
    .on('stream', forward);
  await once(relay.listen(0, LOOPBACK), 'listening');

  const total = () => ({
    reads,
    bytes: sockets.reduce((sum, socket) => sum + socket.bytesWritten, 0),
  });

  return {
    port: (relay.address() as AddressInfo).port,
    /** Gives a function that tells the reads, and the bytes received, since now. */
    startCounting() {
      const start = total();
      return () => ({
        reads: total().reads - start.reads,
        bytes: total().bytes - start.bytes,
      });
    },
    close() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
