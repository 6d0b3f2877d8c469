import { useState } from 'react';
import { SECOND_MS } from '../../../domain/time/durations';
import type { HeldMail } from '../server/heldMail';
import { Push } from './controls';
import { demoServer } from './demoServer';
import { useInterval } from './hooks';

/** The emulator has no page for this; it takes the password in the address. */
function PasswordReset({ link }: { link: URL }) {
  return (
    <form className="buttons" action={link.href} target="_blank">
      {[...link.searchParams].map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      <input
        name="newPassword"
        aria-label="New password"
        placeholder="New password"
        required
      />
      <button>Reset</button>
    </form>
  );
}

export function Mailbox({ onOpen }: { onOpen(link: string): void }) {
  const [mail, setMail] = useState<HeldMail[]>([]);
  useInterval(2 * SECOND_MS, () =>
    demoServer.mail().then(setMail, () => setMail([])),
  );

  if (mail.length === 0) {
    return (
      <p>E-mails that the app sends, such as sign-in links, arrive here.</p>
    );
  }
  return mail.map(({ email, requestType, oobLink }) => (
    <div key={oobLink} className="mail">
      <p>E-mail to {email}</p>
      {requestType === 'PASSWORD_RESET' ? (
        <PasswordReset link={new URL(oobLink)} />
      ) : (
        <Push icon="mail" onClick={() => onOpen(oobLink)}>
          Open the link on the phone
        </Push>
      )}
    </div>
  ));
}
