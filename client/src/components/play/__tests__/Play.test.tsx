import { readFileSync } from 'node:fs';
import { setImmediate as settleTasks } from 'node:timers/promises';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Skia } from '@shopify/react-native-skia';
import {
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSound,
  buildSprite,
} from '@spritefold/core/test';
import { listDrawCommands } from '@spritefold/engine/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { encodeSolidPng, encodeToneWav } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { trackSkiaObjects } from '../../../../test/trackSkiaObjects';
import { PlatformContext } from '../../../platform/PlatformContext';
import { FramePictures } from '../../../rendering';
import { PlayScreen } from '../../../screens/PlayScreen';
import { AppServicesContext } from '../../../services/AppServicesContext';

const FRAME_DURATION_MS = 1000 / 60;
const FONT_BYTES = readFileSync(
  require.resolve('../../../../generated/JetBrainsMonoNL-Regular.ttf'),
);
const MEDIA = {
  'media/picture.png': encodeSolidPng(),
  'media/theme.wav': encodeToneWav(),
  'media/beep.wav': encodeToneWav(),
};

/** Uses every kind of Skia object that the renderer creates. */
const DRAW_CODE = `
  d3d_set_fog(true, c_blue, 0, 2000);
  d3d_draw_cone(200, 100, 0, 400, 300, 90);
  draw_sprite_ext(picture, 0, 0, 0, 2, 2, 30, c_red, 0.5);
  draw_triangle(0, 0, 50, 0, 0, 50, false);
  draw_text(0, 0, random(100));
  sound_play(beep);`;

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function buildGame(events = [], extraRooms = []) {
  return buildProject({
    sprites: [buildSprite({ id: 'picture' })],
    sounds: [buildSound({ id: 'theme', kind: 'music', loop: true }), buildSound({ id: 'beep' })],
    objects: [buildObject({ events })],
    rooms: [
      buildRoom({ is3d: true, musicId: 'theme', instances: [buildInstance()] }),
      ...extraRooms,
    ],
  });
}

