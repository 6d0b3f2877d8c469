import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../../../domain/tracking/health';
import { Banner } from '../../../../components/common/Banner';
import { Button } from '../../../../components/common/Button';
import type { IconName } from '../../../../components/common/Icon';
import { layout, Row } from '../../../../components/common/Layout';
import { useStoreDispatch, useStoreValue } from '../../../../hooks/useStore';
import { selectSyncedAt } from '../../../../store/selectors/syncSelectors';
import { selectNow } from '../../../../store/selectors/timeSelectors';
import { askForWarnings } from '../../../../store/thunks/permissionThunks';
import { askLabel } from '../../../../utils/askLabel';
import { momentText } from '../../../../utils/formatting';
import { useRemedy } from './useRemedy';

const ICONS: Record<Problem, IconName> = {
  noPermission: 'location-off',
  locationOff: 'location-off',
  approximate: 'location-searching',
  abroad: 'public-off',
  noGps: 'gps-off',
  allTypesOff: 'volume-off',
  noChecks: 'cloud-off',
  serviceStopped: 'pause-circle-outline',
  needsAlways: 'screen-lock-portrait',
  oldData: 'cloud-off',
  notificationsBlocked: 'notifications-off',
  noVoice: 'voice-over-off',
  paused: 'pause-circle-outline',
};

/** What is not working, and how to mend it. */
export function ProblemBanner({
  problem,
  accent,
}: {
  problem: Problem;
  accent: 'danger' | 'caution';
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const remedy = useRemedy(problem);
  const time = momentText(
    useStoreValue(selectSyncedAt) ?? 0,
    useStoreValue(selectNow),
  );
  const mayAsk = useStoreValue(
    ({ phone }) =>
      problem === 'noPermission' && phone.permissions?.location === 'denied',
  );
  return (
    <Banner
      accent={accent}
      icon={ICONS[problem]}
      title={t(`drive.problems.${problem}.title`, { time })}
      text={t(`drive.problems.${problem}.text`)}
    >
      {remedy && (
        <Row wrap>
          <Button
            look="outlined"
            accent={accent}
            style={layout.grow}
            {...remedy}
          />
          {mayAsk && (
            <Button
              label={askLabel(t('drive.mend.allow'))}
              accent={accent}
              onPress={() => dispatch(askForWarnings())}
              style={layout.grow}
            />
          )}
        </Row>
      )}
    </Banner>
  );
}
