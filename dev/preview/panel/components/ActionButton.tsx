import type { useControlAction } from '../control';

interface ActionButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  /** Shared by a row's buttons, so that one action runs at a time. */
  mutation: ReturnType<typeof useControlAction>;
  onRun: () => Promise<unknown>;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, variant, mutation, onRun } = props;
  return (
    <button
      type="button"
      className={variant}
      disabled={mutation.isPending}
      onClick={() => mutation.mutate(onRun)}
    >
      {label}
    </button>
  );
}
