import { type DrawList, FACE_VERTEX_STRIDE, replayDrawList } from '../src/runtime/drawList';

const TRANSFORM = ['a', 'b', 'c', 'd', 'tx', 'ty'];
const RECTANGLE = ['x', 'y', 'width', 'height'];
const PAINT = ['color', 'alpha'];

const PARAMETER_NAMES = {
  pushTransform: TRANSFORM,
  pushClip: RECTANGLE,
  popState: [],
  setBlendMode: ['blendMode'],
  setFogColor: ['color'],
  drawImage: ['textureIndex', 'x', 'y'],
  drawTransformedImage: ['textureIndex', ...TRANSFORM, ...PAINT],
  drawImageRegion: ['textureIndex', 'sourceX', 'sourceY', 'width', 'height', 'x', 'y', ...PAINT],
  drawTiledImage: ['textureIndex', ...RECTANGLE, 'originX', 'originY', ...PAINT],
  drawRectangle: [...RECTANGLE, 'cornerRadius', 'strokeWidth', ...PAINT],
  drawEllipse: ['centerX', 'centerY', 'radiusX', 'radiusY', 'strokeWidth', ...PAINT],
  drawLine: ['x1', 'y1', 'x2', 'y2', 'strokeWidth', ...PAINT],
  drawPolygon: ['points', ...PAINT],
  drawText: ['text', 'x', 'y', 'anchorX', 'fontSize', 'font', ...PAINT],
  drawFace: ['textureIndex', 'matrix', 'vertices', 'vertexCount', ...PAINT],
};

/**
 * Returns the commands of `list` as objects: `type` is the name of the `DrawTarget` method, and
 * the other properties are its parameters.
 */
export function listDrawCommands(list: DrawList) {
  const commands = [];
  const target = {};
  for (const [type, names] of Object.entries(PARAMETER_NAMES)) {
    target[type] = (...values) => {
      const command = Object.fromEntries(names.map((name, index) => [name, values[index]]));
      if (type === 'drawFace') {
        command.matrix = [...command.matrix];
        command.vertices = command.vertices.slice(0, command.vertexCount * FACE_VERTEX_STRIDE);
      }
      commands.push({ type, ...command });
    };
  }
  replayDrawList(list, target);
  // The last call is the one with which `replayDrawList` restores the blend mode.
  return commands.slice(0, -1);
}
