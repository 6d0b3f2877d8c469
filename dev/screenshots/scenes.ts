import { expect } from '@playwright/test';
import type { Point } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import type { PhoneOptions } from '../automation/openPhone';
import type { Phone } from '../automation/Phone';
import { planRoutes } from '../demo/planRoutes';
import { pointsPast } from '../demo/routePoints';
import { placeOn, routeThrough } from '../drives/route';
import type { DemoRoute } from '../preview/demo.types';
import { madeUpRoads } from '../seed/madeUpRoads';
import type { TestLogin } from '../seed/testLogins';

const ON_THE_A2 = { lat: 52.03, lng: 5.078 };

export interface Scene {
  name: string;
  options: PhoneOptions;
  arrange(phone: Phone): Promise<void>;
}

function firstMetres(
  routes: DemoRoute[],
  name: string,
  metres: number,
): Point[] {
  const route = routeThrough(
    routes.find(({ label }) => label.startsWith(name))!.points,
  );
  return [placeOn(route, 0), placeOn(route, metres)];
}

const drivingScenes = (routes: DemoRoute[]): Scene[] => [
  {
    name: 'warning',
    options: {},
    async arrange(phone) {
      await phone.drive(firstMetres(routes, 'Fixed camera', 690), 78);
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'section',
    options: {
      colorScheme: 'dark',
      location: 'always',
      preferences: { background: true, signsNoticeSeen: true },
    },
    async arrange(phone) {
      await phone.drive(firstMetres(routes, 'Section control', 2600), metres =>
        metres < 2200 ? 76 : 79,
      );
      await phone.text('Section average').waitFor();
    },
  },
];

const OVERVIEW_SCENES: Scene[] = [
  {
    name: 'list',
    options: {
      language: 'nl',
      position: ON_THE_A2,
      preferences: { listSort: 'nearest' },
    },
    async arrange(phone) {
      await phone.openTab('Lijst');
      await phone.text('Dichtstbij eerst').waitFor();
    },
  },
  {
    name: 'map',
    options: { colorScheme: 'dark', language: 'nl', position: ON_THE_A2 },
    async arrange(phone) {
      await phone.openTab('Kaart');
      await phone.page
        .getByRole('button', { name: /^Mobiele controle/ })
        .first()
        .waitFor();
    },
  },
];

const spotterScenes = (check: Check, user?: TestLogin): Scene[] => [
  {
    name: 'detail',
    options: {
      user,
      position: pointsPast(check, madeUpRoads())[0],
      preferences: { listSort: 'nearest' },
    },
    async arrange(phone) {
      await phone.openTab('List');
      await phone.page
        .getByRole('button', { name: /^Mobile check/ })
        .first()
        .click();
      await phone.text('Hectometre post').waitFor();
    },
  },
  {
    name: 'report',
    options: { user, position: ON_THE_A2 },
    async arrange(phone) {
      await phone.tap('Report');
      await expect(
        phone.page.getByRole('textbox', { name: 'Road number' }),
      ).toHaveValue('A2', { timeout: 60_000 });
    },
  },
];

export function scenesOf(checks: Check[], logins: TestLogin[]): Scene[] {
  const wellConfirmed = checks.findLast(
    ({ confirmCount }) => confirmCount >= 5,
  )!;
  const passerBy = logins.find(({ uid }) => uid !== wellConfirmed.reporterId);
  return [
    ...drivingScenes(
      planRoutes({ checks, roads: madeUpRoads(), now: Date.now() }),
    ),
    ...OVERVIEW_SCENES,
    ...spotterScenes(wellConfirmed, passerBy),
  ];
}
