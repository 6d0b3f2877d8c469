import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasOpenStatus, statusAt } from '../../../../domain/checks/liveness';
import { withWordsFrom } from '../../../../domain/checks/words';
import { CheckHeadline } from '../../../components/checks/CheckHeadline';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, layout, Row } from '../../../components/common/Layout';
import { Tappable } from '../../../components/common/Tappable';
import { useStoreValue } from '../../../hooks/useStore';
import { selectCheck } from '../../../store/selectors/checkSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { size } from '../../../theme/metrics';
import type { PastReport } from '../../../types/backend.types';
import { momentText } from '../../../utils/formatting';
import { OwnReportButtons } from './OwnReportButtons';

export function PastReportCard({ report }: { report: PastReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkId, merged, reportedAt } = report;
  const now = useStoreValue(selectNow);
  const synced = useStoreValue(state => selectCheck(state, checkId));
  const latest =
    synced && synced.updatedAt >= report.check.updatedAt
      ? synced
      : report.check;
  const check = hasOpenStatus(latest)
    ? latest
    : withWordsFrom(latest, report.check);
  const status = statusAt(check, now);
  const facts = [
    `#${check.number}`,
    momentText(reportedAt, now),
    merged && t('report.own.merged'),
    !merged &&
      check.confirmCount > 0 &&
      t('checks.confirms', { count: check.confirmCount }),
  ];
  const headline = <CheckHeadline check={check} now={now} />;
  return (
    <Card edge={status === 'active' ? 'mobile' : 'neutral'}>
      <Row>
        <AppText variant="secondary" muted style={layout.fill}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <Badge
          label={t(`report.status.${status}`)}
          accent={status === 'active' ? 'good' : 'neutral'}
        />
      </Row>
      {synced ? (
        <Tappable
          onPress={() => navigation.navigate('CheckDetail', { checkId })}
          style={[layout.row, styles.link]}
        >
          <Column fill>{headline}</Column>
          <Icon name="chevron-right" />
        </Tappable>
      ) : (
        headline
      )}
      <OwnReportButtons check={check} />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { minHeight: size.target } });
