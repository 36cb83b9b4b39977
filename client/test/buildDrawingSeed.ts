import { buildFrame, buildProject, buildSprite } from '@spritefold/core/test';

import { encodeRowsAsPng } from './pixelRows';

/** Returns a project, with its media, whose sprite `hero` has a frame for each array of rows. */
export function buildDrawingSeed(...pictures) {
  const frames = pictures.map((rows, order) =>
    buildFrame({
      fileUri: `media/frame${order}.png`,
      width: rows[0].length,
      height: rows.length,
      order,
    }),
  );
  return {
    project: buildProject({ sprites: [buildSprite({ id: 'hero', frames })] }),
    media: Object.fromEntries(
      frames.map(({ fileUri, order }) => [fileUri, encodeRowsAsPng(pictures[order])]),
    ),
  };
}
