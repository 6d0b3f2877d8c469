import type { ComponentProps, PropsWithChildren } from 'react';

export const Glyph = ({ name }: { name: string }) => (
  <i className="glyph" data-name={name} aria-hidden />
);

export const Group = ({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: string; title: string }>) => (
  <section className="group" aria-label={title}>
    <h2>
      <Glyph name={icon} />
      {title}
    </h2>
    {children}
  </section>
);

export const Push = ({
  icon,
  children,
  ...rest
}: ComponentProps<'button'> & { icon: string }) => (
  <button {...rest}>
    <Glyph name={icon} />
    {children}
  </button>
);

interface Setting<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export const Flip = ({ label, value, onChange }: Setting<boolean>) => (
  <label className="setting">
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={value}
      onChange={({ target }) => onChange(target.checked)}
    />
  </label>
);

export function Menu<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Setting<Value> & { options: Record<Value, string> }) {
  return (
    <label className="setting">
      {label}
      <select
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}
