import { getDocumentAsync } from 'expo-document-picker';

import { createFilePickerAdapter } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1f3a.gpx', name: 'park.gpx', lastModified: 0 };

test('offers files of every type and copies the choice to the cache', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  await createFilePickerAdapter().pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('gives the form part a type when the provider reports none', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: 2048 }] });

  expect(await createFilePickerAdapter().pickFile()).toEqual({
    name: 'park.gpx',
    sizeBytes: 2048,
    formPart: { uri: 'file:///cache/1f3a.gpx', name: 'park.gpx', type: 'application/octet-stream' },
  });
});

test('reports an unknown size as null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await createFilePickerAdapter().pickFile()).toMatchObject({ sizeBytes: null });
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePickerAdapter().pickFile()).toBeNull();
});
