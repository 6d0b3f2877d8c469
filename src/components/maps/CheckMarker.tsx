import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from 'react-native-maps';
import type { Check } from '../../../domain/records/check';
import { nameText } from '../../utils/checkWording';
import { CalloutBubble } from './CalloutBubble';
import { DrawnMarker } from './DrawnMarker';
import { Pin } from './Pin';

interface Props {
  check: Check;
  now: number;
  onOpen: (checkId: string) => void;
}

export const CheckMarker = memo(({ check, now, onOpen }: Props) => {
  // Renders again when the language changes.
  useTranslation();
  const name = nameText(check);
  return (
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
  );
});
