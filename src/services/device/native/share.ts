import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import { ApiError, createResponseError } from '../../api/ApiError';
import type { DeviceServices, RemoteFile } from '../types';

async function openSheet(options: ShareOptions) {
  await Share.open({
    ...options,
    failOnCancel: false,
    useInternalStorage: true,
  });
}

async function downloadFile({ url, headers }: RemoteFile, path: string) {
  const response = await BlobUtil.config({ path, overwrite: true })
    .fetch('GET', url, headers)
    .catch((error: unknown) => {
      throw new ApiError({ code: 'network', message: String(error) });
    });
  const { status } = response.info();
  if (status !== 200) {
    const body: unknown = await Promise.resolve(response.json()).catch(
      () => undefined
    );
    throw createResponseError(status, body);
  }
}

export const share: DeviceServices['share'] = {
  shareText: (message) => openSheet({ message }),
  shareImage: ({ dataUri, fileName, message }) =>
    openSheet({ url: dataUri, type: 'image/png', filename: fileName, message }),
  async shareRemoteFile({ file, fileName, mimeType }) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    await downloadFile(file, path);
    await openSheet({ url: `file://${path}`, type: mimeType });
  },
};
