import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement, ReactNode } from 'react';

export function Glyph({
  name,
  className = '',
}: {
  name: keyof typeof glyphMap;
  className?: string;
}): ReactElement {
  return (
    <span className={`glyph ${className}`} aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}

interface SectionProps {
  title: string;
  errorMessage?: string | null;
  children: ReactNode;
}

export function Section({ title, errorMessage, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {errorMessage && (
        <p className="error" role="alert">
          {errorMessage}
        </p>
      )}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  isDisabled?: boolean;
  formatValue?(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  const { label, values, value, isDisabled, formatValue = String, onChange } = props;
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="choice">
        {values.map(option => (
          <button
            key={option}
            aria-pressed={option === value}
            disabled={isDisabled}
            onClick={() => onChange(option)}
          >
            {formatValue(option)}
          </button>
        ))}
      </div>
    </div>
  );
}
