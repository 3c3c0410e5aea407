import { useIsOnline } from '../../hooks';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface FormStatusProps {
  /** A failure that belongs to no field. */
  error: string | undefined;
  offlineMessage: string;
}

/** Says, above a form's main button, why the form failed or cannot be sent. */
export function FormStatus({ error, offlineMessage }: FormStatusProps) {
  return useIsOnline() ? (
    <FieldError message={error} />
  ) : (
    <Text variant="label" color="warning" isCentered>
      {offlineMessage}
    </Text>
  );
}
