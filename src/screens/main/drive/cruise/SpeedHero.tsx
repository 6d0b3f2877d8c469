import { StyleSheet, View } from 'react-native';
import { Column, layout, Row } from '../../../../components/common/Layout';
import { SpeedDial } from '../../../../components/instruments/SpeedDial';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectHasPassingCard,
  selectIsInSection,
  selectOverKmh,
  selectSpeedKmh,
} from '../../../../store/selectors/driveSelectors';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { size, space } from '../../../../theme/metrics';
import { MuteButton, PauseButton } from '../DriveSwitches';
import { StatusLine } from '../health/StatusLine';
import { useInstrumentSizes } from '../useInstrumentSizes';
import { CurrentLimits, CurrentRoad } from './RoadSigns';

/** Below this, the dial makes way for a section's card or a question. */
const ROOMY_DIAL = 220;

const useSpeed = () => ({
  speedKmh: useStoreValue(selectSpeedKmh),
  overKmh: useStoreValue(selectOverKmh),
});

/** The road's shield and limit take the corners that the dial leaves free. */
const DialWithSigns = ({ diameter }: { diameter: number }) => (
  <View style={styles.centred}>
    <SpeedDial {...useSpeed()} diameter={diameter} />
    <View style={styles.shield}>
      <CurrentRoad />
    </View>
    <View style={styles.limits}>
      <CurrentLimits size={signSize.card} stacked />
    </View>
  </View>
);

function TileWithSign() {
  // A section's card shows the limit already.
  const isInSection = useStoreValue(selectIsInSection);
  return (
    <>
      <SpeedTile {...useSpeed()} size={numeralSize.card} inline />
      {!isInSection && <CurrentLimits size={size.target} />}
    </>
  );
}

export function SpeedHero() {
  const needsRoom = useStoreValue(
    state => selectIsInSection(state) || selectHasPassingCard(state),
  );
  const { dial, isSmallWindow } = useInstrumentSizes();
  if (isSmallWindow) {
    return (
      <Row style={layout.grow}>
        <MuteButton />
        <TileWithSign />
        <PauseButton />
      </Row>
    );
  }
  return (
    <Column gap="sm" style={layout.grow}>
      <Row>
        <MuteButton />
        <View style={[styles.centred, layout.fill]}>
          <StatusLine />
        </View>
        <PauseButton />
      </Row>
      {needsRoom && dial < ROOMY_DIAL ? (
        <Row style={layout.grow}>
          <CurrentRoad />
          <TileWithSign />
        </Row>
      ) : (
        <DialWithSigns diameter={dial} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  shield: { position: 'absolute', top: space.md, left: 0 },
  limits: { position: 'absolute', top: 0, right: 0 },
});
