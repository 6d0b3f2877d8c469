import { parse } from 'protobufjs';

/** As much of Firestore's `ListenResponse` as the bill depends on. */
const ListenResponse = parse(`
  syntax = "proto3";
  message Document { string name = 1; bytes version = 4; }
  message TargetChange { int32 type = 1; repeated int32 targets = 2; }
  message DocumentChange {
    Document document = 1; repeated int32 targets = 5; repeated int32 left = 6;
  }
  message ListenResponse { TargetChange target = 2; DocumentChange change = 3; }
`).root.lookupType('ListenResponse');

interface Message {
  target?: { type: number; targets: number[] };
  change?: {
    document: { name: string; version: Uint8Array };
    targets: number[];
    left: number[];
  };
}

const CURRENT = 3;
const FRAME_HEADER_BYTES = 5;

export interface Usage {
  reads: number;
  bytes: number;
}

/**
 * Passes on a `Listen` stream, and adds to `usage` what Firestore would bill: a
 * read for each document sent, and at least one for a query. After any write the
 * emulator repeats every open query's answer. Firestore does not, so that is free.
 */
export function billListenStream(usage: Usage) {
  const answered = new Set<number>();
  const sent = new Set<string>();
  let sinceSnapshot: Usage = { reads: 0, bytes: 0 };

  function readsIn({ target, change }: Message): number[] {
    if (!change) {
      const current = target?.type === CURRENT ? target.targets : [];
      return current.filter(id => !answered.has(id));
    }
    const { name, version } = change.document;
    return [...change.targets, ...change.left].filter(id => {
      const delivery = `${id} ${name} ${version.join()}`;
      return !sent.has(delivery) && sent.add(delivery);
    });
  }

  function bill(frame: Buffer) {
    const message = ListenResponse.decode(
      frame.subarray(FRAME_HEADER_BYTES),
    ) as Message;
    const billed = readsIn(message);
    billed.forEach(id => answered.add(id));
    sinceSnapshot.reads += billed.length;
    if (billed.length > 0 || !message.change) {
      sinceSnapshot.bytes += frame.length;
    }
    // A change of no target in particular ends a snapshot.
    if (message.target?.targets.length === 0) {
      usage.reads += sinceSnapshot.reads;
      usage.bytes += sinceSnapshot.reads > 0 ? sinceSnapshot.bytes : 0;
      sinceSnapshot = { reads: 0, bytes: 0 };
    }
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
        pending = pending.subarray(frame.length);
        bill(frame);
        yield frame;
      }
    }
  };
}
