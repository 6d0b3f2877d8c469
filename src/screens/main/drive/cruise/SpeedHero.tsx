import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Column, Row } from '../../../../components/common/Layout';
import { SpeedDial } from '../../../../components/instruments/SpeedDial';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectSection,
  selectSpeedKmh,
} from '../../../../store/drive/selectors';
import { numeralSize } from '../../../../theme/instruments';
import { StatusLine } from '../health/StatusLine';
import { useInstrumentSizes } from '../useInstrumentSizes';

/** Below this, the dial makes way for a section's card. */
const ROOMY_DIAL = 220;

export function SpeedHero() {
  const speedKmh = useStoreValue(selectSpeedKmh);
  // Only in a section is the limit known for the spot where the car is.
  const sectionLimits = useStoreValue(
    state => selectSection(state)?.limitsKmh,
    shallowEqual,
  );
  const { dial } = useInstrumentSizes();
  const reading = { speedKmh, limitsKmh: sectionLimits ?? [] };
  return (
    <Column gap="sm" style={styles.centred}>
      <StatusLine />
      <Row style={[styles.centred, { width: dial }]}>
        {sectionLimits && dial < ROOMY_DIAL ? (
          <SpeedTile {...reading} size={numeralSize.average} />
        ) : (
          <SpeedDial {...reading} diameter={dial} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
