import type { Accent } from '../../theme/palettes';
import { Banner } from './Banner';
import { Button } from './Button';

interface Props {
  label: string;
  accent?: Accent;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
  onPress: () => void;
}

/** A form's main button, under the reason why its last try failed. */
export const SubmitButton = ({ error, onPress, ...button }: Props) => (
  <>
    {error ? <Banner accent="danger" text={error} /> : null}
    <Button {...button} onPress={() => onPress()} />
  </>
);
