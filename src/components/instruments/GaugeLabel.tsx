import type { ComponentProps } from 'react';
import { instrumentPaint } from '../../theme/instruments';
import { AppText } from '../common/AppText';

/** Text on an instrument. It grows only a little, so that the figures stay in view. */
export const GaugeLabel = (props: ComponentProps<typeof AppText>) => (
  <AppText
    variant="card"
    color={instrumentPaint.ink}
    maxFontSizeMultiplier={1.15}
    {...props}
  />
);
