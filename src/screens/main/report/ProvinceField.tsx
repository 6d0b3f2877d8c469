import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportFormInput } from '../../../../domain/outbox/reportForm';
import { PROVINCES } from '../../../../domain/places/provinces';
import { AppText } from '../../../components/common/AppText';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Choice } from '../../../components/common/Choice';
import { Column } from '../../../components/common/Layout';
import { FieldError } from '../../../components/common/TextField';

/** Shows the province under the pin, and all twelve when it must be chosen. */
export function ProvinceField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ReportFormInput, 'province'>({
    name: 'province',
  });
  const [isChanging, setChanging] = useState(false);
  const label = t('report.province.label');

  return (
    <Column gap="xs">
      {field.value && !isChanging ? (
        <>
          <AppText variant="label">{label}</AppText>
          <ChipRow>
            <Chip
              label={field.value}
              aria-label={t('report.province.change', {
                province: field.value,
              })}
              trailingIcon="expand-more"
              onPress={() => setChanging(true)}
            />
          </ChipRow>
        </>
      ) : (
        <Choice
          label={label}
          options={PROVINCES}
          value={field.value}
          labelOf={String}
          onChange={province => {
            field.onChange(province);
            setChanging(false);
          }}
        />
      )}
      {fieldState.invalid && <FieldError text={t('report.province.rule')} />}
    </Column>
  );
}
