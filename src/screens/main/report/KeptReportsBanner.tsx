import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectAsksSignIn } from '../../../store/selectors/keptReportSelectors';
import { keptReportsDropped } from '../../../store/slices/keptReportsSlice';

export function KeptReportsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  if (!useStoreValue(selectAsksSignIn)) {
    return null;
  }
  return (
    <Banner
      accent="info"
      icon="add-location-alt"
      {...t('report.kept.ask', { returnObjects: true })}
    >
      <Row wrap>
        <Button
          label={t('common.discard')}
          look="outlined"
          accent="info"
          onPress={() => dispatch(keptReportsDropped(Infinity))}
          style={layout.grow}
        />
        <Button
          label={t('common.signIn')}
          accent="info"
          onPress={() => navigation.navigate('Account', { thenReturn: true })}
          style={layout.grow}
        />
      </Row>
    </Banner>
  );
}
