import axios, { isAxiosError } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { ErrorCode } from '../../types';
import { readDataUri, syncServerClock } from '../../utils';
import type { PickedImage, RemoteFile } from '../device/types';
import { ApiError, createResponseError } from './ApiError';
import type {
  Method,
  OptionsArgument,
  PathFor,
  ResponseBody,
} from './operationTypes';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 60_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  onSessionEnded: (reason: ErrorCode) => void;
  onUnreachable: () => void;
}

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function toRequestConfig(
  template: string,
  options: object = {}
): AxiosRequestConfig {
  const { path, query, body, signal }: UntypedOptions = options;
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(path?.[name] ?? '')
  );
  return { url, params: query, data: body, signal };
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError({ code: 'internal', message: String(error) });
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return new ApiError({
    code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network',
    message: error.message,
  });
}

function toAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** An axios client whose paths, parameters, bodies and responses are typed by the OpenAPI file. */
export function createApiClient({
  baseUrl,
  getToken,
  onSessionEnded,
  onUnreachable,
}: ApiClientOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function shouldEndSession(error: ApiError, requestToken: string): boolean {
    // The socket can close first, with no reason; a more precise code then replaces that.
    const hasBetterReason =
      getToken() === null && error.code !== 'unauthenticated';
    // A late 401 for an earlier session must not end the current one.
    return (
      error.status === 401 && (requestToken === getToken() || hasBetterReason)
    );
  }

  async function send<Body>(
    config: AxiosRequestConfig,
    token = getToken()
  ): Promise<Body> {
    let response: AxiosResponse<Body>;
    try {
      response = await http.request({
        ...config,
        headers: { ...toAuthorizationHeaders(token), ...config.headers },
      });
    } catch (cause) {
      const error = toApiError(cause);
      if (token !== null && shouldEndSession(error, token)) {
        onSessionEnded(error.code as ErrorCode);
      }
      if (error.isTransient && !config.signal?.aborted) {
        onUnreachable();
      }
      throw error;
    }
    if (typeof response.headers.date === 'string') {
      syncServerClock(response.headers.date);
    }
    return response.data;
  }

  function bindMethod<M extends Method>(method: M) {
    return <Path extends PathFor<M>>(
      path: Path,
      ...[options]: OptionsArgument<M, Path>
    ) =>
      send<ResponseBody<M, Path>>({
        method,
        ...toRequestConfig(path, options),
      });
  }

  function uploadAttachment(image: PickedImage) {
    const form = new FormData();
    image.appendTo(form, 'file');
    return send<ResponseBody<'post', '/attachments'>>({
      method: 'post',
      url: '/attachments',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: TRANSFER_TIMEOUT_MS,
    });
  }

  /** Resolves with a data URI, which keeps a private image out of the phone's image cache. */
  async function downloadAttachment(id: string, signal?: AbortSignal) {
    const blob = await send<Blob>({
      ...toRequestConfig('/attachments/{id}', { path: { id }, signal }),
      responseType: 'blob',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return readDataUri(blob);
  }

  /** Ends the session of `token`. A 401 leaves the current session alone. */
  function revokeSession(token: string) {
    const headers = toAuthorizationHeaders(token);
    return send<void>({ method: 'post', url: '/auth/logout', headers }, null);
  }

  /** Describes a GET for share.shareRemoteFile, which streams it to a file. */
  function getRemoteFile<Path extends PathFor<'get'>>(
    path: Path,
    ...[options]: OptionsArgument<'get', Path>
  ): RemoteFile {
    return {
      url: http.getUri(toRequestConfig(path, options)),
      headers: toAuthorizationHeaders(getToken()),
    };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    uploadAttachment,
    downloadAttachment,
    revokeSession,
    getRemoteFile,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
