import { renderHook } from '@testing-library/react-native';

import { usePictureView } from '../usePictureView';

const FRAME_DURATION_MS = 16;
const PICTURE = {};

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.SkiaViewApi = { setJsiProperty: jest.fn(), requestRedraw: jest.fn() };
});

afterEach(() => jest.useRealTimers());

describe('usePictureView', () => {
  it('redraws the last picture, which may have arrived during a draw', () => {
    const { nativeID, presentPicture } = renderHook(usePictureView).result.current;

    presentPicture(PICTURE);
    jest.runAllTimers();

    expect(globalThis.SkiaViewApi.requestRedraw).toHaveBeenCalledWith(Number(nativeID));
  });

  it('requests no redraw while pictures keep arriving', () => {
    const { presentPicture } = renderHook(usePictureView).result.current;

    for (let frameCount = 0; frameCount < 60; frameCount++) {
      presentPicture(PICTURE);
      jest.advanceTimersByTime(FRAME_DURATION_MS);
    }

    expect(globalThis.SkiaViewApi.requestRedraw).not.toHaveBeenCalled();
  });

  it('requests no redraw after unmounting', () => {
    const { result, unmount } = renderHook(usePictureView);
    result.current.presentPicture(PICTURE);

    unmount();
    jest.runAllTimers();

    expect(globalThis.SkiaViewApi.requestRedraw).not.toHaveBeenCalled();
  });
});
