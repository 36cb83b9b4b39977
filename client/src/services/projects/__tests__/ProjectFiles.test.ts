import { MAX_PROJECT_MEDIA_BYTES, ValidationError } from '@spritefold/core';

import { openTestProject } from '../../../../test/openTestProject';

async function addFileOfSize(sizeBytes) {
  const { platform, files } = await openTestProject();
  jest.spyOn(platform.fileSystem, 'getFileSize').mockResolvedValue(sizeBytes);
  return { platform, fileUri: files.addBytes(new Uint8Array(1), 'wav') };
}

it('accepts media up to MAX_PROJECT_MEDIA_BYTES', async () => {
  const { fileUri } = await addFileOfSize(MAX_PROJECT_MEDIA_BYTES);

  await expect(fileUri).resolves.toMatch(/^media\/\w+\.wav$/);
});

it('refuses and removes a file that exceeds MAX_PROJECT_MEDIA_BYTES', async () => {
  const { platform, fileUri } = await addFileOfSize(MAX_PROJECT_MEDIA_BYTES + 1);

  await expect(fileUri).rejects.toThrow(ValidationError);
  expect(platform.fileSystem.listFilePaths()).toEqual([]);
});

it('enforces MAX_PROJECT_MEDIA_BYTES during a concurrent removal', async () => {
  const { platform, files } = await openTestProject();
  jest.spyOn(platform.fileSystem, 'getFileSize').mockImplementation(async () => {
    await files.removeMedia([]);
    return MAX_PROJECT_MEDIA_BYTES + 1;
  });

  await expect(files.addBytes(new Uint8Array(1), 'wav')).rejects.toThrow(ValidationError);
});
