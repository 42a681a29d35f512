import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharingAdapter } from './deviceSharing';

const mockFileContents = new Map<string, string>();
const mockDirectoryUris = new Set<string>();

// As in expo-file-system: create refuses an existing directory, and delete refuses a missing one.
function mockCreateDirectory(parent: { uri: string }, name: string) {
  const uri = `${parent.uri}${name}/`;
  return {
    uri,
    get exists() {
      return mockDirectoryUris.has(uri);
    },
    create({ idempotent = false } = {}) {
      if (mockDirectoryUris.has(uri) && !idempotent) throw new Error(`${uri} already exists`);
      mockDirectoryUris.add(uri);
    },
    delete() {
      if (!mockDirectoryUris.delete(uri)) throw new Error(`${uri} does not exist`);
      for (const fileUri of mockFileContents.keys()) if (fileUri.startsWith(uri)) mockFileContents.delete(fileUri);
    },
  };
}

// As in expo-file-system: the URI is percent-encoded, and write replaces or creates the file but no directory.
function mockCreateFile(parent: { uri: string }, path: string) {
  const uri = parent.uri + encodeURI(path);
  return {
    uri,
    write(content: string) {
      if (!mockDirectoryUris.has(uri.replace(/[^/]+$/, ''))) throw new Error(`${uri} has no parent directory`);
      mockFileContents.set(uri, content);
    },
  };
}

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: jest.fn(mockCreateDirectory),
  File: jest.fn(mockCreateFile),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'results.csv', mimeType: 'text/csv', content: '\uFEFFBib,Name\r\n1,Zoë\r\n' };

let sharedFiles: { uri: string; mimeType?: string; content?: string }[];

beforeEach(() => {
  mockFileContents.clear();
  mockDirectoryUris.clear();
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
    { uri: 'file:///cache/shared/results.csv', mimeType: 'text/csv', content: '\uFEFFBib,Name\r\n1,Zoë\r\n' },
  ]);
});

test('replaces a slash in the file name', async () => {
  await createSharingAdapter().shareTextFile({ ...CSV_FILE, fileName: '5K/10K results.csv' });

  expect(sharedFiles[0]?.uri).toBe('file:///cache/shared/5K-10K%20results.csv');
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed now.'));

  await expect(createSharingAdapter().shareTextFile(CSV_FILE)).rejects.toThrow('Another share request');
});

test('replaces the content of a file that was shared before', async () => {
  const adapter = createSharingAdapter();
  await adapter.shareTextFile(CSV_FILE);

  await adapter.shareTextFile({ ...CSV_FILE, content: 'Bib' });

  expect(sharedFiles[1]?.content).toBe('Bib');
});

test('deletes shared text files and no other cached file', async () => {
  mockFileContents.set('file:///cache/course.gpx', 'GPX');
  const adapter = createSharingAdapter();
  await adapter.shareTextFile(CSV_FILE);

  adapter.deleteSharedFiles();

  expect([...mockFileContents.keys()]).toEqual(['file:///cache/course.gpx']);
});

test('deletes the text files of the previous launch', async () => {
  await createSharingAdapter().shareTextFile(CSV_FILE);

  createSharingAdapter();

  expect(mockFileContents.size).toBe(0);
});
