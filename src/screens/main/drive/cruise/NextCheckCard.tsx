import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Column, layout, Row } from '../../../../components/common/Layout';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { PlaceLine } from '../../../../components/instruments/PlaceLine';
import { usePalette } from '../../../../contexts/PaletteContext';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectIsEstimate,
  selectIsInSection,
  selectNextCheck,
} from '../../../../store/selectors/driveSelectors';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';
import { DistanceAhead } from '../warning/DistanceAhead';
import { EstimateNote } from '../warning/EstimateNote';
import { OutlookCard } from './OutlookCard';

export function NextCheckCard() {
  const { t } = useTranslation();
  const { accents, text, caption } = usePalette();
  const navigation = useNavigation();
  const next = useStoreValue(selectNextCheck);
  const isInSection = useStoreValue(selectIsInSection);
  const isEstimate = useStoreValue(selectIsEstimate);
  if (!next) {
    return isInSection ? null : (
      <OutlookCard style={[layout.row, styles.card]} />
    );
  }
  const { check, distanceM, limitsKmh } = next;
  const { ink } = accents[check.type];
  return (
    <Card
      edge={check.type}
      onPress={() => navigation.navigate('CheckDetail', { checkId: check.id })}
      style={[layout.row, styles.card]}
    >
      <Column fill>
        <Row>
          <Icon name={CHECK_ICONS[check.type]} size={20} color={ink} />
          <AppText variant="card" color={ink} style={layout.shrink}>
            {t(`common.type.${check.type}`)}
          </AppText>
        </Row>
        <DistanceAhead
          metres={distanceM}
          size={numeralSize.card}
          color={text}
        />
        {!isEstimate && <PlaceLine check={check} color={caption} />}
        <EstimateNote color={caption} />
      </Column>
      <LimitSigns limitsKmh={limitsKmh} size={signSize.card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high with a check as without, so that nothing jumps.
  card: { minHeight: 115, paddingVertical: space.md },
});
