import type { DrawList } from './DrawList';
import { BlendMode, type DrawTarget } from './DrawTarget';
import { FACE_MATRIX_LENGTH, FACE_VERTEX_STRIDE, Opcode } from './format';

/** Copies `count` values from `index` on to the start of `output`, and returns the next index. */
function copyValues(values: Float64Array, index: number, count: number, output: number[]): number {
  for (let offset = 0; offset < count; offset++) output[offset] = values[index + offset];
  return index + count;
}

/**
 * Calls `target` once for each command in `list`, then restores its transform, clip and blend
 * mode, which a frame that ended in an error leaves changed. The arrays passed to `drawFace` are
 * reused between calls. A back end that caches constant lists passes its own `replayNestedList`.
 */
export function replayDrawList(
  list: DrawList,
  target: DrawTarget,
  replayNestedList: (list: DrawList, target: DrawTarget) => void = replayDrawList,
): void {
  const { values, length, strings, nestedLists } = list;
  const faceMatrix: number[] = [];
  const faceVertices: number[] = [];
  let stateDepth = 0;
  let index = 0;

  while (index < length) {
    // The cases are in order of frequency, since Hermes tests them one by one.
    switch (values[index++]) {
      case Opcode.Image:
        target.drawImage(values[index++], values[index++], values[index++]);
        break;
      case Opcode.TransformedImage:
        target.drawTransformedImage(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.Face: {
        const textureIndex = values[index++];
        const color = values[index++];
        const alpha = values[index++];
        const vertexCount = values[index++];
        index = copyValues(values, index, FACE_MATRIX_LENGTH, faceMatrix);
        index = copyValues(values, index, vertexCount * FACE_VERTEX_STRIDE, faceVertices);
        target.drawFace(textureIndex, faceMatrix, faceVertices, vertexCount, color, alpha);
        break;
      }
      case Opcode.Rectangle:
        target.drawRectangle(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.Ellipse:
        target.drawEllipse(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.Text:
        target.drawText(
          strings[values[index++]],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.Line:
        target.drawLine(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.Polygon: {
        const color = values[index++];
        const alpha = values[index++];
        const coordinateCount = values[index++];
        const points: number[] = [];
        index = copyValues(values, index, coordinateCount, points);
        target.drawPolygon(points, color, alpha);
        break;
      }
      case Opcode.ImageRegion:
        target.drawImageRegion(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.TiledImage:
        target.drawTiledImage(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        break;
      case Opcode.PushTransform:
        target.pushTransform(
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
          values[index++],
        );
        stateDepth++;
        break;
      case Opcode.PushClip:
        target.pushClip(values[index++], values[index++], values[index++], values[index++]);
        stateDepth++;
        break;
      case Opcode.PopState:
        target.popState();
        stateDepth--;
        break;
      case Opcode.BlendMode:
        target.setBlendMode(values[index++]);
        break;
      case Opcode.FogColor:
        target.setFogColor(values[index++]);
        break;
      case Opcode.NestedList:
        replayNestedList(nestedLists[values[index++]], target);
        break;
    }
  }

  for (; stateDepth > 0; stateDepth--) target.popState();
  target.setBlendMode(BlendMode.Normal);
}
