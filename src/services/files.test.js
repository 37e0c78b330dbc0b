import { keepLocalCopy, pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn(), pick: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  downloadFile: jest.fn(),
  exists: async () => true,
  stat: jest.fn(),
  unlink: jest.fn(),
}));

function pickRideFile() {
  RNFS.DocumentDirectoryPath = '/old/Documents';
  pick.mockResolvedValue([{ uri: 'file:///inbox/ride', name: 'Ride #1.fit', size: 10 }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///old/Documents/copy-id/Ride%20%231.fit' },
  ]);
  return files.pickFile();
}

function downloadExport() {
  RNFS.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });
  return files.downloadFile({ url: 'https://api.leadout.test/me/export', fileName: 'export.zip' });
}

test('uploads a picked file after an app update moves the document directory', async () => {
  const file = await pickRideFile();
  RNFS.DocumentDirectoryPath = '/new/Documents';

  const { uri } = await files.getUploadPart(file);

  expect(uri).toBe('file:///new/Documents/copy-id/Ride%20%231.fit');
});

test('deletes a picked file with its directory', async () => {
  await files.deleteFile(await pickRideFile());

  expect(RNFS.unlink).toHaveBeenLastCalledWith('/old/Documents/copy-id');
});

test('deletes a downloaded file', async () => {
  const { file } = await downloadExport();

  await files.deleteFile(file);

  expect(RNFS.unlink).toHaveBeenLastCalledWith('/Caches/export.zip');
});
