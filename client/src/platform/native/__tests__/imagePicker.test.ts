import { NativeModules, Platform } from 'react-native';

import { createImagePicker } from '../imagePicker';

jest.mock('react-native-image-picker', () => {
  jest.requireActual('react-native').NativeModules.ImagePicker = {};
  return jest.requireActual('react-native-image-picker');
});

const fileSystem = { moveFile: jest.fn() };

/** `getResponse` receives the options that reach the native module. */
function pickImages(getResponse, allowsMultiple = true) {
  NativeModules.ImagePicker.launchImageLibrary = (options, callback) =>
    callback(getResponse(options));
  return createImagePicker(fileSystem).pickImages({
    allowsMultiple,
    destinationDirectory: '/staging',
  });
}

afterEach(() => jest.restoreAllMocks());

it('moves a picked image into the destination directory', async () => {
  const result = await pickImages(() => ({ assets: [{ uri: 'file:///my%20tmp/A1.png' }] }));

  expect(fileSystem.moveFile).toHaveBeenLastCalledWith('/my tmp/A1.png', '/staging/A1.png');
  expect(result).toMatchObject({ status: 'picked', files: [{ path: '/staging/A1.png' }] });
});

it('keeps the original name on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const assets = [{ uri: 'file:///cache/temp_1.png', fileName: 'héros.png', type: 'image/png' }];

  const { files } = await pickImages(() => ({ assets }));

  expect(files[0].name).toBe('héros.png');
});

it('numbers the images on iOS, whose names are random', async () => {
  const assets = [
    { uri: 'file:///tmp/F9.png', fileName: 'F9.png', type: 'image/png' },
    { uri: 'file:///tmp/0C.jpg', fileName: '0C.jpg', type: 'image/jpg' },
  ];

  const { files } = await pickImages(() => ({ assets }));

  expect(files.map(({ name }) => name)).toEqual(['picture_1.png', 'picture_2.jpg']);
});

it('reports refused photo access, which iOS checks only with includeExtra', async () => {
  const result = await pickImages(({ includeExtra }) =>
    includeExtra ? { errorCode: 'permission' } : { assets: [] },
  );

  expect(result).toEqual({ status: 'permissionDenied' });
});

it('reports cancellation', async () => {
  expect(await pickImages(() => ({ didCancel: true }))).toEqual({ status: 'cancelled' });
});

it('rejects when the library resolves with another error', async () => {
  const response = { errorCode: 'others', errorMessage: 'Unsupported file type' };

  await expect(pickImages(() => response)).rejects.toThrow('Unsupported file type');
});

it.each([
  { allowsMultiple: true, selectionLimit: 0 },
  { allowsMultiple: false, selectionLimit: 1 },
])(
  'passes selectionLimit $selectionLimit when allowsMultiple is $allowsMultiple',
  async ({ allowsMultiple, selectionLimit }) => {
    const getResponse = jest.fn(() => ({ didCancel: true }));

    await pickImages(getResponse, allowsMultiple);

    expect(getResponse).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit }));
  },
);

it('passes no option that would re-encode the image', async () => {
  const getResponse = jest.fn(() => ({ didCancel: true }));

  await pickImages(getResponse);

  expect(getResponse).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, maxWidth: 0, maxHeight: 0 }),
  );
});
