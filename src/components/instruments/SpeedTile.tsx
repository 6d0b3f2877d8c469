import { StyleSheet, View } from 'react-native';
import { instrumentPaint } from '../../theme/instruments';
import { radius, space } from '../../theme/metrics';
import { SpeedReading, type Speed } from './SpeedReading';

const { well, alarm, onAlarm } = instrumentPaint;

/** The speed where a dial has no room. Over the limit, the whole tile lights up. */
export function SpeedTile(props: Speed & { size: number }) {
  const isLit = props.overKmh > 0;
  return (
    <View style={[styles.tile, { backgroundColor: isLit ? alarm : well }]}>
      <SpeedReading {...props} tooFastColor={onAlarm} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: space.sm, borderRadius: radius.sheet },
});
