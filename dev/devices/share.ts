import { ApiError, createResponseError } from '../../src/services/api/ApiError';
import type { DeviceServices } from '../../src/services/device/types';
import { readDataUri } from '../../src/utils';
import type { DeviceLog, SharedItem } from './deviceLog';

/** A fake share sheet: it records each item and saves its file as a download. */
export function createShare(log: DeviceLog): DeviceServices['share'] {
  async function shareItem(item: SharedItem) {
    log.shares.push(item);
    Object.assign(document.createElement('a'), {
      href: item.dataUri,
      download: item.fileName,
    }).click();
  }

  return {
    shareImage: (image) =>
      shareItem({ ...image, fileName: `${image.fileName}.png` }),
    async shareRemoteFile({ file, fileName }) {
      const response = await fetch(file.url, { headers: file.headers }).catch(
        (error: unknown) => {
          throw new ApiError({ code: 'network', message: String(error) });
        }
      );
      if (!response.ok) {
        throw createResponseError(response.status, await response.json());
      }
      await shareItem({
        fileName,
        dataUri: await readDataUri(await response.blob()),
      });
    },
    // The browser owns its downloads.
    removeFiles: async () => {},
  };
}
