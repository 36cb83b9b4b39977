import { listDrawCommands } from '../../../test/drawCommands';
import { buildScene } from '../../../test/scenes';
import { drawRoomPreview, listRoomPreviewTextureUris } from '../roomPreview';

const PROJECT = buildScene(
  {
    player: { spriteId: 'walk', positions: [[40, 50]], events: { create: 'x = ;', draw: '' } },
    unplaced: { positions: [] },
  },
  { room: { backgroundId: 'sky', musicId: 'theme', viewSize: { width: 320, height: 180 } } },
);

function drawPreview() {
  return drawRoomPreview(PROJECT, 'room1', () => ({ width: 64, height: 64 }));
}

it('needs only the first frames of placed sprites, and the background', () => {
  expect(listRoomPreviewTextureUris(PROJECT, 'room1')).toEqual(['media/0.png', 'media/sky.png']);
});

it('draws placed instances even when their code is invalid', () => {
  expect(listDrawCommands(drawPreview().drawList)).toContainEqual({
    type: 'drawImage',
    textureIndex: 0,
    x: 40,
    y: 50,
  });
});

it('has the size of the view', () => {
  expect(drawPreview()).toMatchObject({ width: 320, height: 180 });
});
