import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  afterPlacing,
  cameraFormOf,
  cameraFormSchema,
  placementOf,
  type CameraForm,
  type Placing,
} from '../../../../domain/cameras/cameraForm';
import { headingChoices } from '../../../../domain/cameras/headingChoices';
import { sectionLine } from '../../../../domain/checks/sectionLine';
import type { Point } from '../../../../domain/geo/sphere';
import type { PinName } from '../../../../domain/maps/pinForTap';
import type { Check } from '../../../../domain/records/check';
import { i18n } from '../../../content/i18n';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { selectRoadNetwork } from '../../../store/slices/roadsSlice';

const MAP_HEIGHT = 280;

/** A camera's form and the map above it, for moderators and for spotters. */
export function useCameraForm(camera?: Check) {
  const roads = useStoreValue(selectRoadNetwork);
  // Only where the map opens, so later fixes are of no interest.
  const near = useStoreValue(selectMotion, () => true);
  const form = useForm({
    resolver: zodResolver(cameraFormSchema),
    defaultValues: cameraFormOf(camera),
  });
  const [type, start, end, heading] = useWatch({
    control: form.control,
    name: ['type', 'start', 'end', 'heading'],
  });
  const isSection = type === 'section';
  const headings = useMemo(
    () => (start && !isSection ? headingChoices(roads, start, heading) : []),
    [roads, start, isSection, heading],
  );

  function place(change: Partial<Placing>): void {
    const changes = afterPlacing(form.getValues(), change, roads);
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof CameraForm, value, { shouldDirty: true });
    }
  }

  const placement = placementOf({ type, start, end, province: null });
  const line = placement && sectionLine({ ...placement, path: camera?.path });
  const pins = isSection ? 'pins' : 'pin';
  return {
    form,
    place,
    pinHint: i18n.t(`camera.${pins}.hint`),
    pinError:
      form.formState.isSubmitted && !placement
        ? i18n.t(`camera.${pins}.missing`)
        : null,
    map: {
      // Closes in on a first pin, so that its roads can be told apart.
      key: headings.length > 0 ? 'pole' : 'wide',
      height: MAP_HEIGHT,
      type,
      start,
      end,
      near,
      path: line?.points,
      onPlace: (pin: PinName, point: Point) => place({ [pin]: point }),
      arrows: {
        headings,
        chosen: heading,
        onChoose: (chosen: number | null) => place({ heading: chosen }),
      },
    },
  };
}
