import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { getErrorMessage } from '../utils/errors';
import {
  closeHttpServer,
  formatLoopbackUrl,
  listenOnLoopback,
  sendJson,
} from '../utils/http';
import type { ControlActions } from './actions';

type Action = (...args: unknown[]) => unknown;

export interface ControlServer {
  url: string;
  stop: () => Promise<void>;
}

/**
 * Serves `POST /<action>` with a JSON array of arguments, so that the preview
 * panel and test workers can reach fakes that live in this process.
 */
export async function startControlServer(
  actions: ControlActions,
  allowedOrigins: string[]
): Promise<ControlServer> {
  const actionsByPath = new Map(
    Object.entries(actions).map(([name, action]) => [
      `/${name}`,
      action as Action,
    ])
  );

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    // Any page open in the developer's browser can send a request to loopback.
    const { origin } = request.headers;
    if (origin !== undefined) {
      if (!allowedOrigins.includes(origin)) {
        return sendJson(response, 403, { message: `Origin ${origin} refused` });
      }
      response.setHeader('access-control-allow-origin', origin);
    }

    const action = actionsByPath.get(request.url ?? '');
    if (request.method !== 'POST' || !action) {
      const message = `No action for ${request.method} ${request.url}`;
      return sendJson(response, 404, { message });
    }
    const args = (await json(request)) as unknown[];
    sendJson(response, 200, { result: await action(...args) });
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      sendJson(response, 500, { message: getErrorMessage(error) })
    );
  });
  const url = formatLoopbackUrl(await listenOnLoopback(server, 0));
  return { url, stop: () => closeHttpServer(server) };
}
