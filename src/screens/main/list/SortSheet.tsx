import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListOrder, ListSort } from '../../../../domain/lists/sorting';
import { LIST_SORTS } from '../../../../domain/preferences/preferences';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Icon } from '../../../components/common/Icon';
import { Column, layout } from '../../../components/common/Layout';
import { Tappable } from '../../../components/common/Tappable';
import { Sheet } from '../../../components/modals/Sheet';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectHasPosition } from '../../../store/selectors/driveSelectors';
import { selectMayLocate } from '../../../store/slices/phoneSlice';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { space } from '../../../theme/metrics';
import { AllowLocationButton } from '../AllowLocationButton';

interface OptionProps {
  sort: ListSort;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function SortOption({ sort, isChosen, ...control }: OptionProps) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      {...control}
      style={[layout.row, styles.option]}
    >
      <Icon
        name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isChosen ? primary : undefined}
      />
      <Column fill>
        <AppText variant="card">{t(`list.sort.option.${sort}`)}</AppText>
        <AppText variant="secondary" muted>
          {t(`list.sort.hint.${sort}`)}
        </AppText>
      </Column>
    </Tappable>
  );
}

export function SortSheet({
  order,
  onClose,
}: {
  order: ListOrder;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const mayLocate = useStoreValue(selectMayLocate);
  const hasPosition = useStoreValue(selectHasPosition);
  return (
    <Sheet title={t('list.sort.title')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('list.sort.title')}>
        {LIST_SORTS.map(sort => (
          <SortOption
            key={sort}
            sort={sort}
            isChosen={sort === order}
            disabled={sort === 'nearest' && !hasPosition}
            onPress={() => {
              dispatch(preferencesChanged({ listSort: sort }));
              onClose();
            }}
          />
        ))}
      </Column>
      {!hasPosition && (
        <Banner
          accent="info"
          icon="location-off"
          text={t(mayLocate ? 'list.sort.noPosition' : 'list.sort.locationOff')}
        >
          {!mayLocate && <AllowLocationButton />}
        </Banner>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { gap: space.md, paddingVertical: space.sm },
});
