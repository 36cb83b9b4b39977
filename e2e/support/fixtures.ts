import { test as baseTest, type CDPSession, expect } from '@playwright/test';

import { ObjectEditorScreen } from './ObjectEditorScreen';
import { PlayScreen } from './PlayScreen';
import { PreviewApp } from './PreviewApp';
import { RoomEditorScreen } from './RoomEditorScreen';
import { TouchScreen } from './TouchScreen';
import { TutorialCard } from './TutorialCard';

interface Fixtures {
  app: PreviewApp;
  play: PlayScreen;
  objectEditor: ObjectEditorScreen;
  roomEditor: RoomEditorScreen;
  tutorialCard: TutorialCard;
  touch: TouchScreen;
  session: CDPSession;
  /** A test adds the console errors that it provokes. Any other fails it. */
  expectedConsoleErrors: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  session: async ({ page, context }, use) => use(await context.newCDPSession(page)),
  app: ({ page, session }, use) => use(new PreviewApp(page, session)),
  play: ({ page, app }, use) => use(new PlayScreen(page, app)),
  objectEditor: ({ page, app }, use) => use(new ObjectEditorScreen(page, app)),
  roomEditor: ({ page }, use) => use(new RoomEditorScreen(page)),
  tutorialCard: ({ page, app }, use) => use(new TutorialCard(page, app)),
  touch: ({ page, session }, use) => use(new TouchScreen(page, session)),
  expectedConsoleErrors: [
    async ({ page }, use) => {
      const expectedPatterns = [];
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await use(expectedPatterns);
      const unexpectedErrors = errors.filter(
        (error) => !expectedPatterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
