import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIAL_HEIGHT_SHARE } from '../../../components/instruments/SpeedDial';
import {
  useIsLandscape,
  useIsSmallWindow,
} from '../../../components/common/windowShape';

/** The height that all but the dial takes, and at which a warning has scale 1. */
const PORTRAIT = { besideDial: 510, warning: 616 };
const LANDSCAPE = { besideDial: 150, warning: 400 };
const SMALL_WINDOW = { ...PORTRAIT, warning: 780 };
const USUAL_WIDTH = 360;

const within = (least: number, value: number, most: number) =>
  Math.max(least, Math.min(value, most));

/** The instruments grow into the room that the screen has. */
export function useInstrumentSizes() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isSmallWindow = useIsSmallWindow();
  const upright = isSmallWindow ? SMALL_WINDOW : PORTRAIT;
  const needs = isLandscape ? LANDSCAPE : upright;
  const room = {
    width: isLandscape ? width / 2.2 : width,
    height: height - top - bottom,
  };
  return {
    isSmallWindow,
    dial: within(
      172,
      (room.height - needs.besideDial) / DIAL_HEIGHT_SHARE,
      room.width * 0.76,
    ),
    scale: within(
      isSmallWindow ? 0.45 : 0.8,
      room.height / needs.warning,
      room.width / USUAL_WIDTH,
    ),
  };
}
