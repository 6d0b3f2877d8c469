import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Motion } from '../../../../domain/drive/drive.types';
import type { Point } from '../../../../domain/geo/sphere';
import {
  reportFormSchema,
  type Side,
} from '../../../../domain/outbox/reportForm';
import { provinceAt } from '../../../../domain/places/provinceAt';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';

/** The Report form's state, with a province that follows the pin. */
export function useReportForm(heldAt: Motion | null, firstSide: Side = 'both') {
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      pin: heldAt && { lat: heldAt.lat, lng: heldAt.lng },
      province: heldAt && provinceAt(heldAt),
      roadNumber: '',
      side: firstSide,
      direction: '',
      hectometre: '',
      note: '',
      pole: null,
    },
  });
  const { control, getValues, setValue, clearErrors } = form;
  const [pin, side] = useWatch({ control, name: ['pin', 'side'] });

  const placePin = useCallback(
    ({ lat, lng }: Point) => {
      const before = getValues('pin');
      const province = provinceAt({ lat, lng });
      // A province chosen by hand stands until the pin crosses a border.
      if (!before || provinceAt(before) !== province) {
        setValue('province', province);
      }
      setValue('pin', { lat, lng });
      clearErrors(['pin', 'province']);
    },
    [getValues, setValue, clearErrors],
  );

  const firstFix = useStoreValue(state => (pin ? null : selectMotion(state)));
  useEffect(() => {
    if (firstFix) {
      placePin(firstFix);
    }
  }, [firstFix, placePin]);

  return { form, pin, side, placePin };
}
