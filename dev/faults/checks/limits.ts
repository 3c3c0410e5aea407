import assert from 'node:assert/strict';
import { request } from 'node:http';
import type { OutgoingHttpHeaders } from 'node:http';
import { Readable } from 'node:stream';
import type { Merchant } from '../../api/Merchant';
import { CONFIRMATIONS_PATH } from '../../provider/FakeProvider';
import { waitUntil } from '../../utils/waitUntil';
import { LiveSocket } from '../client/LiveSocket';
import { readMetric } from '../cluster/Cluster';
import type { Instance } from '../cluster/Cluster';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP_BYTES = 256 * MEGABYTE;
const CONCURRENT_REQUEST_COUNT = 16;
const REFUSAL_TIMEOUT_MS = 10_000;
const MESSAGE_TOO_BIG = 1009;
const PADDING = Buffer.alloc(64 * 1024, 'a');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

interface EndlessRequest {
  path: string;
  headers: OutgoingHttpHeaders;
  /** The start of the body, which padding follows without end. */
  prefix: Buffer | string;
  expectedStatus: number;
}

const JSON_BODY = {
  headers: { 'content-type': 'application/json' },
  prefix: '{"note":"',
  expectedStatus: 413,
};

const ENDLESS_REQUESTS: EndlessRequest[] = [
  { ...JSON_BODY, path: '/auth/login' },
  { ...JSON_BODY, path: '/collections' },
  { ...JSON_BODY, path: CONFIRMATIONS_PATH },
  {
    ...JSON_BODY,
    path: '/collections',
    headers: { 'x-padding': PADDING.toString() },
    expectedStatus: 431,
  },
  {
    path: '/attachments',
    headers: { 'content-type': 'multipart/form-data; boundary=part' },
    prefix: Buffer.concat([
      Buffer.from(
        '--part\r\nContent-Disposition: form-data; name="file"; filename="bill.png"\r\n\r\n'
      ),
      PNG_SIGNATURE,
    ]),
    expectedStatus: 422,
  },
];

/** Sends input without end against each size limit. Run it before any load. */
export async function checkSizeLimits(
  instance: Instance,
  merchant: Merchant
): Promise<void> {
  for (const endless of ENDLESS_REQUESTS) {
    const statuses = await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
        sendEndlessRequest(instance, merchant, endless)
      )
    );
    assert.deepEqual(
      new Set(statuses),
      new Set([endless.expectedStatus]),
      `POST ${endless.path} answered ${statuses.join(', ')}`
    );
  }

  const socket = await LiveSocket.open(instance, merchant);
  socket.connection.send(PADDING.subarray(0, 8192), { fin: false });
  await waitUntil(
    'an unfinished, oversized message closes its socket',
    () => socket.isClosed
  );
  assert.equal(socket.closeCode, MESSAGE_TOO_BIG);
  await checkMemoryCap(instance);
}

/** The Go runtime's total from the operating system is a high-water mark. */
export async function checkMemoryCap(instance: Instance): Promise<void> {
  const peakBytes = await readMetric(instance, 'go_memstats_sys_bytes');
  assert(
    peakBytes < MEMORY_CAP_BYTES,
    `${instance.apiUrl} has used ${Math.round(peakBytes / MEGABYTE)} MB, over the cap of ${MEMORY_CAP_BYTES / MEGABYTE} MB`
  );
}

function sendEndlessRequest(
  { apiUrl }: Instance,
  { sessionToken }: Merchant,
  { path, headers, prefix }: EndlessRequest
): Promise<number | undefined> {
  return new Promise((resolve, reject) => {
    const outgoing = request(apiUrl + path, {
      method: 'POST',
      headers: { ...headers, authorization: `Bearer ${sessionToken}` },
      signal: AbortSignal.timeout(REFUSAL_TIMEOUT_MS),
    });
    outgoing.on('error', (cause) =>
      reject(new Error(`POST ${path} was not refused: ${cause.message}`))
    );
    outgoing.once('response', ({ statusCode }) => {
      resolve(statusCode);
      outgoing.destroy();
    });
    Readable.from(generateEndlessBody(prefix)).pipe(outgoing);
  });
}

function* generateEndlessBody(prefix: Buffer | string) {
  yield prefix;
  while (true) {
    yield PADDING;
  }
}
