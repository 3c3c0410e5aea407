import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { ApiError, createResponseError } from '../../api/ApiError';
import type { DeviceServices, RemoteFile } from '../types';

// A receiving app reads its file after the sheet has closed, so files stay until the session ends.
const SHARE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/shared`;

async function shareFile(path: string, type: string, message?: string) {
  await Share.open({
    url: `file://${path}`,
    type,
    message,
    failOnCancel: false,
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
  async shareImage({ dataUri, fileName, message }) {
    const path = `${SHARE_DIRECTORY}/${fileName}.png`;
    const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
    await BlobUtil.fs.writeFile(path, base64, 'base64');
    await shareFile(path, 'image/png', message);
  },
  async shareRemoteFile({ file, fileName, mimeType }) {
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await downloadFile(file, path);
    await shareFile(path, mimeType);
  },
  // Android rejects when nothing has been shared, since the directory does not exist.
  removeFiles: () => BlobUtil.fs.unlink(SHARE_DIRECTORY).catch(() => undefined),
};
