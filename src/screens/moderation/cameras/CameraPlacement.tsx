import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  placementOf,
  type CameraForm,
} from '../../../../domain/moderation/cameraForm';
import { CAMERA_TYPES } from '../../../../domain/records/check';
import { AppText } from '../../../components/common/AppText';
import { Choice } from '../../../components/common/Choice';
import { Column } from '../../../components/common/Layout';
import { FieldError } from '../../../components/common/TextField';
import { PlaceMap } from '../../../components/maps/PlaceMap';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { radius } from '../../../theme/metrics';

const EDIT = { shouldDirty: true };

export function CameraPlacement() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CameraForm>();
  const { isSubmitted } = useFormState({ control });
  const [type, start, end] = useWatch({
    control,
    name: ['type', 'start', 'end'],
  });
  // Only where the map opens, so later fixes are of no interest.
  const near = useStoreValue(selectMotion, () => true);
  const pins = type === 'section' ? 'pins' : 'pin';
  return (
    <Column gap="sm">
      <Choice
        label={t('moderation.cameras.type')}
        options={CAMERA_TYPES}
        value={type}
        labelOf={option => t(`common.typeShort.${option}`)}
        onChange={option => setValue('type', option, EDIT)}
      />
      <View style={styles.map}>
        <PlaceMap
          type={type}
          start={start}
          end={end}
          near={near}
          onPlace={(pin, point) => {
            setValue(pin, point, EDIT);
            setValue('province', null);
          }}
        />
      </View>
      {isSubmitted && !placementOf({ type, start, end, province: null }) ? (
        <FieldError text={t(`moderation.cameras.${pins}Missing`)} />
      ) : (
        <AppText variant="secondary" muted>
          {t(`moderation.cameras.${pins}`)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.control, overflow: 'hidden' },
});
