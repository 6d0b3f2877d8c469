import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { BlankState, BusyState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Layout';
import { GroupHeading } from '../../../components/common/RowGroup';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectOwnActions,
  selectUserId,
} from '../../../store/selectors/outboxSelectors';
import { useOwnReportsQuery } from '../../../store/slices/ownReportsData';
import { selectIsOnline } from '../../../store/slices/phoneSlice';
import { selectProfile } from '../../../store/slices/sessionSlice';
import { PastReportCard } from './PastReportCard';
import { QueuedCards } from './QueuedCard';

/** Few, since signing out lies beneath them. */
const FIRST_COUNT = 5;

function History({ hasQueued }: { hasQueued: boolean }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_COUNT);
  const userId = useStoreValue(selectUserId);
  const isOnline = useStoreValue(selectIsOnline);
  // It comes by the same stream as the history, so a fetch after it is current.
  const reportCount = useStoreValue(state => selectProfile(state)?.reportCount);
  // One more than is shown tells whether there are older ones.
  const {
    data: reports = [],
    isFetching,
    isError,
    refetch,
  } = useOwnReportsQuery(
    userId
      ? { userId, count: count + 1, freshFor: [isOnline, reportCount] }
      : skipToken,
  );

  function ending() {
    if (!isOnline) {
      return (
        <Banner accent="info" icon="cloud-off" text={t('report.own.offline')} />
      );
    }
    if (isError && !isFetching) {
      return (
        <Banner accent="danger" text={t('report.own.failed')}>
          <Button
            label={t('common.tryAgain')}
            accent="danger"
            onPress={refetch}
          />
        </Banner>
      );
    }
    if (isFetching) {
      return <BusyState />;
    }
    if (reports.length > count) {
      return (
        <Button
          label={t('report.own.more')}
          look="plain"
          onPress={() => setCount(count * 3)}
        />
      );
    }
    return reports.length === 0 && !hasQueued ? (
      <Card>
        <BlankState
          icon="add-location-alt"
          title={t('report.own.empty.title')}
          text={t('report.own.empty.text')}
        />
      </Card>
    ) : null;
  }

  return (
    <>
      {reports.slice(0, count).map(report => (
        <PastReportCard key={report.id} report={report} />
      ))}
      {ending()}
    </>
  );
}

/** What has not arrived yet, then what has. */
export function OwnReports() {
  const { t } = useTranslation();
  const actions = useStoreValue(selectOwnActions);
  return (
    <Column gap="md">
      <GroupHeading icon="history" title={t('report.own.title')} />
      <QueuedCards />
      <History hasQueued={actions.length > 0} />
    </Column>
  );
}
