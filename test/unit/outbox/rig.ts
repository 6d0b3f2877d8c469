import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { payloadSchemas } from '../../../domain/contracts/callables';
import { RefusalError } from '../../../domain/contracts/refusal';
import { HOUR_MS } from '../../../domain/time/durations';
import { outboxLoop } from '../../../src/runtime/outbox/outboxLoop';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { startRuntime } from '../../../src/runtime/startRuntime';
import { createStore } from '../../../src/store/createStore';
import { listen } from '../../../src/store/listen';
import {
  selectOwnActions,
  selectShownState,
} from '../../../src/store/selectors/outboxSelectors';
import { outcomeReached } from '../../../src/store/slices/outboxSlice';
import { accountChanged } from '../../../src/store/slices/sessionSlice';
import { queueReport } from '../../../src/store/thunks/spotterThunks';
import { MORNING, ON_THE_A2 } from '../../support/checks';

const DISK_MS = 10;
const ONE_WAY_MS = 100;
const CALL_TIMEOUT_MS = 30_000;

const after = ms => new Promise(resolve => setTimeout(resolve, ms));
const settle = () => new Promise(setImmediate);

export function withFakeTime() {
  beforeEach(() => {
    jest.useFakeTimers({ now: MORNING, doNotFake: ['setImmediate'] });
    // Each disk fault is logged.
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export async function pass(ms, steps = 20) {
  await settle();
  for (let step = 0; step < steps; step++) {
    jest.advanceTimersByTime(Math.ceil(ms / steps));
    await settle();
  }
}

export const changeClock = ms => jest.setSystemTime(Date.now() + ms);

/** The real store and queue, between a disk and a server that fail on demand. */
export class Rig {
  stored = new Map();
  failing = { reads: false, writes: false };
  online = true;
  userId = 'first';
  /** `works`, `timeout`, `crash`, `answerLost`, or a reason for refusing. */
  server = 'works';
  calls = [];
  effects = [];
  /** Time that has passed without the fake timers knowing. */
  untimedMs = 0;

  static async started(fields = {}) {
    const rig = Object.assign(new Rig(), fields);
    await rig.start();
    return rig;
  }

  async start() {
    this.hardware = createSimulatedDevice({
      storage: this.storage(),
      online: this.online,
    });
    const adapters = {
      device: this.hardware.device,
      backend: {
        call: (name, input) => this.call(name, input),
        setOnline: async () => {},
      },
    };
    this.store = createStore(adapters);
    this.lastOutcome = null;
    listen(this.store, outcomeReached, ({ payload }) => {
      this.lastOutcome = payload;
    });
    let isStarted = false;
    void startRuntime(this.store, adapters, [phoneLoop, outboxLoop]).then(
      () => (isStarted = true),
    );
    while (!isStarted) {
      await pass(this.failing.reads ? 1000 : DISK_MS, 1);
    }
    this.signIn(this.userId);
  }

  /** Whatever was on its way to the disk or the server never arrives. */
  kill() {
    const [clockMs, { trueTime }] = [Date.now(), this];
    // This also winds both fake clocks back to their start.
    jest.clearAllTimers();
    jest.setSystemTime(clockMs);
    this.untimedMs += trueTime - this.trueTime;
  }

  async restart() {
    this.kill();
    await this.start();
  }

  /** The clock runs on while uptime stands still. */
  sleep(ms) {
    this.hardware.set({ foreground: false });
    changeClock(ms);
    this.untimedMs += ms;
    this.hardware.set({ foreground: true });
  }

  storage() {
    const memory = createMemoryStorage(this.stored);
    const refuse = () => Promise.reject(new Error('Disk fault'));
    return {
      ...memory,
      getItem: key => (this.failing.reads ? refuse() : memory.getItem(key)),
      setItem: (key, text) =>
        after(DISK_MS).then(() =>
          this.failing.writes ? refuse() : memory.setItem(key, text),
        ),
    };
  }

  async call(name, input) {
    const behaviour = this.online ? this.server : 'crash';
    const call = {
      ...payloadSchemas[name].parse(input),
      caller: this.userId,
      at: this.trueTime,
    };
    this.calls.push(call);
    await after(behaviour === 'timeout' ? CALL_TIMEOUT_MS : ONE_WAY_MS);
    if (behaviour === 'timeout' || behaviour === 'crash') {
      throw new Error(behaviour);
    }
    this.serve(call, behaviour);
    await after(ONE_WAY_MS);
    if (behaviour === 'answerLost' || !this.online) {
      throw new Error('No answer');
    }
    return { checkId: call.actionId, status: 'active', merged: false };
  }

  /** As on the real server, an id is one action per caller. */
  serve(call, behaviour) {
    const isKnown = this.effects.some(
      ({ actionId, caller }) =>
        actionId === call.actionId && caller === call.caller,
    );
    if (isKnown && behaviour !== 'signInRequired') {
      return;
    }
    if (behaviour !== 'works' && behaviour !== 'answerLost') {
      throw new RefusalError({ reason: behaviour });
    }
    if (call.ageMs >= 3 * HOUR_MS) {
      throw new RefusalError({ reason: 'tooOld' });
    }
    this.effects.push(call);
  }

  signIn(userId) {
    this.userId = userId;
    this.store.dispatch(accountChanged(userId && { id: userId, email: '' }));
  }

  setOnline(online) {
    this.online = online;
    this.hardware.set({ online });
  }

  /** Runs a thunk, and lets the disk answer it. */
  async tap(thunk) {
    const answer = this.store.dispatch(thunk);
    await pass(7 * DISK_MS, 7);
    return answer;
  }

  report(note = 'report', holdMs = 0) {
    return this.tap(queueReport({ ...ON_THE_A2, note }, { holdMs }));
  }

  get trueTime() {
    return performance.now() + this.untimedMs;
  }

  get actions() {
    return selectOwnActions(this.store.getState());
  }

  get shown() {
    return this.actions.map(action =>
      selectShownState(this.store.getState(), action),
    );
  }

  get published() {
    return this.effects.map(({ note }) => note);
  }
}
