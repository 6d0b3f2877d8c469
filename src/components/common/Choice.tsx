import { AppText } from './AppText';
import { Chip, ChipRow } from './Chip';
import type { IconName } from './Icon';
import { Column, layout } from './Layout';

interface Props<Value> {
  label: string;
  hint?: string;
  options: readonly Value[];
  value: Value | null;
  labelOf: (option: Value) => string;
  iconOf?: (option: Value) => IconName;
  onChange: (option: Value) => void;
}

/** One of a few options, side by side. */
export function Choice<Value extends string | number>({
  label,
  hint,
  options,
  value,
  labelOf,
  iconOf,
  onChange,
}: Props<Value>) {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            icon={iconOf?.(option)}
            selected={option === value}
            onPress={() => onChange(option)}
            style={layout.grow}
          />
        ))}
      </ChipRow>
      {hint ? (
        <AppText variant="secondary" muted>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
