import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onRoads } from '../../../../../domain/lists/filters';
import { sortChecks } from '../../../../../domain/lists/sorting';
import { CheckCard } from '../../../../components/checks/CheckCard';
import { LinkRow } from '../../../../components/common/ActionRow';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { IconButton } from '../../../../components/common/IconButton';
import { Column, Row } from '../../../../components/common/Layout';
import { GroupHeading } from '../../../../components/common/RowGroup';
import { useOpenCheck } from '../../../../hooks/useOpenCheck';
import { useValueInView } from '../../../../hooks/useValueInView';
import { selectShownMobile } from '../../../../store/selectors/checkSelectors';
import { selectSyncedAt } from '../../../../store/selectors/syncSelectors';
import { selectNow } from '../../../../store/selectors/timeSelectors';
import { momentText } from '../../../../utils/formatting';
import { FilterSheet } from '../../list/FilterSheet';

const CARDS_AT_A_TIME = 5;
const ROADS_ONLY = ['roads'] as const;

function ChecksOn({ roads }: { roads: string[] }) {
  const { t } = useTranslation();
  const open = useOpenCheck();
  const now = useValueInView(selectNow);
  const syncedAt = useValueInView(selectSyncedAt);
  const mobile = useValueInView(selectShownMobile);
  const checks = useMemo(
    () => sortChecks(onRoads(mobile, roads), 'road'),
    [mobile, roads],
  );
  const [shownCount, setShownCount] = useState(CARDS_AT_A_TIME);
  const count = Math.min(checks.length - shownCount, CARDS_AT_A_TIME);

  if (checks.length === 0) {
    return (
      <Card>
        <AppText muted>
          {syncedAt === null
            ? t('list.savedRoads.unknown')
            : t('list.savedRoads.none', {
                roads: roads.join(', '),
                time: momentText(syncedAt, now),
              })}
        </AppText>
      </Card>
    );
  }
  return (
    <Column gap="md">
      {checks.slice(0, shownCount).map(check => (
        <CheckCard key={check.id} check={check} now={now} onOpen={open} />
      ))}
      {count > 0 && (
        <Button
          look="plain"
          label={t('list.savedRoads.more', { count })}
          onPress={() => setShownCount(shownCount + count)}
        />
      )}
    </Column>
  );
}

/** Before leaving: the mobile checks on the driver's own roads, in any province. */
export function SavedRoads() {
  const { t } = useTranslation();
  const roads = useValueInView(state => state.preferences.roadFilter);
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <>
      {roads.length > 0 ? (
        <Column gap="xs">
          <Row>
            <Column fill>
              <GroupHeading icon="route" title={t('list.savedRoads.title')} />
            </Column>
            <IconButton
              icon="edit"
              label={t('list.savedRoads.change')}
              onPress={edit}
            />
          </Row>
          <ChecksOn roads={roads} />
        </Column>
      ) : (
        <Card>
          <LinkRow
            title={t('list.savedRoads.invite')}
            subtitle={t('list.savedRoads.inviteText')}
            onPress={edit}
          />
        </Card>
      )}
      {isEditing && (
        <FilterSheet parts={ROADS_ONLY} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
