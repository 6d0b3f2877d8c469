import { memo } from 'react';
import { Callout } from 'react-native-maps';
import type { Check } from '../../../domain/records/check';
import { CalloutBubble } from './CalloutBubble';
import { DrawnMarker } from './DrawnMarker';
import { Pin } from './Pin';

interface Props {
  check: Check;
  name: string;
  now: number;
  onOpen: (checkId: string) => void;
}

export const CheckMarker = memo(({ check, name, now, onOpen }: Props) => (
  <DrawnMarker
    at={check}
    anchor="tip"
    layer={check.type === 'mobile' ? 'mobile' : 'cameras'}
    // A phone's screen reader reads the title.
    title={name}
    accessibilityLabel={name}
  >
    <Pin type={check.type} />
    {/* The marker's own onCalloutPress never fires on iOS. */}
    <Callout tooltip onPress={() => onOpen(check.id)}>
      <CalloutBubble check={check} now={now} />
    </Callout>
  </DrawnMarker>
));