/** Renders a navigator that has the Play screen, with `project` open on a fake phone. */
async function renderApp(project, media = MEDIA) {
  const { platform, services } = await openTestProject(project, media);
  platform.bundledAssets.copyAsset = (_, path) => platform.fileSystem.writeFile(path, FONT_BYTES);
  const navigation = createNavigationContainerRef();
  const onRender = jest.fn();
  render(
    <PlatformContext value={platform}>
      <AppServicesContext value={services}>
        <Profiler id="app" onRender={onRender}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ProjectHub" component={EmptyScreen} />
              <Stack.Screen name="CodeEditor" component={EmptyScreen} />
              <Stack.Screen name="Play" component={PlayScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </Profiler>
      </AppServicesContext>
    </PlatformContext>,
  );

  const openPlay = (params = {}) => act(() => navigation.navigate('Play', params));
  async function startGame(params = {}) {
    openPlay(params);
    await act(settleTasks);
    const layout = { width: 640, height: 360 };
    fireEvent(screen.getByLabelText('Game'), 'layout', { nativeEvent: { layout } });
    await runFrames(3);
  }
  return { ...platform, navigation, onRender, openPlay, startGame };
}

async function runFrames(frameCount) {
  act(() => jest.advanceTimersByTime(frameCount * FRAME_DURATION_MS));
  await act(settleTasks);
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await act(settleTasks);
}

async function readTickCount() {
  await pressButton('Pause');
  const tickCount = Number(screen.getByText(/^Tick /).props.children.slice('Tick '.length));
  await pressButton('Resume');
  return tickCount;
}

function setAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(() => callback(Date.now()), FRAME_DURATION_MS));
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(clearTimeout);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (dataUrl) => Skia.Data.fromBase64(dataUrl.split(',')[1]));
  globalThis.SkiaViewApi = { setJsiProperty: jest.fn(), requestRedraw: jest.fn() };
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('Play', () => {
  it('presents frames without a React render', async () => {
    const { startGame, onRender } = await renderApp(buildGame());
    await startGame();
    onRender.mockClear();

    await runFrames(30);

    expect(globalThis.SkiaViewApi.setJsiProperty.mock.calls.length).toBeGreaterThanOrEqual(30);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('lists the object with the fewest instances first', async () => {
    const instances = ['wall', 'wall', 'hero'].map((objectId) => buildInstance({ objectId }));
    const objects = [buildObject({ id: 'wall' }), buildObject({ id: 'hero' })];
    const { startGame } = await renderApp(
      buildProject({ objects, rooms: [buildRoom({ instances })] }),
    );
    await startGame();

    await pressButton('Pause');

    expect(screen.getAllByLabelText(/^Inspect /)[0]).toHaveAccessibleName('Inspect hero');
  });

  it('outlines an instance on Show collision boxes', async () => {
    const objects = [buildObject({ spriteId: 'picture' })];
    const rooms = [buildRoom({ instances: [buildInstance()] })];
    const { startGame } = await renderApp({ ...buildGame(), objects, rooms });
    const recordPicture = jest.spyOn(FramePictures.prototype, 'recordPicture');
    await startGame();
    await pressButton('Pause');

    await pressButton('Show collision boxes');
    await runFrames(2);

    const commands = listDrawCommands(recordPicture.mock.lastCall[0]);
    expect(commands.filter(({ strokeWidth }) => strokeWidth > 0)).not.toEqual([]);
  });

  it('starts in the room that it is given', async () => {
    const secondRoom = buildRoom({ id: 'cave', startCode: 'show_debug_message("in the cave")' });
    const { startGame } = await renderApp(buildGame([], [secondRoom]));

    await startGame({ roomId: 'cave' });

    await pressButton('Pause');
    await pressButton('Log');
    expect(screen.getByText('in the cave')).toBeOnTheScreen();
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'dismisses a message on a screen reader’s %s',
    async (eventName) => {
      const { startGame } = await renderApp(
        buildGame([buildCodeEvent('create', 'show_message("Hello")')]),
      );
      await startGame();

      fireEvent(screen.getByLabelText('Hello'), eventName);
      await runFrames(2);

      expect(screen.getByLabelText('Game')).toBeOnTheScreen();
    },
  );

  it('keeps the screen awake until Exit', async () => {
    const { startGame, display } = await renderApp(buildGame());
    await startGame();
    expect(display.wakeLocks.size).toBe(1);

    await pressButton('Exit');

    expect(display.wakeLocks.size).toBe(0);
  });

  it('pauses the game and its music in the background', async () => {
    const { startGame, audioDevice } = await renderApp(buildGame());
    await startGame();
    const tickCount = await readTickCount();

    setAppState('background');
    await runFrames(60);

    expect(await readTickCount()).toBe(tickCount);
    expect(audioDevice.getPlayingPlayers()).toEqual([]);
  });

  it('resumes the game and its music in the foreground, without a burst of ticks', async () => {
    const { startGame, audioDevice } = await renderApp(buildGame());
    await startGame();
    const tickCount = await readTickCount();
    setAppState('background');
    jest.setSystemTime(Date.now() + 200);

    setAppState('active');
    await runFrames(3);

    expect(await readTickCount()).toBe(tickCount + 2);
    expect(audioDevice.getPlayingPlayers()).toMatchObject([{ isLooping: true, startCount: 1 }]);
  });

  it('stays paused in the foreground if the creator had paused it', async () => {
    const { startGame, audioDevice } = await renderApp(buildGame());
    await startGame();
    await pressButton('Pause');

    setAppState('background');
    setAppState('active');

    expect(audioDevice.getPlayingPlayers()).toEqual([]);
  });

  it('shows a compile problem with its location instead of starting', async () => {
    const { openPlay, audioDevice } = await renderApp(
      buildGame([buildCodeEvent('step', '\nx = ;')]),
    );

    openPlay();
    await act(settleTasks);

    expect(screen.getByLabelText('Action: 1 · Code, line 2')).toBeOnTheScreen();
    expect(audioDevice.players).toEqual([]);
  });

  it('names the sprite whose picture is damaged', async () => {
    const { openPlay } = await renderApp(buildGame(), {});

    openPlay();
    await act(settleTasks);

    expect(screen.getByText(/“picture” is missing or damaged/)).toBeOnTheScreen();
  });

  it('replaces itself with the editor of the failing line on Go to the action', async () => {
    const { startGame, navigation } = await renderApp(
      buildGame([buildCodeEvent('step', '\nx = helth')]),
    );
    await startGame();

    await pressButton('Go to the action');

    expect(navigation.getState().routes).toMatchObject([
      { name: 'ProjectHub' },
      { name: 'CodeEditor', params: { location: { objectId: 'object1' }, line: 2 } },
    ]);
  });

  it('loads no audio player and keeps no image after Exit during loading', async () => {
    const { openPlay, audioDevice } = await renderApp(buildGame());
    const listLiveObjects = trackSkiaObjects();
    openPlay();

    await pressButton('Exit');

    expect(audioDevice.players).toEqual([]);
    expect(listLiveObjects()).not.toContain('Image');
  });

  it('leaks no Skia object, audio player or timer over 50 visits', async () => {
    const { startGame, audioDevice } = await renderApp(
      buildGame([buildCodeEvent('draw', DRAW_CODE)]),
    );
    const listLiveObjects = trackSkiaObjects();
    const usedTypes = new Set();

    for (let visitCount = 0; visitCount < 50; visitCount++) {
      await startGame();
      listLiveObjects().forEach((type) => usedTypes.add(type));
      await pressButton('Exit');
    }
    // React leaves a microtask after `act`, and Jest counts those as timers.
    jest.runAllTicks();

    expect([...usedTypes]).toEqual(
      expect.arrayContaining(['Image', 'Paint', 'Picture', 'Shader', 'ColorFilter', 'Paragraph']),
    );
    // One paragraph builder lasts as long as the app.
    expect(listLiveObjects()).toEqual(['ParagraphBuilder']);
    expect(audioDevice.getLivePlayers()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  }, 120_000);
});
