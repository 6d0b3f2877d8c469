import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/common/Choice';
import type { Arrows } from '../../../components/maps/HeadingArrows';
import { headingText, windOf } from '../../../utils/headingText';

interface Props extends Arrows {
  onChoose: (heading: number | null) => void;
}

/** The map's arrows again, with their names and with "both ways". */
export function HeadingChoice({ headings, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const all = t(`camera.heading.${headings.length > 2 ? 'all' : 'both'}`);
  return headings.length > 0 ? (
    <Choice<number | 'all'>
      label={t('camera.heading.label')}
      hint={t('camera.heading.hint', { all })}
      options={['all', ...headings]}
      value={chosen ?? 'all'}
      labelOf={option => (option === 'all' ? all : headingText(option))}
      iconOf={option => (option === 'all' ? 'swap-vert' : windOf(option))}
      onChange={option => onChoose(option === 'all' ? null : option)}
    />
  ) : null;
}
