import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement, ReactNode } from 'react';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }): ReactElement {
  return <i className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} />;
}

export function ErrorMessage({ message }: { message: string | null }): ReactElement | null {
  return message ? (
    <p className="error-message" role="alert">
      {message}
    </p>
  ) : null;
}

interface CallButtonProps {
  icon: IconName;
  label: string;
  variant?: 'accept' | 'end';
  isPressed?: boolean;
  onPress: () => void;
}

export function CallButton({ icon, label, variant, isPressed, onPress }: CallButtonProps): ReactElement {
  return (
    <button className="call-button" data-variant={variant} aria-pressed={isPressed} onClick={onPress}>
      <Icon name={icon} />
      {label}
    </button>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function EmptyState({ icon, title, children }: EmptyStateProps): ReactElement {
  return (
    <div className="empty-state">
      <span className="tile">
        <Icon name={icon} />
      </span>
      <h3>{title}</h3>
      <p>{children}</p>
    </div>
  );
}

export function ContactHeader({ name, address }: { name: string; address: string }): ReactElement {
  return (
    <header className="contact-header">
      <span className="tile">
        <Icon name="car" />
      </span>
      <div>
        <h3>{name}</h3>
        <p>{address}</p>
      </div>
    </header>
  );
}

export function Suggestions({
  labels,
  onSelect,
}: {
  labels: string[];
  onSelect: (label: string) => void;
}): ReactElement {
  return (
    <div className="suggestions">
      {labels.map((label) => (
        <button key={label} type="button" onClick={() => onSelect(label)}>
          {label}
        </button>
      ))}
    </div>
  );
}
