import { Children } from 'react';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** Shown when there are no children: says what makes one appear. */
  emptyText?: string;
  children: ReactNode;
}

export function Section({ title, emptyText, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {Children.count(children) > 0 ? (
        <ul className="card">{children}</ul>
      ) : (
        <p className="empty">{emptyText}</p>
      )}
    </section>
  );
}
