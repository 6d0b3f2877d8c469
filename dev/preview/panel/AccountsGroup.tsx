import { useEffect, useState } from 'react';
import type { AuthUser } from '../../../src/types/accounts.types';
import type { TestLogin } from '../../seed/testLogins';
import type { PhoneControls } from '../phone/switchOn';
import { Group } from './controls';
import { Mailbox } from './Mailbox';

interface Props {
  phone: PhoneControls;
  logins: TestLogin[];
}

export function AccountsGroup({ phone, logins }: Props) {
  const { accounts } = phone.backend;
  const [account, setAccount] = useState<AuthUser | null>(null);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => accounts.observe(setAccount), [accounts]);

  function switchTo(login: TestLogin) {
    setFailed(false);
    const change =
      login.uid === account?.id ? accounts.signOut() : accounts.signIn(login);
    change.catch(() => setFailed(true));
  }

  return (
    <Group icon="group" title="Test logins">
      <div className="buttons chips">
        {logins.map(login => (
          <button
            key={login.uid}
            title={`${login.email}, password ${login.password}`}
            aria-pressed={login.uid === account?.id}
            onClick={() => switchTo(login)}
          >
            {login.label}
          </button>
        ))}
      </div>
      {hasFailed && (
        <b role="alert">
          Could not sign in. Is the network off, or was this account deleted?
        </b>
      )}
      <Mailbox onOpen={phone.openLink} />
    </Group>
  );
}
