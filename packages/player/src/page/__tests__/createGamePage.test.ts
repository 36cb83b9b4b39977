import { gzipSync } from 'node:zlib';

import { buildProject, buildRoom, buildSound, buildSprite } from '@spritefold/core/test';
import { compileProject } from '@spritefold/engine';

import { createGamePage } from '../createGamePage';

const MAX_GZIPPED_PLAYER_BYTES = 100_000;

function createPageText(project = buildProject()) {
  return createGamePage(compileProject(project))
    .map((part) => part.text ?? part.fileUri)
    .join('');
}

describe('createGamePage', () => {
  it('is at most 100 KB gzipped for an empty game', () => {
    expect(gzipSync(createPageText()).length).toBeLessThanOrEqual(MAX_GZIPPED_PLAYER_BYTES);
  });

  it('does not mention the app', () => {
    expect(createPageText().match(/.{0,40}spritefold.{0,40}/i)).toBeNull();
  });

  it('asks for the URL of each media file once', () => {
    const sounds = [
      buildSound({ id: 'jump' }),
      buildSound({ id: 'hop', fileUri: 'media/jump.wav' }),
    ];
    const project = buildProject({ sprites: [buildSprite({ id: 'hero' })], sounds });

    const parts = createGamePage(compileProject(project));

    expect(parts.flatMap((part) => part.fileUri ?? [])).toEqual([
      'media/hero.png',
      'media/jump.wav',
    ]);
  });

  it('adds no markup for a title or code that contains some', () => {
    const markup = '</title></script><!--<script><img src=x>';
    const rooms = [buildRoom({ startCode: `text = "${markup}"` })];
    const countTagOpenings = (text) => text.split('<').length;
    const plainProject = buildProject({ rooms: [buildRoom({ startCode: 'text = "plain"' })] });

    const pageText = createPageText(buildProject({ rooms, settings: { title: markup } }));

    expect(countTagOpenings(pageText)).toBe(countTagOpenings(createPageText(plainProject)));
  });
});
