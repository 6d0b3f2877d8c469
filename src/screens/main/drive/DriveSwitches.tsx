import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectIsMuted,
  selectIsPaused,
} from '../../../store/selectors/driveSelectors';
import { switchMute, switchPause } from '../../../store/thunks/driveThunks';
import { instrumentPaint } from '../../../theme/instruments';

const { ink, well, alarm, onAlarm } = instrumentPaint;

const CornerSwitch = ({
  isOn,
  style,
  ...button
}: ComponentProps<typeof IconButton> & { isOn: boolean }) => (
  <IconButton
    {...button}
    color={isOn ? onAlarm : ink}
    style={[styles.corner, isOn && styles.on, style]}
  />
);

export function MuteButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isMuted = useStoreValue(selectIsMuted);
  return (
    <CornerSwitch
      isOn={isMuted}
      icon={isMuted ? 'volume-off' : 'volume-up'}
      label={t(isMuted ? 'drive.switches.unmute' : 'drive.switches.mute')}
      onPress={() => dispatch(switchMute(!isMuted))}
      style={styles.left}
    />
  );
}

export function PauseButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isPaused = useStoreValue(selectIsPaused);
  return (
    <CornerSwitch
      isOn={isPaused}
      icon={isPaused ? 'play-arrow' : 'pause'}
      label={t(isPaused ? 'drive.switches.resume' : 'drive.switches.pause')}
      onPress={() => dispatch(switchPause(!isPaused))}
      style={styles.right}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, backgroundColor: well },
  on: { backgroundColor: alarm },
  left: { left: 0 },
  right: { right: 0 },
});
