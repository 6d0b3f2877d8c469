import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import type { Point } from '../../../domain/geo/sphere';
import {
  frameAround,
  shorterSideM,
  WHOLE_COUNTRY,
  type Bounds,
} from '../../../domain/maps/bounds';
import { pinForTap, type PinName } from '../../../domain/maps/pinForTap';
import type { CheckType } from '../../../domain/records/check';
import { space } from '../../theme/metrics';
import { BaseMap, type MapHandle } from './BaseMap';
import { toPoint } from './coordinates';
import { DrawnMarker } from './DrawnMarker';
import { HeadingArrows, type Arrows } from './HeadingArrows';
import { OpenMapOverlay } from './OpenMapOverlay';
import { Pin } from './Pin';
import { SectionLine } from './SectionLine';

interface Props {
  type: CheckType;
  start: Point | null;
  /** Only a section has one. */
  end?: Point | null;
  /** The road between the two; without it, they are joined straight. */
  path?: readonly Point[];
  /** Makes the map a button that asks for a larger view of what it shows. */
  onOpen?: (bounds: Bounds) => void;
  /** Lets the pins be dragged, or placed by a tap. */
  onPlace?: (pin: PinName, point: Point) => void;
  /** For a pole: the ways that traffic can pass it. */
  arrows?: Arrows;
  /** Where to look while there is no pin. */
  near?: Point | null;
  height?: DimensionValue;
  /** How much of the bottom lies beneath a sheet. */
  overlap?: number;
}

const MARGIN_M = { pole: 120, placing: 600, viewing: 1500, searching: 3000 };
/** How far from their pin the arrows lie, as a share of the map. */
const ARROWS_AT = 0.29;

const placeKey = (point: Point | null) => point && `${point.lat},${point.lng}`;

/** A small map of one check. */
export function PlaceMap({
  type,
  start,
  path,
  onOpen,
  onPlace,
  arrows,
  near,
  height = 200,
  overlap = 0,
  ...section
}: Props) {
  const { t } = useTranslation();
  const isSection = type === 'section';
  const end = (isSection && section.end) || null;
  const pins = [start, end].filter(pin => pin !== null);
  const line = path ?? pins;
  const surroundings = near
    ? frameAround([near], MARGIN_M.searching)
    : WHOLE_COUNTRY;
  const usualView = onPlace ? 'placing' : 'viewing';
  const marginM = MARGIN_M[arrows && !isSection ? 'pole' : usualView];
  const frame = pins.length > 0 ? frameAround(line, marginM) : surroundings;
  const [inView, setInView] = useState(frame);

  // The map follows a pin that is set from outside, never one set by a finger.
  const map = useRef<MapHandle>(null);
  const [startKey, endKey] = [placeKey(start), placeKey(end)];
  const shown = useRef({ start: startKey, end: endKey, wasTouched: false });
  const follow = useEffectEvent(() => map.current?.show(frame));
  useEffect(() => {
    const before = shown.current;
    shown.current = { start: startKey, end: endKey, wasTouched: false };
    const hasMoved = before.start !== startKey || before.end !== endKey;
    if (hasMoved && startKey && !before.wasTouched) {
      follow();
    }
  }, [startKey, endKey]);

  function place(pin: PinName, point: Point) {
    shown.current.wasTouched = true;
    onPlace?.(pin, point);
  }

  const marker = (pin: PinName, at: Point) => (
    <DrawnMarker
      key={`${type}:${pin}`}
      at={at}
      anchor="tip"
      accessibilityLabel={t(isSection ? `map.pin.${pin}` : 'map.pin.only')}
      draggable={Boolean(onPlace)}
      onDragEnd={({ nativeEvent }) =>
        place(pin, toPoint(nativeEvent.coordinate))
      }
    >
      <Pin type={type} icon={pin === 'end' ? 'sports-score' : undefined} />
    </DrawnMarker>
  );

  return (
    <View style={{ height }}>
      <BaseMap
        ref={map}
        label={t('map.place')}
        opensOn={frame}
        covered={{ top: space.xl, bottom: overlap }}
        isStill={!onPlace}
        onMoved={arrows && setInView}
        onTap={
          onPlace &&
          (point =>
            place(isSection ? pinForTap(point, start, end) : 'start', point))
        }
      >
        {start && end && <SectionLine points={line} />}
        {start && arrows && (
          <HeadingArrows
            {...arrows}
            around={start}
            radiusM={shorterSideM(inView) * ARROWS_AT}
          />
        )}
        {start && marker('start', start)}
        {end && marker('end', end)}
      </BaseMap>
      {onOpen && <OpenMapOverlay onPress={() => onOpen(frame)} />}
    </View>
  );
}
