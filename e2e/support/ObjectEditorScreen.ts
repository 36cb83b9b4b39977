import { expect } from '@playwright/test';
import { buildObject, buildProject } from '@spritefold/core/test';

/** The Object editor in the browser preview. */
export class ObjectEditorScreen {
  readonly list;
  readonly gap;

  constructor(
    private readonly page,
    private readonly app,
  ) {
    this.list = page.getByRole('group', { name: 'Actions', exact: true });
    this.gap = page.getByTestId('drop-gap');
  }

  /** Opens the editor on an object "hero" with `events`. `fields` are the rest of the project. */
  async launchObject(events = [], { objects = [], ...fields } = {}) {
    const hero = buildObject({ id: 'hero', events });
    await this.app.launchProject(buildProject({ ...fields, objects: [hero, ...objects] }));
    await this.app.openResource('object', 'hero');
  }

  /** Returns the row whose sentence is `summary`. */
  getAction(summary) {
    return this.app.getButton(summary);
  }

  getHandle(summary) {
    return this.app.getButton(`Options for ${summary}`);
  }

  /** Returns an event's chip, or a palette tab such as "Main actions". */
  getTab(name) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Taps a button that closes the last open sheet, and waits until it has closed. */
  async closeSheet(buttonName = 'Done') {
    await this.app.tapButton(buttonName);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** `buttonNames` lead through the event picker. */
  async addEvent(...buttonNames) {
    await this.app.tapButton('New event');
    const dialog = this.page.getByRole('dialog');
    for (const name of buttonNames) await dialog.getByRole('button', { name, exact: true }).tap();
    await expect(dialog).toHaveCount(0);
  }

  async addAction(groupLabel, actionLabel) {
    await this.getTab(`${groupLabel} actions`).tap();
    await this.app.tapButton(`Add ${actionLabel}`);
  }

  async runActionCommand(summary, command) {
    await this.getHandle(summary).tap();
    await this.closeSheet(command);
  }

  /** Returns the object's events as the database holds them. */
  async readEvents(objectName = 'hero') {
    const { objects } = await this.app.readStoredProject();
    return objects.find(({ name }) => name === objectName).events;
  }

  /** Returns the stored actions of the first event of "hero". */
  async readActions() {
    return (await this.readEvents())[0].actions;
  }
}
