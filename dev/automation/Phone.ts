import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../domain/geo/sphere';
import { fixesAlong, type Pace } from '../drives/fixesAlong';
import { routeThrough } from '../drives/route';
import type {
  Conditions,
  DeviceEvent,
  EventOf,
  Reading,
} from '../hardware/hardware.types';
import type { RadioLink } from '../preview/server/radioLink';
import { accessProblems } from './accessProblems';

/** The timers of a toast or a card, and that of the shield against a double tap. */
const HOLD_FROM_MS = { shortLived: 3000, tapShield: 300 };

/** A phone in a browser: `page` is its screen, and the rest is its hardware. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly link: RadioLink,
    readonly faults: string[],
  ) {}

  async untilStarted() {
    await this.page.evaluate(async () => {
      await window.phone;
    });
    await this.page
      .locator('#status-bar[data-bar-style]')
      .waitFor({ state: 'attached' });
  }

  /** Kills the app once it has finished saving, and opens it again. The log starts afresh. */
  async restart(launchLink?: string) {
    await this.page.evaluate(async link => {
      const phone = await window.phone;
      phone.changeSetup({ launchLink: link });
      await phone.untilSaved();
    }, launchLink);
    await this.page.reload();
    await this.untilStarted();
  }

  /** `online` also makes or cuts the connection to the emulators. */
  async set(changes: Partial<Conditions>) {
    if (changes.online !== undefined) {
      this.setServerReachable(changes.online);
    }
    await this.page.evaluate(
      async changed => (await window.phone).set(changed),
      changes,
    );
  }

  /** Unlike going offline, this is not announced to the app. */
  setServerReachable(reachable: boolean) {
    this.link.setConnected(reachable);
  }

  /** Stands still there, with a fix every second. */
  moveTo({ lat, lng }: Point) {
    return this.page.evaluate(
      async point => (await window.phone).moveTo(point),
      { lat, lng },
    );
  }

  /** Far faster than real time. The last fix is then repeated, speed and all. */
  drive(through: Point[], kmh: Pace['kmh'] = 80) {
    return this.page.evaluate(
      async fixes => (await window.phone).drive(fixes),
      fixesAlong(routeThrough(through), { kmh, startAt: 0 }),
    );
  }

  /** No more fixes come, as in a tunnel. */
  loseSignal() {
    return this.page.evaluate(async () => (await window.phone).loseSignal());
  }

  emitFix(reading: Reading) {
    return this.page.evaluate(
      async fix => (await window.phone).emitFix(fix),
      reading,
    );
  }

  openLink(url: string) {
    return this.page.evaluate(
      async link => (await window.phone).openLink(link),
      url,
    );
  }

  killService() {
    return this.page.evaluate(async () => (await window.phone).killService());
  }

  /** In a notification. */
  pressButton(label: string) {
    return this.page.evaluate(
      async name => (await window.phone).pressButton(name),
      label,
    );
  }

  activity() {
    return this.page.evaluate(async () => (await window.phone).activity.get());
  }

  logged<Kind extends DeviceEvent['kind']>(kind: Kind) {
    return this.page.evaluate(
      async wanted => (await window.phone).logged(wanted),
      kind as DeviceEvent['kind'],
    ) as Promise<EventOf<Kind>[]>;
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  tap(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Quick to the app, however long the machine takes between the two taps. */
  async doubleTap(target: Locator, pressMs = 40) {
    await target.click({ trial: true });
    await this.withTimersHeld(
      () => target.dblclick({ delay: pressMs }),
      HOLD_FROM_MS.tapShield,
    );
  }

  /** Keeps toasts and cards on the screen. A lost connection does not return meanwhile. */
  async withTimersHeld<Result>(
    steps: () => Promise<Result>,
    fromMs = HOLD_FROM_MS.shortLived,
  ) {
    await this.page.evaluate(
      async ms => (await window.phone).holdTimers(ms),
      fromMs,
    );
    const result = await steps();
    await this.page.evaluate(async () => (await window.phone).releaseTimers());
    return result;
  }

  /** Keeps the undo bar, which goes by the clock. */
  async withClockStopped(steps: () => Promise<void>) {
    await this.page.evaluate(async () => (await window.phone).stopClock());
    await steps();
    await this.page.evaluate(async () => (await window.phone).restartClock());
  }

  /** Screens beneath the top one stay in the page; their text is left out. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  /** A toast that began to fade would be measured as too faint. */
  accessProblems() {
    return this.withTimersHeld(async () => {
      await this.untilStill();
      return accessProblems(this.page);
    });
  }

  async screenshot(path?: string) {
    await this.untilStill();
    return this.page.screenshot({ path });
  }

  async close() {
    await this.page.context().close();
    this.link.close();
  }

  /** Waits out sheets and fades, but not a spinner. */
  private async untilStill(tries = 8, before?: Buffer): Promise<void> {
    const picture = await this.page.screenshot({ type: 'jpeg', scale: 'css' });
    if (tries > 0 && !before?.equals(picture)) {
      await this.untilStill(tries - 1, picture);
    }
  }
}
