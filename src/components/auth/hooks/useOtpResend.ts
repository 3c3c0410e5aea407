import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSecondsUntil } from '../../../hooks';
import { hasErrorCode } from '../../../services';
import type { OtpDelivery } from '../../../types';
import { getServerNow } from '../../../utils';

function getResendTime(delivery: OtpDelivery | undefined): number {
  return delivery ? getServerNow() + delivery.resendInSeconds * 1000 : 0;
}

/** Tracks when the server allows the next code. Without `initialDelivery`, it requests the first one. */
export function useOtpResend(
  initialDelivery: OtpDelivery | undefined,
  onSend: () => Promise<OtpDelivery>
) {
  const [delivery, setDelivery] = useState(initialDelivery);
  const [resendTime, setResendTime] = useState(() =>
    getResendTime(initialDelivery)
  );
  const secondsLeft = useSecondsUntil(resendTime);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => onSend(),
    onSuccess: (sent) => {
      setDelivery(sent);
      setResendTime(getResendTime(sent));
    },
    onError: (refusal) => {
      if (
        hasErrorCode(refusal, 'otp_resend_too_soon', 'otp_resend_limit') &&
        refusal.lockedUntil
      ) {
        setResendTime(Date.parse(refusal.lockedUntil));
      }
    },
  });

  const needsFirstCode = initialDelivery === undefined;
  useEffect(() => {
    if (needsFirstCode) {
      mutate();
    }
  }, [needsFirstCode, mutate]);

  return {
    delivery,
    resendTime,
    secondsLeft,
    isSending: isPending,
    // The countdown already explains a refusal that names a time.
    error: hasErrorCode(error, 'otp_resend_too_soon', 'otp_resend_limit')
      ? null
      : error,
    send: mutate,
  };
}
