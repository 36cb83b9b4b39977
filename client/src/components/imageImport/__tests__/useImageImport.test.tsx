import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { encodeGif } from '../../../../test/imageFiles';
import { encodeSolidPng } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { FeedbackProvider } from '../../shared';
import { useImageImport } from '..';

const PHOTO = { name: 'photo.png', bytes: encodeSolidPng({ width: 1000 }) };

/** Starts importing a new resource from Photos. `picker` holds fields of the fake picker. */
async function startImport(picker, type = 'sprites') {
  const context = await openTestProject();
  jest.useFakeTimers();
  Object.assign(context.platform.imagePicker, picker);
  let importer;
  function Importer() {
    importer = useImageImport();
    return <FeedbackProvider>{importer.importerElement}</FeedbackProvider>;
  }
  await renderScreen(<Importer />, context);
  await act(async () => void importer.importImages({ type, id: 'new' }, { kind: 'photos' }));
  return context;
}

afterEach(() => jest.useRealTimers());

describe('useImageImport', () => {
  it.each([
    ['Open settings', 1],
    ['Not now', 0],
  ])('after refused access and "%s", opens the settings %i times', async (name, callCount) => {
    const { platform } = await startImport({ isPermissionDenied: true });
    const button = await screen.findByRole('button', { name });

    await act(async () => fireEvent.press(button));

    expect(platform.openSystemSettings).toHaveBeenCalledTimes(callCount);
  });

  it('creates a background from a picked file', async () => {
    const nextFiles = [{ name: 'sky.png', bytes: encodeSolidPng() }];

    const { getProject } = await startImport({ nextFiles }, 'backgrounds');

    await waitFor(() => expect(getProject().backgrounds).toMatchObject([{ name: 'sky' }]));
  });

  it('reports that a background takes one frame of an animation', async () => {
    const nextFiles = [{ name: 'sky.gif', bytes: encodeGif(Array(2).fill([0, 0, 255])) }];

    await startImport({ nextFiles }, 'backgrounds');

    expect(await screen.findByText('Only the animation’s first frame was used.')).toBeOnTheScreen();
  });

  it('removes the picked file when its screen closes during a question', async () => {
    const { fileSystem } = (await startImport({ nextFiles: [PHOTO] })).platform;
    await screen.findByRole('button', { name: 'Keep original' });

    await screen.unmountAsync();

    await waitFor(() => expect(fileSystem.listFilePaths()).toEqual([]));
  });
});
