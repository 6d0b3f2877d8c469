import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Column } from '../../../../components/common/Layout';
import { SpeedDial } from '../../../../components/instruments/SpeedDial';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectSection,
  selectSpeedKmh,
} from '../../../../store/drive/selectors';
import { StatusLine } from '../health/StatusLine';
import { useInstrumentSizes } from '../useInstrumentSizes';

export function SpeedHero() {
  const speedKmh = useStoreValue(selectSpeedKmh);
  // Only in a section is the limit known for the spot where the car is.
  const limitsKmh = useStoreValue(
    state => selectSection(state)?.limitsKmh ?? [],
    shallowEqual,
  );
  const { dial } = useInstrumentSizes();
  return (
    <Column gap="sm" style={styles.centred}>
      <StatusLine />
      <Column style={styles.centred}>
        <SpeedDial speedKmh={speedKmh} limitsKmh={limitsKmh} diameter={dial} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
