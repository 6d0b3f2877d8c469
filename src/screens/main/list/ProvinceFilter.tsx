import { useTranslation } from 'react-i18next';
import { PROVINCES } from '../../../../domain/places/provinces';
import { AppText } from '../../../components/common/AppText';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Column } from '../../../components/common/Layout';
import { useFilters } from './useFilters';

export function ProvinceFilter() {
  const { t } = useTranslation();
  const { provinces, toggleProvince } = useFilters(['provinces']);
  return (
    <Column gap="xs">
      <AppText variant="label">{t('list.filter.provinces')}</AppText>
      <ChipRow role="group" aria-label={t('list.filter.provinces')}>
        {PROVINCES.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            selected={provinces.includes(name)}
            onPress={() => toggleProvince(name)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" muted>
        {t('list.filter.provincesHint')}
      </AppText>
    </Column>
  );
}
