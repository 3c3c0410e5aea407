import type { ReactNode } from 'react';

const STATUS_BADGES = {
  pending: { label: 'Waiting', tone: 'warning' },
  success: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  pending_review: { label: 'In review', tone: 'warning' },
  requested: { label: 'Requested', tone: 'warning' },
  processing: { label: 'Processing', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  reversed: { label: 'Reversed', tone: 'neutral' },
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

interface RowProps {
  title: string;
  caption: string;
  status?: keyof typeof STATUS_BADGES;
  /** Controls beside the title; they wrap below it when the row is narrow. */
  actions?: ReactNode;
  error?: Error | null;
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { title, caption, status, actions, error, children } = props;
  const badge = status && STATUS_BADGES[status];

  return (
    <li className="row">
      <div className="row-summary">
        <div className="row-text">
          <p className="row-title">
            {title}
            {badge && (
              <span className={`badge ${badge.tone}`}>{badge.label}</span>
            )}
          </p>
          <p className="caption">{caption}</p>
        </div>
        {actions && <div className="actions">{actions}</div>}
      </div>
      {children}
      {error && (
        <p className="error" role="alert">
          {error.message}
        </p>
      )}
    </li>
  );
}
