import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../../domain/records/check';
import { space } from '../../theme/metrics';
import {
  capitalised,
  directionText,
  locationText,
} from '../../utils/checkWording';
import { RoadShield } from '../checks/RoadShield';
import { AppText } from '../common/AppText';
import { layout, Row } from '../common/Layout';
import { Rimmed } from './Rimmed';

interface Props {
  check: Check;
  color: string;
  large?: boolean;
}

/** A check's road and direction, on one line. */
export const PlaceLine = memo(({ check, color, large }: Props) => {
  // The wording below follows the language.
  useTranslation();
  return (
    <Row>
      {check.roadNumber ? (
        <Rimmed radius={space.xs}>
          <RoadShield road={check.roadNumber} large={large} />
        </Rimmed>
      ) : null}
      <AppText
        variant={large ? 'section' : 'secondary'}
        color={color}
        numberOfLines={1}
        style={layout.shrink}
      >
        {capitalised(directionText(check) ?? locationText(check))}
      </AppText>
    </Row>
  );
});
