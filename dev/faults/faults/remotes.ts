import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createApiClient, requireData } from '../../api/client';
import { Merchant } from '../../api/Merchant';
import { waitUntil } from '../../utils/waitUntil';
import { forwardResponse } from '../cluster/TcpProxy';
import type { Interceptor } from '../cluster/TcpProxy';
import { sustainFault } from './Fault';
import type { Fault } from './Fault';

const APP_TIMEOUT_MS = 15_000;
const MIN_PROVIDER_CALL_COUNT = 3;
const PROVIDER_CALL_TIMEOUT_MS = 60_000;

type ResponseHandler = NonNullable<Interceptor['onResponse']>;

function delayResponses(delayMs: number): ResponseHandler {
  return (chunk, connection) => {
    setTimeout(() => forwardResponse(chunk, connection), delayMs);
  };
}

function replaceResponses(response: string): ResponseHandler {
  return (_chunk, { client }) => {
    client.end(response);
  };
}

const dropResponses: ResponseHandler = () => {};

/**
 * Each request still reaches the provider. That is the dangerous case: the
 * payout is made, and the server sees a failure.
 */
function createProviderFault(handleResponse: ResponseHandler): Fault {
  return async ({ cluster, random }) => {
    const proxy = cluster.proxies.provider;
    let responseCount = 0;
    proxy.interceptor = {
      onResponse: (chunk, connection) => {
        responseCount += 1;
        handleResponse(chunk, connection);
      },
    };
    await waitUntil(
      'the server calls the faulty provider',
      () => responseCount >= MIN_PROVIDER_CALL_COUNT,
      PROVIDER_CALL_TIMEOUT_MS
    );
    await sustainFault(random);
    proxy.interceptor = {};
  };
}

/** Signs in on a new device, which needs an OTP, during the fault and after it. */
function createMailFault(
  handleResponse: ResponseHandler,
  expectedOutcomes: string[]
): Fault {
  return async ({ cluster, random }) => {
    // A new user, because each has only four OTPs an hour.
    const { username, password, mobile } = (await Merchant.register(cluster))
      .credentials;
    const api = createApiClient(random.drawItem(cluster.instances).apiUrl);
    const body = { username, password, deviceId: randomUUID() };
    const logIn = () =>
      api.POST('/auth/login', {
        body,
        signal: AbortSignal.timeout(APP_TIMEOUT_MS),
      });

    cluster.proxies.mail.interceptor = { onResponse: handleResponse };
    const { error } = await logIn();
    cluster.proxies.mail.interceptor = {};
    const outcome = error?.code ?? 'sent';
    assert(
      expectedOutcomes.includes(outcome),
      `The OTP's outcome is ${outcome}, expected ${expectedOutcomes.join(' or ')}`
    );

    const { stepToken } = await requireData(logIn());
    const otp = await cluster.inbox.readOtp(mobile);
    await requireData(
      api.POST('/auth/otp/verify', { body: { stepToken, otp } })
    );
  };
}

export const slowProvider = createProviderFault(delayResponses(3000));
export const failProvider = createProviderFault(
  replaceResponses(
    'HTTP/1.1 500 Internal Server Error\r\nContent-Length: 0\r\nConnection: close\r\n\r\n'
  )
);
export const silenceProvider = createProviderFault(dropResponses);

export const slowMail = createMailFault(delayResponses(500), [
  'sent',
  'otp_delivery_failed',
]);
export const failMail = createMailFault(
  replaceResponses('421 Service not available\r\n'),
  ['otp_delivery_failed']
);
export const silenceMail = createMailFault(dropResponses, [
  'otp_delivery_failed',
]);
