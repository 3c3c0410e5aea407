import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { share } from './share';

const mockFetch = jest.fn();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  fs: {
    dirs: { CacheDir: '/cache' },
    writeFile: jest.fn(),
    unlink: jest.fn(async () => {}),
  },
}));

const statement = {
  file: { url: 'https://api.bohni.test/statement', headers: {} },
  fileName: 'statement.csv',
  mimeType: 'text/csv',
};

beforeEach(() => jest.clearAllMocks());

test('shares an image as a PNG file with its message', async () => {
  await share.shareImage({
    dataUri: 'data:image/png;base64,AAAA',
    fileName: 'receipt',
    message: 'Paid',
  });

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/shared/receipt.png',
    'AAAA',
    'base64'
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/receipt.png',
    type: 'image/png',
    message: 'Paid',
    failOnCancel: false,
  });
});

test("rejects with the server's error instead of sharing its body", async () => {
  mockFetch.mockResolvedValue({
    info: () => ({ status: 403 }),
    json: async () => ({ code: 'owner_only', message: 'owner only' }),
  });

  await expect(share.shareRemoteFile(statement)).rejects.toMatchObject({
    code: 'owner_only',
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test('removes the directory that holds the shared files', async () => {
  await share.removeFiles();

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
