import { useEffect, useState } from 'react';

const FEEDBACK_DURATION_MS = 1200;

interface CopyButtonProps {
  value: string;
  className?: string;
}

/** Shows `value` and copies it to the clipboard on a click. */
export function CopyButton({ value, className = '' }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(() => setIsCopied(false), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function handleClick() {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
  }

  return (
    <button
      type="button"
      className={`copy ${className}`}
      title="Copy"
      aria-label={`Copy ${value}`}
      data-copied={isCopied}
      onClick={handleClick}
    >
      {value}
    </button>
  );
}
