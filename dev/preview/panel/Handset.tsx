import { useRef, useState } from 'react';
import { changeSetup, readSetup } from '../phone/setup';
import type { PhoneControls } from '../phone/switchOn';
import { Push } from './controls';
import { reinstall } from './installation';
import { LockScreen } from './LockScreen';

const LARGE_TEXT_SCALE = 1.5;

interface Props {
  phone: PhoneControls | undefined;
  onSwitchedOn(phone: PhoneControls): void;
}

export function Handset({ phone, onSwitchedOn }: Props) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isRotated, setRotated] = useState(false);
  const [isSplit, setSplit] = useState(false);
  const [isDark, setDark] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const hasLargeText = readSetup().textScale > 1;
  const restart = () => frame.current?.contentWindow?.location.reload();

  function switchTextSize() {
    changeSetup({ textScale: hasLargeText ? 1 : LARGE_TEXT_SCALE });
    restart();
  }

  return (
    <div className="stage">
      <div
        className="handset"
        data-rotated={isRotated}
        data-split={isSplit}
        data-dark={isDark}
      >
        <iframe
          ref={frame}
          title="Kiekuit on a phone"
          src="/phone.html"
          onLoad={() => frame.current?.contentWindow?.phone.then(onSwitchedOn)}
        />
        {phone && <LockScreen phone={phone} />}
      </div>
      <div className="tools">
        <Push
          icon="screen_rotation"
          aria-pressed={isRotated}
          onClick={() => setRotated(!isRotated)}
        >
          Rotate
        </Push>
        <Push
          icon="splitscreen"
          aria-pressed={isSplit}
          onClick={() => setSplit(!isSplit)}
        >
          Split
        </Push>
        <Push
          icon="dark_mode"
          aria-pressed={isDark}
          onClick={() => setDark(!isDark)}
        >
          Dark
        </Push>
        <Push
          icon="format_size"
          aria-pressed={hasLargeText}
          onClick={switchTextSize}
        >
          Large text
        </Push>
        <Push icon="restart_alt" onClick={restart}>
          Restart
        </Push>
        <Push icon="install_mobile" onClick={reinstall}>
          Reinstall
        </Push>
      </div>
    </div>
  );
}
