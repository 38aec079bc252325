import { File, Paths } from 'expo-file-system';

import { nativeFiles, runDiskWrite } from './nativeFiles';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));

test('a file that is not valid UTF-8 is read with replacement characters', async () => {
  File.mockReturnValue({
    text: () => Promise.reject(new Error('The text encoding cannot be determined.')),
    bytes: async () => new Uint8Array([0x7b, 0xff]),
  });

  expect(await nativeFiles.readText('motion.json')).toBe('{\uFFFD');
});

test.each([
  [1_000_000, 'StorageFullError'],
  [1_000_000_000, 'Error'],
])('a failed write with %d bytes free rejects with %s', async (freeBytes, expectedName) => {
  Paths.availableDiskSpace = freeBytes;

  const write = runDiskWrite(() => Promise.reject(new Error('Write failed.')));

  await expect(write).rejects.toMatchObject({ name: expectedName });
});
