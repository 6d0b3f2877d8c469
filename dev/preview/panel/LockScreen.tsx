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
        {notices.concat(service ?? []).map(({ id, title, body, buttons }) => (
          <li key={id}>
            <b>{title}</b>
            {body}
            {buttons && (
              <div>
                {buttons.map(({ label }) => (
                  <button key={label} onClick={() => phone.pressButton(label)}>
                    {label}
                  </button>
                ))}
              </div>
            )}
          </li>
        ))}
      </ul>
      <Push icon="lock_open" onClick={() => phone.set({ foreground: true })}>
        Unlock
      </Push>
    </section>
  );
}
