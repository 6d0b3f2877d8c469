import { useTranslation } from 'react-i18next';
import { sectionEnd } from '../../../../domain/checks/placement';
import { hidingTextBy } from '../../../../domain/checks/words';
import { lineOf } from '../../../../domain/checks/sectionLine';
import { BlankState } from '../../../components/common/BlankState';
import { Column } from '../../../components/common/Layout';
import { Page } from '../../../components/common/Page';
import { MapPage } from '../../../components/maps/MapPage';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectChains,
  selectCheck,
} from '../../../store/selectors/checkSelectors';
import { selectActionsOnCheck } from '../../../store/selectors/outboxSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import type { ScreenProps } from '../../../types/routes.types';
import { LiveCounts } from '../LiveCounts';
import { OwnReportButtons } from '../report/OwnReportButtons';
import { QueuedCard } from '../report/QueuedCard';
import { SyncBanner } from '../SyncBanner';
import { ChangeCameraLink } from './ChangeCameraLink';
import { CheckButtons } from './CheckButtons';
import { CheckFacts } from './CheckFacts';
import { CheckSummary } from './CheckSummary';
import { ReporterControls } from './ReporterControls';
import { VotersLink } from './VotersLink';

export function CheckDetailScreen({
  navigation,
  route,
}: ScreenProps<'CheckDetail'>) {
  const { t } = useTranslation();
  const { checkId } = route.params;
  const check = useStoreValue(state => selectCheck(state, checkId));
  const chain = useStoreValue(state => selectChains(state).get(checkId));
  const actions = useStoreValue(state => selectActionsOnCheck(state, checkId));
  const hiddenIds = useStoreValue(state => state.preferences.hiddenReporterIds);
  const now = useStoreValue(selectNow);
  const frame = { title: t('detail.title'), onBack: navigation.goBack };

  if (!check) {
    return (
      <Page {...frame}>
        <BlankState
          icon="location-off"
          accent="neutral"
          title={t('detail.missing.title')}
          text={t('detail.missing.text')}
        />
      </Page>
    );
  }
  const visible = hidingTextBy(check, hiddenIds);
  const shown = hiddenIds.some(id => id === check.reporterId)
    ? { ...visible, reporterName: t('detail.origin.hidden') }
    : visible;
  const parts = chain?.parts ?? [check];
  return (
    <MapPage
      {...frame}
      map={{
        type: check.type,
        start: parts[0] ?? check,
        end: sectionEnd(parts[parts.length - 1] ?? check),
        path:
          check.type === 'section'
            ? parts.flatMap(part => lineOf(part).points)
            : undefined,
        onOpen: bounds =>
          navigation.popTo('Tabs', { screen: 'CheckMap', params: { bounds } }),
      }}
      footer={<CheckButtons check={shown} now={now} />}
    >
      <Column gap="lg">
        <CheckSummary check={shown} now={now} />
        <LiveCounts checkId={checkId} />
        <SyncBanner />
        {actions.map(action => (
          <QueuedCard key={action.id} action={action} />
        ))}
        <OwnReportButtons check={check} />
        <CheckFacts check={shown} chain={chain} now={now} />
        <ChangeCameraLink check={check} />
        <ReporterControls check={check} />
        <VotersLink checkId={checkId} />
      </Column>
    </MapPage>
  );
}
