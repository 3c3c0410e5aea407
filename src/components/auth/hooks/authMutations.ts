import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useServices, useSession } from '../../../hooks';
import { hasErrorCode, queryKeys } from '../../../services';
import type { Me, Schemas } from '../../../types';
import {
  normalizeMobile,
  normalizeOtp,
  normalizeUsername,
  normalizeVpa,
} from '../../../utils';

type WithoutDevice<Request> = Omit<Request, 'deviceId' | 'deviceName'>;

export type Credentials = WithoutDevice<Schemas['LoginRequest']>;
export type Registration = WithoutDevice<Schemas['RegisterRequest']>;
export type Invitation = WithoutDevice<Schemas['AcceptInvitationRequest']>;

/** Returns a function that builds the fields which identify a user on this phone. */
function useBuildIdentity() {
  const { deviceInfo } = useServices();
  return async (username: string) => ({
    username: normalizeUsername(username),
    deviceId: await deviceInfo.getId(),
    deviceName: deviceInfo.getName(),
  });
}

/** A mutation whose answer signs the user in. */
function useSessionMutation<Variables>(
  requestSession: (variables: Variables) => Promise<Schemas['Session']>
) {
  const session = useSession();
  return useMutation({
    mutationFn: requestSession,
    onSuccess: ({ sessionToken }) => session.start(sessionToken),
  });
}

export function useStartSignIn() {
  const api = useApi();
  const buildIdentity = useBuildIdentity();
  return useMutation({
    mutationFn: async ({ username, password }: Credentials) =>
      api.post('/auth/login', {
        body: { ...(await buildIdentity(username)), password },
      }),
  });
}

export function useVerifySignInPin() {
  const api = useApi();
  return useSessionMutation((body: Schemas['VerifyPinRequest']) =>
    api.post('/auth/pin/verify', { body })
  );
}

export function useVerifySignInOtp() {
  const api = useApi();
  return useSessionMutation((body: Schemas['VerifyOtpRequest']) =>
    api.post('/auth/otp/verify', { body })
  );
}

export function useSendStepOtp(stepToken: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/auth/otp/resend', { body: { stepToken } }),
  });
}

export function useRegister() {
  const api = useApi();
  const buildIdentity = useBuildIdentity();
  return useSessionMutation(async (registration: Registration) =>
    api.post('/auth/register', {
      body: {
        ...(await buildIdentity(registration.username)),
        legalName: registration.legalName.trim(),
        displayName: registration.displayName.trim(),
        vpa: normalizeVpa(registration.vpa),
        mobile: normalizeMobile(registration.mobile),
        password: registration.password,
      },
    })
  );
}

export function useAcceptInvitation() {
  const api = useApi();
  const buildIdentity = useBuildIdentity();
  return useSessionMutation(async ({ username, otp, password }: Invitation) =>
    api.post('/auth/invitation/accept', {
      body: {
        ...(await buildIdentity(username)),
        otp: normalizeOtp(otp),
        password,
      },
    })
  );
}

export function useStartRecovery() {
  const api = useApi();
  const buildIdentity = useBuildIdentity();
  return useMutation({
    mutationFn: async (username: string) =>
      api.post('/auth/recovery/start', { body: await buildIdentity(username) }),
  });
}

export function useVerifyRecoveryOtp() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RecoveryOtpRequest']) =>
      api.post('/auth/recovery/otp', { body }),
  });
}

export function useCompleteRecovery() {
  const api = useApi();
  return useSessionMutation((body: Schemas['CompleteRecoveryRequest']) =>
    api.post('/auth/recovery/complete', { body })
  );
}

export function useSetFirstPin() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pin: string) => api.post('/me/pin', { body: { pin } }),
    onSettled: (_, error) => {
      // pin_already_set follows an earlier attempt whose response was lost.
      if (!error || hasErrorCode(error, 'pin_already_set')) {
        queryClient.setQueryData<Me>(
          queryKeys.me,
          (me) => me && { ...me, user: { ...me.user, pinSet: true } }
        );
      }
    },
  });
}
