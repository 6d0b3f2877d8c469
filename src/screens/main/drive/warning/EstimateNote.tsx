import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/common/Icon';
import { layout, Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectIsEstimate } from '../../../../store/selectors/driveSelectors';

export function EstimateNote({ color }: { color: string }) {
  const { t } = useTranslation();
  return useStoreValue(selectIsEstimate) ? (
    <Row>
      <Icon name="gps-off" size={20} color={color} />
      <GaugeLabel variant="label" color={color} style={layout.shrink}>
        {t('drive.warning.estimate')}
      </GaugeLabel>
    </Row>
  ) : null;
}
