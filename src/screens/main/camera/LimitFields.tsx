import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CameraForm } from '../../../../domain/cameras/cameraForm';
import { FormField } from '../../../components/common/FormField';
import { Column, Row } from '../../../components/common/Layout';

const LIMITS = ['speedLimit', 'nightSpeedLimit'] as const;

export function LimitFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<CameraForm>();
  return (
    <Row gap="md" style={styles.fields}>
      {LIMITS.map(name => (
        <Column key={name} fill>
          <FormField
            control={control}
            name={name}
            label={t(`camera.${name}.label`)}
            hint={t(`camera.${name}.hint`)}
            invalidText={t('camera.limitRule')}
            inputMode="numeric"
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
