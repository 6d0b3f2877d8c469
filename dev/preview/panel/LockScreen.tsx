import type { PhoneControls } from '../phone/switchOn';
import { Glyph, Push } from './controls';
import { useObserved } from './hooks';

export function LockScreen({ phone }: { phone: PhoneControls }) {
  const { foreground } = useObserved(phone.conditions);
  const { notices, service } = useObserved(phone.activity);
  if (foreground) {
    return null;
  }
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <Glyph name="lock" />
      <ul>
        {notices.map(({ id, title, body }) => (
          <li key={id}>
            <b>{title}</b>
            {body}
          </li>
        ))}
        {service && (
          <li>
            <b>{service.title}</b>
            {service.body}
            <button onClick={phone.pressStop}>{service.stopLabel}</button>
          </li>
        )}
      </ul>
      <Push icon="lock_open" onClick={() => phone.set({ foreground: true })}>
        Unlock
      </Push>
    </section>
  );
}
