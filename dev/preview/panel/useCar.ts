import { useRef, useState } from 'react';
import { SECOND_MS } from '../../../domain/time/durations';
import type { PhoneControls } from '../phone/switchOn';
import { useInterval } from './hooks';
import type { Trip } from './trips';

const USUAL_KMH = 80;
const FAST_FORWARD = 8;

/** Gives the phone a fix for every second. `waiting` is for onboarding to end. */
export function useCar(phone: PhoneControls, firstTrip: Trip) {
  const [trip, setTrip] = useState(firstTrip);
  const [gear, setGear] = useState<'waiting' | 'driving' | 'paused'>('waiting');
  const [progress, setProgress] = useState(0);
  const [kmh, setKmh] = useState(USUAL_KMH);
  const [isFast, setFast] = useState(false);
  const place = useRef(firstTrip.readingAt(0, 0)!);
  const hasArrived = progress >= trip.length;
  const isMoving = gear === 'driving' && !hasArrived;

  function advance() {
    const reached = progress + trip.progressPerSecond(kmh);
    const reading = trip.readingAt(reached, kmh);
    place.current = reading ?? place.current;
    setProgress(reached);
    phone.receive(reading);
  }

  async function standStill() {
    phone.receive({ lat: place.current.lat, lng: place.current.lng });
    if (gear === 'waiting' && (await phone.isWelcomeFinished())) {
      setGear('driving');
    }
  }

  function start(chosen: Trip) {
    place.current = chosen.readingAt(0, 0)!;
    phone.jumpTo(place.current);
    setTrip(chosen);
    setProgress(0);
    setGear('driving');
  }

  useInterval(
    SECOND_MS / (isMoving && isFast ? FAST_FORWARD : 1),
    isMoving ? advance : standStill,
  );

  return {
    trip,
    progress,
    kmh,
    isFast,
    isMoving,
    isWaiting: gear === 'waiting',
    setKmh,
    setFast,
    start,
    pause: () => setGear('paused'),
    resume: () => (hasArrived ? start(trip) : setGear('driving')),
  };
}
