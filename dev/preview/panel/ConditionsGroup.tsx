import type { Conditions } from '../../hardware/hardware.types';
import type { PhoneControls } from '../phone/switchOn';
import { Flip, Group, Menu } from './controls';
import { demoServer } from './demoServer';
import { useObserved } from './hooks';

const LOCATION_CHOICES = {
  denied: 'Not asked yet',
  whileUsing: 'While using',
  always: 'Always',
  blocked: 'Never',
};
const LANGUAGE_OPTIONS = { en: 'English', nl: 'Nederlands' };
const REFUSE_ALL: Conditions['refusals'] = {
  whileUsing: 'blocked',
  always: 'blocked',
  notifications: 'blocked',
};

export function ConditionsGroup({ phone }: { phone: PhoneControls }) {
  const { set, changeInSettings } = phone;
  const now = useObserved(phone.conditions);

  async function setOnline(online: boolean) {
    await demoServer.setOnline(online);
    set({ online });
  }

  const flip = (label: string, field: keyof Conditions, change: typeof set) => (
    <Flip
      label={label}
      value={now[field] === true}
      onChange={value => change({ [field]: value })}
    />
  );

  return (
    <Group icon="smartphone" title="Phone">
      <div className="pairs">
        <Flip label="Network" value={now.online} onChange={setOnline} />
        <Flip
          label="Screen locked"
          value={!now.foreground}
          onChange={isLocked => set({ foreground: !isLocked })}
        />
        {flip('GPS', 'gps', set)}
        {flip('Mock location', 'mocked', set)}
        {flip('Precise location', 'preciseLocation', changeInSettings)}
        {flip('Rooted', 'rooted', set)}
        {flip('Notifications', 'notifications', changeInSettings)}
        <Flip
          label="Refuse prompts"
          value={'always' in now.refusals}
          onChange={refuses => set({ refusals: refuses ? REFUSE_ALL : {} })}
        />
        {flip('In a call', 'inCall', set)}
        <Flip
          label="Voice installed"
          value={now.speech !== 'noVoice'}
          onChange={has =>
            changeInSettings({ speech: has ? 'works' : 'noVoice' })
          }
        />
      </div>
      <Menu
        label="Location permission"
        value={now.location}
        options={LOCATION_CHOICES}
        onChange={location => changeInSettings({ location })}
      />
      <Menu
        label="Language"
        value={now.language}
        options={LANGUAGE_OPTIONS}
        onChange={language => changeInSettings({ language })}
      />
    </Group>
  );
}
