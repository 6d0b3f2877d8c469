import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../components/common/Layout';
import { SpeedDial } from '../../../../components/instruments/SpeedDial';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectHasPassingCard,
  selectIsInSection,
  selectOverKmh,
  selectSpeedKmh,
} from '../../../../store/selectors/driveSelectors';
import { numeralSize } from '../../../../theme/instruments';
import { MuteButton, PauseButton } from '../DriveSwitches';
import { StatusLine } from '../health/StatusLine';
import { useInstrumentSizes } from '../useInstrumentSizes';

/** Below this, the dial makes way for a section's card or a question. */
const ROOMY_DIAL = 220;

export function SpeedHero() {
  const speedKmh = useStoreValue(selectSpeedKmh);
  const overKmh = useStoreValue(selectOverKmh);
  const needsRoom = useStoreValue(
    state => selectIsInSection(state) || selectHasPassingCard(state),
  );
  const { dial } = useInstrumentSizes();
  const reading = { speedKmh, overKmh };
  return (
    <Column gap="sm" style={styles.centred}>
      <StatusLine />
      <Column style={[styles.centred, styles.wide]}>
        <Row style={[styles.centred, { width: dial }]}>
          {needsRoom && dial < ROOMY_DIAL ? (
            <SpeedTile {...reading} size={numeralSize.average} />
          ) : (
            <SpeedDial {...reading} diameter={dial} />
          )}
        </Row>
        <MuteButton />
        <PauseButton />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  wide: { alignSelf: 'stretch' },
});
