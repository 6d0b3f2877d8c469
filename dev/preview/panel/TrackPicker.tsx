import { useRef, useState, type ChangeEvent } from 'react';
import { Push } from './controls';
import { recordedTrip, type Trip } from './trips';

export function TrackPicker({ onPicked }: { onPicked(trip: Trip): void }) {
  const input = useRef<HTMLInputElement>(null);
  const [problem, setProblem] = useState<string>();

  function read({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    // So that the same file can be chosen again once it is mended.
    target.value = '';
    setProblem(undefined);
    if (file) {
      recordedTrip(file).then(onPicked, (error: Error) =>
        setProblem(`${file.name}: ${error.message}`),
      );
    }
  }

  return (
    <>
      <Push icon="route" onClick={() => input.current?.click()}>
        GPX track
      </Push>
      <input ref={input} type="file" accept=".gpx" hidden onChange={read} />
      {problem && <b role="alert">{problem}</b>}
    </>
  );
}
