import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR in a PNG, given as bytes or a data URI. */
export function decodeQrImage(image: Buffer | string): string | undefined {
  const bytes =
    typeof image === 'string'
      ? Buffer.from(image.replace(/^data:.*?,/, ''), 'base64')
      : image;
  const { data, width, height } = PNG.sync.read(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Waits until a QR is drawn on the page or in the element, and returns its text. */
export async function readQr(target: Page | Locator): Promise<string> {
  let content = '';
  await expect
    .poll(
      async () => {
        content = decodeQrImage(await target.screenshot()) ?? '';
        return content;
      },
      { message: 'a decodable QR is on screen' }
    )
    .not.toBe('');
  return content;
}

/** Returns the `tr` parameter of a dynamic request's UPI URI. */
export function getRequestId(upiUri: string): string {
  const requestId = new URL(upiUri).searchParams.get('tr');
  if (!requestId) {
    throw new Error(`${upiUri} has no tr parameter`);
  }
  return requestId;
}
