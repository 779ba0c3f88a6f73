import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function PhoneFrame({ title, subtitle, children }: Props): ReactElement {
  return (
    <section className="phone" aria-label={title}>
      <h2>
        {title} <span>{subtitle}</span>
      </h2>
      <div className="phone-screen">{children}</div>
    </section>
  );
}
