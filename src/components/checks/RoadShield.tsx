import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { signPaint } from '../../theme/palettes';
import { AppText } from '../common/AppText';

const { red, yellow, white, black } = signPaint;

const CITY_ROUTE = { ink: black, backgroundColor: white, borderColor: black };
const PAINT_BY_LETTER: Record<string, typeof CITY_ROUTE> = {
  A: { ink: white, backgroundColor: red, borderColor: red },
  N: { ink: black, backgroundColor: yellow, borderColor: yellow },
};

/** A road number as Dutch signposts show it. */
export function RoadShield({ road, large }: { road: string; large?: boolean }) {
  const { ink, ...paint } = PAINT_BY_LETTER[road.charAt(0)] ?? CITY_ROUTE;
  return (
    <View style={[styles.shield, paint]}>
      <AppText
        variant={large ? 'section' : 'label'}
        color={ink}
        centred
        style={styles.number}
      >
        {road}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    minWidth: 38,
    paddingHorizontal: space.sm - 2,
    borderRadius: space.xs,
    borderWidth: 1,
  },
  number: { fontWeight: '800' },
});
