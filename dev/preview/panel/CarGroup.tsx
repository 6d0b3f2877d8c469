import { useState } from 'react';
import type { DemoRoute } from '../demo.types';
import type { PhoneControls } from '../phone/switchOn';
import { Flip, Group, Menu, Push } from './controls';
import { TrackPicker } from './TrackPicker';
import { routeTrip, type Trip } from './trips';
import { useCar } from './useCar';

interface Props {
  phone: PhoneControls;
  routes: DemoRoute[];
}

export function CarGroup({ phone, routes }: Props) {
  const [trips, setTrips] = useState(() => routes.map(routeTrip));
  const car = useCar(phone, trips[0]!);

  function addTrip(trip: Trip) {
    setTrips([...trips, trip]);
    car.start(trip);
  }

  return (
    <Group icon="directions_car" title="Car">
      <Menu
        label="Route"
        value={String(trips.indexOf(car.trip))}
        options={Object.fromEntries(
          trips.map(({ label }, index) => [index, label]),
        )}
        onChange={index => car.start(trips[Number(index)]!)}
      />
      <progress
        aria-label="Driven"
        value={car.progress}
        max={car.trip.length}
      />
      <p>
        {car.isWaiting
          ? 'The car sets off once you have finished the welcome screens.'
          : car.trip.outcome}
      </p>
      {!car.trip.isRecorded && (
        <label className="setting">
          Speed
          <input
            type="range"
            min={10}
            max={160}
            step={5}
            value={car.kmh}
            onChange={({ target }) => car.setKmh(target.valueAsNumber)}
          />
          <b>{car.kmh} km/h</b>
        </label>
      )}
      <Flip label="Fast forward" value={car.isFast} onChange={car.setFast} />
      <div className="buttons">
        <Push
          className="main"
          icon={car.isMoving ? 'pause' : 'play_arrow'}
          onClick={car.isMoving ? car.pause : car.resume}
        >
          {car.isMoving ? 'Pause' : 'Drive'}
        </Push>
        <Push icon="replay" onClick={() => car.start(car.trip)}>
          Again
        </Push>
        <TrackPicker onPicked={addTrip} />
      </div>
    </Group>
  );
}
