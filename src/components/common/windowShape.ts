import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_WIDTH = 560;
const WHOLE_PHONE_HEIGHT = 540;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= TWO_COLUMNS_WIDTH;
}

/** Too low for one column and too narrow for two, as beside a navigation app. */
export function useIsSmallWindow(): boolean {
  const { height } = useWindowDimensions();
  return !useIsLandscape() && height < WHOLE_PHONE_HEIGHT;
}
