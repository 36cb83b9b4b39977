import { expect } from '@playwright/test';

import { readContentProject } from './seeds';

/** The card that shows a tutorial's current step. */
export class TutorialCard {
  readonly region;
  /** Its name is, for example, "Step 1 of 7, Try it out, done". Tapping it collapses the card. */
  readonly title;

  constructor(
    page,
    private readonly app,
  ) {
    this.region = page.getByRole('region', { name: 'Tutorial' });
    this.title = this.region.getByRole('button').first();
  }

  launchTutorial(id) {
    const { project, media } = readContentProject(`tutorials/${id}`);
    return this.app.launchProject(project, media);
  }

  async skipSteps(stepCount) {
    for (let index = 0; index < stepCount; index++) await this.app.tapButton('Skip step');
  }

  /** Completes a step that asks to play the game, and goes on to the next. */
  async completePlayStep() {
    await this.app.tapButton('Play now');
    await expect(this.app.getButton('Pause')).toBeVisible();
    await this.app.tapButton('Exit');
    await this.app.tapButton('Next');
  }
}
