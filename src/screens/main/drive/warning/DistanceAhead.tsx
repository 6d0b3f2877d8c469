import type { ComponentProps } from 'react';
import { DistanceNumeral } from '../../../../components/instruments/Numeral';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectIsEstimate } from '../../../../store/selectors/driveSelectors';

/** The distance to a check, marked when no fix backs it. */
export const DistanceAhead = (
  props: ComponentProps<typeof DistanceNumeral>,
) => (
  <DistanceNumeral {...props} isEstimate={useStoreValue(selectIsEstimate)} />
);
