import { useTranslation } from 'react-i18next';
import {
  APPEARANCES,
  LANGUAGE_CHOICES,
} from '../../../domain/preferences/preferences';
import { AppText } from '../../components/common/AppText';
import { Choice } from '../../components/common/Choice';
import { layout, Row } from '../../components/common/Layout';
import { RowGroup } from '../../components/common/RowGroup';
import { usePreferences } from '../../hooks/usePreferences';

export function DisplayGroup() {
  const { t } = useTranslation();
  const [preferences, change] = usePreferences();
  return (
    <RowGroup icon="palette" title={t('preferences.display.title')}>
      <Choice
        label={t('preferences.display.language')}
        options={LANGUAGE_CHOICES}
        value={preferences.language}
        labelOf={language => t(`preferences.display.languages.${language}`)}
        onChange={language => change({ language })}
      />
      <Choice
        label={t('preferences.display.appearance')}
        options={APPEARANCES}
        value={preferences.appearance}
        labelOf={appearance =>
          t(`preferences.display.appearances.${appearance}`)
        }
        onChange={appearance => change({ appearance })}
      />
      <Row>
        <AppText variant="label" style={layout.fill}>
          {t('preferences.display.units')}
        </AppText>
        <AppText muted>{t('common.kmh')}</AppText>
      </Row>
    </RowGroup>
  );
}
