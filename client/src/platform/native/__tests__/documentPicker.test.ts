import { NativeModules } from 'react-native';

import { createDocumentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {};
  return jest.requireActual('@react-native-documents/picker');
});

const nativePicker = NativeModules.RNDocumentPicker;
let fileSystem;

function pickDocument(kind = 'audio') {
  return createDocumentPicker(fileSystem).pickDocument({ kind, destinationDirectory: '/staging' });
}

beforeEach(() => {
  fileSystem = { moveFile: jest.fn(), removeEntry: jest.fn() };
  nativePicker.pick = jest.fn(async () => [{ uri: 'file:///inbox/1', name: 'Thème 1.mp3' }]);
  nativePicker.keepLocalCopy = jest.fn(async ({ files }) => [
    { status: 'success', localUri: `file:///my%20cache/1F/${files[0].fileName}` },
  ]);
});

it('moves the document to an ASCII name with the same extension', async () => {
  const file = await pickDocument();

  expect(file).toEqual({ path: '/staging/document.mp3', name: 'Thème 1.mp3' });
  expect(fileSystem.moveFile).toHaveBeenCalledWith('/my cache/1F/document.mp3', file.path);
});

it("removes the library's directory even when the move fails", async () => {
  fileSystem.moveFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(pickDocument()).rejects.toThrow('ENOSPC');
  expect(fileSystem.removeEntry).toHaveBeenCalledWith('/my cache/1F');
});

it.each([
  ['audio', 'public.audio'],
  ['package', 'public.item'],
])('filters %s files by type %s', async (kind, type) => {
  await pickDocument(kind);

  expect(nativePicker.pick).toHaveBeenCalledWith(expect.objectContaining({ type: [type] }));
});

it('resolves to undefined when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeUndefined();
});

it('rejects when the picker fails', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('rejects when the library resolves with a failed copy', async () => {
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

  await expect(pickDocument()).rejects.toThrow('No data');
});

it('returns an empty file for an empty document that the library cannot copy', async () => {
  fileSystem.writeFile = jest.fn();
  nativePicker.pick.mockResolvedValue([{ uri: 'file:///inbox/1', name: 'empty.wav', size: 0 }]);
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

  const file = await pickDocument();

  expect(fileSystem.writeFile).toHaveBeenCalledWith(file.path, new Uint8Array());
});
