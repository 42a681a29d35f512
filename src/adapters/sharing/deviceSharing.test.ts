import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharingAdapter } from './deviceSharing';

const mockFileContents = new Map<string, string>();

// As in expo-file-system: the URI is percent-encoded, and write replaces or creates the file but no directory.
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((directory: { uri: string }, path: string) => {
    const uri = directory.uri + encodeURI(path);
    return {
      uri,
      write(content: string) {
        if (path.includes('/')) throw new Error(`The parent directory of ${uri} does not exist`);
        mockFileContents.set(uri, content);
      },
    };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'results.csv', mimeType: 'text/csv', content: '\uFEFFBib,Name\r\n1,Zoë\r\n' };

let sharedFiles: { uri: string; mimeType?: string; content?: string }[];

beforeEach(() => {
  mockFileContents.clear();
  sharedFiles = [];
  // As in expo-sharing: only a readable local file can be shared.
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    if (!mockFileContents.has(uri)) throw new Error(`No readable file at ${uri}`);
    sharedFiles.push({ uri, mimeType: options?.mimeType, content: mockFileContents.get(uri) });
  });
});

test('shares text as `message`, because Android drops `url`', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createSharingAdapter().shareMessage('Follow it live: https://example.com/r/canal-5k');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Follow it live: https://example.com/r/canal-5k' });
});

test('shares an image as a PNG', async () => {
  mockFileContents.set('file:///cache/sticker.png', 'PNG');

  await createSharingAdapter().shareImage('file:///cache/sticker.png');

  expect(sharedFiles).toEqual([{ uri: 'file:///cache/sticker.png', mimeType: 'image/png', content: 'PNG' }]);
});

test('writes a text file with its byte order mark before sharing it', async () => {
  await createSharingAdapter().shareTextFile(CSV_FILE);

  expect(sharedFiles).toEqual([
    { uri: 'file:///cache/results.csv', mimeType: 'text/csv', content: '\uFEFFBib,Name\r\n1,Zoë\r\n' },
  ]);
});

test('replaces a slash in the file name', async () => {
  await createSharingAdapter().shareTextFile({ ...CSV_FILE, fileName: '5K/10K results.csv' });

  expect(sharedFiles[0]?.uri).toBe('file:///cache/5K-10K%20results.csv');
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed now.'));

  await expect(createSharingAdapter().shareTextFile(CSV_FILE)).rejects.toThrow('Another share request');
});
