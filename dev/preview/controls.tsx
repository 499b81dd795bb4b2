import type { ReactNode } from "react";

export function Group({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}) {
  return (
    <div className="group" role="group" aria-label={name}>
      <span>{name}</span>
      <div className="chips">{children}</div>
    </div>
  );
}

interface SwitchProps<T> {
  name: string;
  /** Each label's value. */
  options: Record<string, T>;
  value: T;
  onChange: (value: T) => void;
}

export function Switch<const T>({
  name,
  options,
  value,
  onChange,
}: SwitchProps<T>) {
  return (
    <Group name={name}>
      {Object.entries(options).map(([label, option]) => (
        <button
          key={label}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {label}
        </button>
      ))}
    </Group>
  );
}
