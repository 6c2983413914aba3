import type { PlatformOSType } from 'react-native';

import { createFiles, type FileLibraries } from './files';

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const PICKED_DOCUMENT = { uri: 'content://1', name: 'a.csv', type: 'text/csv' };
const EXPORT = { name: 'jobs 2027.csv', mimeType: 'text/csv', text: 'a,b' };
const UPLOAD = {
  url: 'https://api.example.com/clients/import',
  headers: { Authorization: 'Bearer token' },
  file: {
    uri: 'file:///cache/Mis%20clientes%20%C3%B1.csv',
    name: 'Mis "clientes".csv',
    mimeType: 'text/csv',
  },
  fields: { dryRun: 'true' },
};

const setUpFiles = (platform: PlatformOSType = 'android') => {
  const post = jest.fn().mockReturnValue({
    async uploadProgress(report: (sent: number, total: number) => void) {
      report(0, -1);
      report(50, 200);
      return { info: () => ({ status: 422 }), text: () => '{}' };
    },
  });
  const libraries = {
    imagePicker: { launchImageLibrary: jest.fn() },
    documentPicker: {
      errorCodes: { OPERATION_CANCELED: CANCELLATION.code },
      isErrorWithCode: (error: object) => 'code' in error,
      pick: jest.fn().mockResolvedValue([PICKED_DOCUMENT]),
      keepLocalCopy: jest.fn(),
      saveDocuments: jest.fn().mockResolvedValue([{ error: null }]),
    },
    blobUtil: {
      config: () => ({ fetch: post }),
      wrap: (path: string) => `wrapped:${path}`,
      fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() },
    },
    share: { share: jest.fn() },
    platform,
  };
  const files = createFiles(libraries as unknown as FileLibraries);
  return { files, post, ...libraries };
};

test('a picked image is returned with its name and type', async () => {
  const { files, imagePicker } = setUpFiles();
  imagePicker.launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png' }],
  });

  expect(await files.pickImage()).toEqual({
    uri: 'file:///a.png',
    name: 'a.png',
    mimeType: 'image/png',
  });
});

test('canceling the image picker gives null', async () => {
  const { files, imagePicker } = setUpFiles();
  imagePicker.launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await files.pickImage()).toBeNull();
});

test('an image picker failure rejects', async () => {
  const { files, imagePicker } = setUpFiles();
  imagePicker.launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(files.pickImage()).rejects.toThrow('permission');
});

test('a picked document is returned as a local copy', async () => {
  const { files, documentPicker } = setUpFiles();
  documentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a.csv' },
  ]);

  expect((await files.pickDocument())?.uri).toBe('file:///cache/a.csv');
});

test('a document that cannot be copied rejects', async () => {
  const { files, documentPicker } = setUpFiles();
  documentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'disk full' },
  ]);

  await expect(files.pickDocument()).rejects.toThrow('disk full');
});

test('canceling the document picker gives null', async () => {
  const { files, documentPicker } = setUpFiles();
  documentPicker.pick.mockRejectedValue(CANCELLATION);

  expect(await files.pickDocument()).toBeNull();
});

test('an upload sends the fields, and the file by its decoded path', async () => {
  const { files, post } = setUpFiles();

  await files.upload(UPLOAD);

  expect(post.mock.lastCall[3]).toEqual([
    { name: 'dryRun', data: 'true' },
    {
      name: 'file',
      filename: 'Mis _clientes_.csv',
      type: 'text/csv',
      data: 'wrapped:/cache/Mis clientes ñ.csv',
    },
  ]);
});

test('a refused upload resolves with the response', async () => {
  const { files } = setUpFiles();

  expect(await files.upload(UPLOAD)).toEqual({ status: 422, body: '{}' });
});

test('upload progress is a fraction of a known total', async () => {
  const onProgress = jest.fn();

  await setUpFiles().files.upload({ ...UPLOAD, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('on iOS, an export opens the share sheet with the file', async () => {
  const { files, share } = setUpFiles('ios');

  await files.exportFile(EXPORT);

  expect(share.share).toHaveBeenCalledWith({
    url: 'file:///cache/jobs%202027.csv',
  });
});

test('on Android, a canceled export is not an error', async () => {
  const { files, documentPicker } = setUpFiles();
  documentPicker.saveDocuments.mockRejectedValue(CANCELLATION);

  await expect(files.exportFile(EXPORT)).resolves.toBeUndefined();
});

test('on Android, an export that cannot be saved rejects', async () => {
  const { files, documentPicker } = setUpFiles();
  documentPicker.saveDocuments.mockResolvedValue([{ error: 'disk full' }]);

  await expect(files.exportFile(EXPORT)).rejects.toThrow('disk full');
});
