import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectIsMuted,
  selectIsPaused,
} from '../../../store/selectors/driveSelectors';
import { switchMute, switchPause } from '../../../store/thunks/driveThunks';
import { instrumentPaint } from '../../../theme/instruments';

const { ink, alarm, onAlarm } = instrumentPaint;

function DriveSwitch({
  isOn,
  style,
  ...button
}: ComponentProps<typeof IconButton> & { isOn: boolean }) {
  const { heroWash } = usePalette();
  return (
    <IconButton
      {...button}
      color={isOn ? onAlarm : ink}
      style={[{ backgroundColor: isOn ? alarm : heroWash }, style]}
    />
  );
}

export function MuteButton({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isMuted = useStoreValue(selectIsMuted);
  return (
    <DriveSwitch
      isOn={isMuted}
      icon={isMuted ? 'volume-off' : 'volume-up'}
      label={t(isMuted ? 'drive.switches.unmute' : 'drive.switches.mute')}
      onPress={() => dispatch(switchMute(!isMuted))}
      style={style}
    />
  );
}

export function PauseButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isPaused = useStoreValue(selectIsPaused);
  return (
    <DriveSwitch
      isOn={isPaused}
      icon={isPaused ? 'play-arrow' : 'pause'}
      label={t(isPaused ? 'drive.switches.resume' : 'drive.switches.pause')}
      onPress={() => dispatch(switchPause(!isPaused))}
    />
  );
}
