export { expect } from '@playwright/test';
export { requireData } from '../../dev/api/client';
export { generateRegistration } from '../../dev/api/Merchant';
export type { Merchant } from '../../dev/api/Merchant';
export { generateDigits, generateRequestId } from '../../dev/utils/random';
export { App } from './App';
export { test } from './fixtures';
export { decodeQrImage, getRequestId, readQr } from './qr';
export type { Translator } from './translator';
