import createClient from 'openapi-fetch';
import type { Client } from 'openapi-fetch';
import type { components, paths } from '../../src/types/api.gen';

export type Schemas = components['schemas'];

export type ApiClient = Client<paths>;

/** Calls resolve to `{ data, error, response }` whatever the status. */
export function createApiClient(
  apiUrl: string,
  sessionToken?: string
): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: { authorization: sessionToken && `Bearer ${sessionToken}` },
  });
}

/** Returns the body of a 2xx answer, and throws the server's error otherwise. */
export async function requireData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${JSON.stringify(error)}`
    );
  }
  return data as Data;
}
