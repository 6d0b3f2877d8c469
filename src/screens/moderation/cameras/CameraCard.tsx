import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { moderate } from '../../../store/thunks/moderationThunks';
import { DestructiveButton } from '../DestructiveButton';
import { useModeration } from '../useModeration';

export function CameraCard({
  camera,
  onEdit,
}: {
  camera: Check;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const { act, busy } = useModeration();
  return (
    <CheckCard check={camera} now={useStoreValue(selectNow)}>
      <Row wrap>
        <Button
          look="outlined"
          label={t('moderation.cameras.edit')}
          disabled={busy}
          onPress={onEdit}
          style={layout.grow}
        />
        <DestructiveButton
          label={t('moderation.cameras.retire')}
          question={t('moderation.cameras.question', {
            returnObjects: true,
            number: camera.number,
          })}
          disabled={busy}
          onConfirm={() =>
            act(
              moderate('retireCamera', { checkId: camera.id }),
              t('moderation.cameras.retired'),
            )
          }
        />
      </Row>
    </CheckCard>
  );
}
