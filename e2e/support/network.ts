import type { Page } from '@playwright/test';
import { getRunInfo } from './runInfo';

/** Matches requests to the API whose path starts with `pathPrefix`. */
export function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.href.startsWith(getRunInfo().apiUrl + pathPrefix);
}

/** Lets the next POST to `path` reach the server, and then drops its response. */
export async function dropNextResponse(page: Page, path: string) {
  let isDropped = false;
  await page.route(matchApiPath(path), async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('timedout');
  });
}
