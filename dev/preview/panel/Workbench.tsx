import { useState } from 'react';
import type { Demo } from '../demo.types';
import type { PhoneControls } from '../phone/switchOn';
import { AccountsGroup } from './AccountsGroup';
import { CarGroup } from './CarGroup';
import { ConditionsGroup } from './ConditionsGroup';
import { Handset } from './Handset';
import { OutputGroup } from './OutputGroup';

export function Workbench({ demo }: { demo: Demo }) {
  const [phone, setPhone] = useState<PhoneControls>();
  return (
    <main className="workbench">
      <Handset phone={phone} onSwitchedOn={setPhone} />
      <div className="panel">
        <header>
          <h1>Kiekuit</h1>
          <strong>{demo.dataLabel}</strong>
          <p>
            The real app against local Firebase emulators. The phone’s hardware,
            the map and the car are simulated.
          </p>
        </header>
        {phone && (
          <div className="columns">
            <div>
              <CarGroup phone={phone} routes={demo.routes} />
              <OutputGroup phone={phone} />
            </div>
            <div>
              <ConditionsGroup phone={phone} />
              <AccountsGroup phone={phone} logins={demo.logins} />
            </div>
          </div>
        )}
      </div>
    </main>
  );
}
