/** Serves as image picker and document picker. With no `nextFiles`, the user cancels. */
export class FakePicker {
  /** What the next pick returns, as `{ name, bytes }`. */
  nextFiles = [];
  isPermissionDenied = false;

  constructor(private readonly fileSystem) {}

  async pickImages({ destinationDirectory }) {
    if (this.isPermissionDenied) return { status: 'permissionDenied' };
    const files = await this.storeNextFiles(destinationDirectory);
    return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
  }

  async pickDocument({ destinationDirectory }) {
    return (await this.storeNextFiles(destinationDirectory)).at(0);
  }

  private storeNextFiles(directory) {
    return Promise.all(
      this.nextFiles.splice(0).map(async ({ name, bytes }, index) => {
        const path = `${directory}/picked${index}`;
        await this.fileSystem.writeFile(path, bytes);
        return { path, name };
      }),
    );
  }
}
