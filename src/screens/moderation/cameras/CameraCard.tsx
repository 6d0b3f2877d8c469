import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { moderate } from '../../../store/thunks/moderationThunks';
import { DestructiveButton } from '../DestructiveButton';
import { ReviewButtons } from '../ReviewButtons';
import { useModeration } from '../useModeration';

export function CameraCard({ camera }: { camera: Check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { act, busy } = useModeration();
  const isVotedGone = camera.status === 'withdrawn';
  return (
    <CheckCard check={camera} now={useStoreValue(selectNow)}>
      {isVotedGone && (
        <>
          <Row>
            <Badge
              accent="caution"
              icon="flag"
              label={t('moderation.queue.flag.goneVotes')}
            />
          </Row>
          <ReviewButtons check={camera} />
        </>
      )}
      <Row wrap>
        <Button
          look="outlined"
          label={t('moderation.cameras.edit')}
          disabled={busy}
          onPress={() => navigation.navigate('EditCamera', { camera })}
          style={layout.grow}
        />
        {!isVotedGone && (
          <DestructiveButton
            label={t('moderation.cameras.retire')}
            question={t('moderation.cameras.question', {
              returnObjects: true,
              number: camera.number,
            })}
            busy={busy}
            onConfirm={() =>
              act(
                moderate('retireCamera', { checkId: camera.id }),
                t('moderation.cameras.retired'),
              )
            }
          />
        )}
      </Row>
    </CheckCard>
  );
}
