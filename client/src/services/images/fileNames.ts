interface NamedFile {
  name: string;
}

function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/** Sorts in natural order: walk, walk2, walk10. */
export function sortByFileName<File extends NamedFile>(files: readonly File[]): File[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...files].sort((first, second) =>
    collator.compare(removeExtension(first.name), removeExtension(second.name)),
  );
}

/** Returns the first file's name, without its frame number if there are several files. */
export function suggestResourceName(files: readonly NamedFile[]): string {
  const stem = removeExtension(files[0].name);
  return files.length > 1 ? stem.replace(/[\W_]*\d+\W*$/, '') : stem;
}
