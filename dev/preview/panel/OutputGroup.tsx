import { useEffect, useState } from 'react';
import { amsterdamTime } from '../../../domain/time/amsterdam';
import type { DeviceEvent } from '../../hardware/hardware.types';
import type { PhoneControls } from '../phone/switchOn';
import { Flip, Glyph, Group } from './controls';
import { sound } from './sound';

const LINES_KEPT = 50;
const PROMPTS = {
  whileUsing: 'Location while using the app',
  always: 'Location always',
  notifications: 'Notifications',
};

type Wording = [icon: string, caption: string, text: string];

function wordingOf(event: DeviceEvent): Wording | null {
  switch (event.kind) {
    case 'spoken':
      return ['record_voice_over', 'Spoken', event.text];
    case 'played':
      return ['music_note', 'Played', `The “${event.tone}” tone`];
    case 'notified':
      return ['notifications', 'Notified', `${event.title}\n${event.body}`];
    case 'shared':
      return ['share', 'Shared', event.text];
    case 'asked':
      return ['verified_user', 'Asked permission', PROMPTS[event.prompt]];
    case 'settingsOpened':
      return ['settings', 'Opened system settings', 'Change them under Phone.'];
    case 'hushed':
      return null;
  }
}

function useLines(phone: PhoneControls) {
  const [lines, setLines] = useState<
    { key: string; time: string; wording: Wording }[]
  >([]);
  useEffect(
    () =>
      phone.onEvent(event => {
        const wording = wordingOf(event);
        if (wording) {
          const line = {
            key: crypto.randomUUID(),
            time: amsterdamTime(Date.now()),
            wording,
          };
          setLines(earlier => [line, ...earlier].slice(0, LINES_KEPT));
        }
      }),
    [phone],
  );
  return lines;
}

export function OutputGroup({ phone }: { phone: PhoneControls }) {
  const lines = useLines(phone);
  const [isAudible, setAudible] = useState(true);
  useEffect(
    () => (isAudible ? phone.onEvent(sound) : undefined),
    [phone, isAudible],
  );

  return (
    <Group icon="campaign" title="Spoken and notified">
      <Flip label="Play aloud" value={isAudible} onChange={setAudible} />
      <div role="log" className="log" tabIndex={0}>
        {lines.length === 0 && <p>Nothing yet.</p>}
        {lines.map(({ key, time, wording: [icon, caption, text] }) => (
          <article key={key}>
            <Glyph name={icon} />
            <div>
              <p>
                {caption} · {time}
              </p>
              {text}
            </div>
          </article>
        ))}
      </div>
    </Group>
  );
}
