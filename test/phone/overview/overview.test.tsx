import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { pass, showOverview } from './overviewTabs';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { pointAt } from '../../../domain/geo/sphere';
import { PlaceMap } from '../../../src/components/maps/PlaceMap';
import { syncLoop } from '../../../src/runtime/sync/syncLoop';
import { headlineOf } from '../../../src/utils/checkWording';
import { aMobileCheck, MORNING, ON_THE_A2 } from '../../support/checks';

// Each render of a row or a callout words its headline, so this counts them.
jest.mock('../../../src/utils/checkWording', () => {
  const wording = jest.requireActual('../../../src/utils/checkWording');
  return { ...wording, headlineOf: jest.fn(wording.headlineOf) };
});
const rowRenders = jest.mocked(headlineOf);
beforeEach(() => rowRenders.mockClear());

const report = (number, fields = {}) =>
  aMobileCheck({
    id: `report-${number}`,
    number,
    ...pointAt(ON_THE_A2, 90, number * 3000),
    ...fields,
  });
const checks = [report(1), report(2)];

const numbers = () =>
  screen.getAllByText(/^#\d+$/).map(badge => badge.props.children);
const hostsWith = prop =>
  screen.root.findAll(node => node.type === 'View' && prop in node.props);
const markers = () => hostsWith('coordinate');

async function driveFor(seconds, { phone }) {
  for (let second = 0; second < seconds; second++) {
    const metres = ((Date.now() - MORNING) / 1000) * 30;
    const place = pointAt(ON_THE_A2, 90, metres);
    await act(async () =>
      phone.emitFix({ ...place, speedMps: 30, headingDeg: 90 }),
    );
    await pass(1);
  }
}

describe('a new fix', () => {
  test.each(['List', 'Map'])('renders no check on the %s', async tab => {
    const car = await showOverview(tab, { checks: [report(1)] });
    expect(rowRenders).toHaveBeenCalled();
    rowRenders.mockClear();
    await driveFor(8, car);
    expect(car.store.getState().drive.view.motion).not.toBeNull();
    expect(rowRenders).not.toHaveBeenCalled();
  });

  test('moves the distances of Nearest, but not while the List is out of view', async () => {
    const car = await showOverview('List', {
      checks,
      preferences: { listSort: 'nearest' },
    });
    await driveFor(1, car);
    expect(screen.getByText('3.0 km')).toBeTruthy();
    await driveFor(4, car);
    expect(screen.getByText('2.9 km')).toBeTruthy();

    act(() => car.navigation.navigate('CheckDetail'));
    await pass(1);
    rowRenders.mockClear();
    await driveFor(15, car);
    act(() => car.deliver([report(3)]));
    expect(rowRenders).not.toHaveBeenCalled();

    act(() => car.navigation.navigate('List'));
    await pass(1);
    expect(screen.getByText('2.4 km')).toBeTruthy();
    expect(numbers()).toEqual(['#1', '#2', '#3']);
  });
});

describe('the List', () => {
  test.each([
    ['a press', ['touchStart'], 'touchEnd'],
    [
      'a scroll',
      ['touchStart', 'touchCancel', 'scrollBeginDrag'],
      'scrollEndDrag',
    ],
    [
      'a scroll that begins before the touch is cancelled',
      ['touchStart', 'scrollBeginDrag', 'touchCancel'],
      'scrollEndDrag',
    ],
  ])('holds its rows during %s', async (_name, begin, end) => {
    const car = await showOverview('List', { checks });
    const fire = name => fireEvent(screen.UNSAFE_getByType(FlatList), name);
    begin.forEach(fire);
    act(() =>
      car.deliver([
        report(3),
        report(2, { status: 'withdrawn', updatedAt: MORNING + 1 }),
      ]),
    );
    await pass(5);
    expect(numbers()).toEqual(['#2', '#1']);
    fire(end);
    await pass(1);
    expect(numbers()).toEqual(['#2', '#1']);
    await pass(1);
    expect(numbers()).toEqual(['#3', '#1']);
  });

  test('lets ages tick and drops a check when it expires', async () => {
    await showOverview('List', {
      checks: [report(1), report(2, { expiresAt: MORNING + 90_000 })],
    });
    expect(screen.getAllByText('now')).toHaveLength(2);
    await pass(125);
    expect(screen.getAllByText('2 min')).toHaveLength(1);
  });

  test('asks the server when pulled, and keeps its rows when that fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await showOverview('List', { checks, loops: [syncLoop] });
    expect(screen.queryByText(/^No answer from the server/)).toBeNull();
    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    expect(screen.getByText(/^No answer from the server/)).toBeTruthy();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    );
    expect(numbers()).toEqual(['#2', '#1']);
  });
});

describe('the Map', () => {
  test('mounts at most 200 markers, which stop redrawing', async () => {
    await showOverview('Map', { checks: madeUpChecks(3000, { now: MORNING }) });
    await pass(1);
    expect(markers().length).toBeGreaterThan(20);
    expect(markers().length).toBeLessThanOrEqual(200);
    expect(
      new Set(markers().map(marker => marker.props.tracksViewChanges)),
    ).toEqual(new Set([false]));
  });

  test("opens a check from the callout's own press, on Google's map", async () => {
    const { navigation } = await showOverview('Map', { checks: [report(1)] });
    expect(screen.getByLabelText('Map of all checks').props.provider).toBe(
      'google',
    );
    const map = screen.getByLabelText('Map of all checks');
    fireEvent.press(hostsWith('tooltip')[0]);
    // iOS passes the press on to the map, without a coordinate.
    fireEvent.press(map, {
      nativeEvent: { action: 'marker-overlay-press' },
    });
    await pass(1);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CheckDetail',
      params: { checkId: 'report-1' },
    });
  });
});

test('the small map places a section by two taps, and ignores a press on a pin', () => {
  const onPlace = jest.fn();
  const tap = (longitude, action = 'press') =>
    fireEvent.press(screen.getByLabelText('Map of this check'), {
      nativeEvent: { action, coordinate: { latitude: 52, longitude } },
    });
  render(<PlaceMap type="section" start={null} onPlace={onPlace} />);
  tap(5);
  screen.rerender(
    <PlaceMap type="section" start={{ lat: 52, lng: 5 }} onPlace={onPlace} />,
  );
  tap(5, 'marker-press');
  tap(5.1);
  expect(onPlace.mock.calls).toEqual([
    ['start', { lat: 52, lng: 5 }],
    ['end', { lat: 52, lng: 5.1 }],
  ]);
});
