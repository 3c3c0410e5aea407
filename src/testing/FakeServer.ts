import { AxiosError, AxiosHeaders } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type {
  Method,
  PathFor,
  ResponseBody,
} from '../services/api/operationTypes';
import type { Schemas } from '../types';

export interface FakeRequest {
  method: Method;
  url: string;
  query: Record<string, unknown>;
  /** The parsed JSON body, or an empty object. */
  body: Record<string, unknown>;
  authorization: string | undefined;
}

class Failure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: unknown }
  ) {}
}

/** An error response, to be returned by a handler. */
export function createRefusal(
  status: number,
  body: Omit<Schemas['Error'], 'message'>
) {
  return new Failure(AxiosError.ERR_BAD_REQUEST, {
    status,
    data: { message: body.code, ...body },
  });
}

export const timeoutFailure = new Failure(AxiosError.ETIMEDOUT);
export const networkFailure = new Failure(AxiosError.ERR_NETWORK);

type Reply<Body> = Body | Failure;
type Handler<Body> = (
  request: FakeRequest
) => Reply<Body> | Promise<Reply<Body>>;

function matchesRoute(
  request: FakeRequest,
  method: Method,
  template: string
): boolean {
  return (
    request.method === method &&
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(request.url)
  );
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method as Method,
    url: config.url ?? '',
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
    authorization: config.headers.get('Authorization')?.toString(),
  };
}

/** An axios adapter that answers from handlers typed by the OpenAPI file. Any other route is a 404. */
export class FakeServer {
  private readonly requests: FakeRequest[] = [];
  private readonly routes: {
    method: Method;
    template: string;
    reply: unknown;
  }[] = [];

  /** A later call for the same route replaces the earlier one. */
  on<M extends Method, Path extends PathFor<M>>(
    method: M,
    template: Path,
    reply: Reply<ResponseBody<M, Path>> | Handler<ResponseBody<M, Path>>
  ): this {
    this.routes.unshift({ method, template, reply });
    return this;
  }

  getRequests<M extends Method>(
    method: M,
    template: PathFor<M>
  ): FakeRequest[] {
    return this.requests.filter((request) =>
      matchesRoute(request, method, template)
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = toFakeRequest(config);
    this.requests.push(request);
    const route = this.routes.find(({ method, template }) =>
      matchesRoute(request, method, template)
    );
    const reply = route
      ? route.reply
      : createRefusal(404, { code: 'not_found' });
    const data: unknown =
      typeof reply === 'function' ? await reply(request) : reply;
    const response = {
      status: 200,
      statusText: '',
      headers: new AxiosHeaders(),
      config,
      data,
    };

    if (data instanceof Failure) {
      throw new AxiosError(
        data.axiosCode,
        data.axiosCode,
        config,
        undefined,
        data.response && { ...response, ...data.response }
      );
    }
    return response;
  };
}
