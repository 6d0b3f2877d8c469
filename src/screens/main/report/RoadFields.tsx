import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../../../domain/geo/sphere';
import type { RoadDetailsInput } from '../../../../domain/outbox/reportForm';
import { townsAhead } from '../../../../domain/places/towns';
import { TEXT_LIMITS } from '../../../../domain/records/fields';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FormField } from '../../../components/common/FormField';
import { Column } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';

interface OffersProps {
  name: 'roadNumber' | 'direction';
  label: string;
  offers: readonly string[];
}

/** Chips that fill in a field, to spare the typing. */
function Offers({ name, label, offers }: OffersProps) {
  const { field } = useController<RoadDetailsInput>({ name });
  return offers.length > 0 ? (
    <ChipRow role="group" aria-label={label}>
      {offers.map(offer => (
        <Chip
          key={offer}
          role="checkbox"
          label={offer}
          selected={offer === field.value}
          onPress={() => field.onChange(offer === field.value ? '' : offer)}
        />
      ))}
    </ChipRow>
  ) : null;
}

interface Props {
  place: Point | null;
  /** The way in which to look for towns. */
  towardsDeg: number | null;
}

export function DirectionField({ place, towardsDeg }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<RoadDetailsInput>();
  const towns = useMemo(
    () => (place ? townsAhead(place, towardsDeg).map(({ name }) => name) : []),
    [place, towardsDeg],
  );
  return (
    <Column>
      <FormField
        control={control}
        name="direction"
        label={t('report.direction.label')}
        placeholder={t('report.direction.example')}
        invalidText={t('report.tooLong', TEXT_LIMITS.direction)}
        countUpTo={TEXT_LIMITS.direction.max}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Offers
        name="direction"
        label={t('report.direction.towns')}
        offers={towns}
      />
    </Column>
  );
}

/** Road, direction and hectometre post, inside a `FormProvider`. Children follow the road. */
export function RoadFields({
  children,
  ...direction
}: Props & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { control } = useFormContext<RoadDetailsInput>();
  const recentRoads = useStoreValue(state => state.preferences.recentRoads);
  return (
    <>
      <Column gap="xs">
        <FormField
          control={control}
          name="roadNumber"
          label={t('report.road.label')}
          placeholder={t('report.road.example')}
          invalidText={t('report.road.rule')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Offers
          name="roadNumber"
          label={t('report.road.recent')}
          offers={recentRoads}
        />
      </Column>
      {children}
      <DirectionField {...direction} />
      <FormField
        control={control}
        name="hectometre"
        label={t('report.hectometre.label')}
        placeholder={t('report.hectometre.example')}
        invalidText={t('report.hectometre.rule')}
        inputMode="decimal"
      />
    </>
  );
}
