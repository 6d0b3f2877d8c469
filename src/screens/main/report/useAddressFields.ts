import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { NO_ADDRESS } from '../../../../domain/addresses/addressAt';
import { reportAddress } from '../../../../domain/addresses/reportAddress';
import type { Motion } from '../../../../domain/drive/drive.types';
import {
  spotAtPin,
  type ReportFormInput,
  type ReportFormOutput,
} from '../../../../domain/outbox/reportForm';
import { roadNumberField } from '../../../../domain/records/fields';
import { useStoreValue } from '../../../hooks/useStore';
import { selectRoadNetwork } from '../../../store/slices/roadsSlice';
import { decimalText } from '../../../utils/formatting';

const FIELDS = ['roadNumber', 'direction', 'hectometre'] as const;

const keepFirst = () => true;

/**
 * Keeps road, direction and hectometre in step with the pin and the side, each
 * until the user edits it. Answers with the rest of the address.
 */
export function useAddressFields(
  form: UseFormReturn<ReportFormInput, unknown, ReportFormOutput>,
  car: Motion | null,
) {
  const { control, setValue, subscribe } = form;
  const roads = useStoreValue(selectRoadNetwork);
  const drivenRoad = useStoreValue(
    ({ drive }) => drive.view.road?.number,
    keepFirst,
  );
  const [pin, side, road] = useWatch({
    control,
    name: ['pin', 'side', 'roadNumber'],
  });

  const [edited, setEdited] = useState<string[]>([]);
  // A key can be pressed between a render and its effect.
  const editedNow = useRef(new Set<string>());
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, name = '' }) {
          if (type === 'change' && !editedNow.current.has(name)) {
            editedNow.current.add(name);
            setEdited([...editedNow.current]);
          }
        },
      }),
    [subscribe],
  );

  const roadNumber = edited.includes('roadNumber')
    ? roadNumberField.safeParse(road).data
    : undefined;
  const address = useMemo(
    () =>
      pin
        ? reportAddress(
            roads,
            { ...spotAtPin(pin, side, car), roadNumber },
            { drivenRoad, hasMovedPin: pin.lat !== car?.lat },
          )
        : NO_ADDRESS,
    [roads, pin, side, car, roadNumber, drivenRoad],
  );

  useEffect(() => {
    const { hectometre: km } = address;
    const texts = {
      ...address,
      hectometre: km === null ? '' : decimalText(km),
    };
    for (const name of FIELDS.filter(field => !editedNow.current.has(field))) {
      setValue(name, texts[name] ?? '');
    }
  }, [address, setValue]);

  const { street, carriageway, inferredDirection } = address;
  return {
    street,
    carriageway,
    inferredDirection: edited.includes('direction') ? null : inferredDirection,
  };
}
