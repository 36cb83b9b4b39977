import { getCosine, getDirection, getSine } from '../../geometry/angles';
import { type BuiltinFamily, declareNumbers, definePureFunction } from '../definition';

function getAngleDifference(to: number, from: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}

function isInRange(value: number, first: number, second: number, third: number): boolean {
  return value >= Math.min(first, second, third) && value <= Math.max(first, second, third);
}

export const POINTS_FAMILY: BuiltinFamily = {
  title: 'Points and directions',
  builtins: [
    definePureFunction({
      name: 'point_direction',
      parameters: declareNumbers('x1', 'y1', 'x2', 'y2'),
      returns: 'number',
      description: 'The direction from the first point to the second: 0 is right and 90 is up.',
      example: 'aim = point_direction(0, 0, 0, -10); // 90',
      call: (x1, y1, x2, y2) => getDirection(x2 - x1, y2 - y1),
    }),
    definePureFunction({
      name: 'point_distance',
      parameters: declareNumbers('x1', 'y1', 'x2', 'y2'),
      returns: 'number',
      description: 'The distance between two points.',
      example: 'gap = point_distance(0, 0, 3, 4); // 5',
      call: (x1, y1, x2, y2) => Math.hypot(x2 - x1, y2 - y1),
    }),
    definePureFunction({
      name: 'point_distance_3d',
      parameters: declareNumbers('x1', 'y1', 'z1', 'x2', 'y2', 'z2'),
      returns: 'number',
      description: 'The distance between two points in 3D.',
      example: 'gap = point_distance_3d(0, 0, 0, 2, 3, 6); // 7',
      call: (x1, y1, z1, x2, y2, z2) => Math.hypot(x2 - x1, y2 - y1, z2 - z1),
    }),
    definePureFunction({
      name: 'lengthdir_x',
      parameters: declareNumbers('length', 'direction'),
      returns: 'number',
      description: 'How far right a step of this length and direction goes.',
      example: 'step_x = lengthdir_x(10, 180); // -10',
      call: (length, direction) => length * getCosine(direction),
    }),
    definePureFunction({
      name: 'lengthdir_y',
      parameters: declareNumbers('length', 'direction'),
      returns: 'number',
      description: 'How far down a step of this length and direction goes.',
      example: 'step_y = lengthdir_y(10, 90); // -10',
      call: (length, direction) => 0 - length * getSine(direction),
    }),
    definePureFunction({
      name: 'angle_difference',
      parameters: declareNumbers('to', 'from'),
      returns: 'number',
      description: 'The shortest turn between two directions, from -180 to 180 degrees.',
      example: 'turn = angle_difference(10, 350); // 20',
      call: getAngleDifference,
    }),
    definePureFunction({
      name: 'dot_product',
      parameters: declareNumbers('x1', 'y1', 'x2', 'y2'),
      returns: 'number',
      description: 'The dot product of two vectors.',
      example: 'product = dot_product(1, 2, 3, 4); // 11',
      call: (x1, y1, x2, y2) => x1 * x2 + y1 * y2,
    }),
    definePureFunction({
      name: 'dot_product_3d',
      parameters: declareNumbers('x1', 'y1', 'z1', 'x2', 'y2', 'z2'),
      returns: 'number',
      description: 'The dot product of two vectors in 3D.',
      example: 'product = dot_product_3d(1, 2, 3, 4, 5, 6); // 32',
      call: (x1, y1, z1, x2, y2, z2) => x1 * x2 + y1 * y2 + z1 * z2,
    }),
    definePureFunction({
      name: 'point_in_rectangle',
      parameters: declareNumbers('x', 'y', 'left', 'top', 'right', 'bottom'),
      returns: 'boolean',
      description: 'Whether a point is inside a rectangle or on its edge.',
      example: 'inside = point_in_rectangle(5, 5, 0, 0, 10, 10); // 1',
      call: (x, y, left, top, right, bottom) => x >= left && x <= right && y >= top && y <= bottom,
    }),
    definePureFunction({
      name: 'point_in_circle',
      parameters: declareNumbers('x', 'y', 'center_x', 'center_y', 'radius'),
      returns: 'boolean',
      description: 'Whether a point is inside a circle or on its edge.',
      example: 'inside = point_in_circle(3, 4, 0, 0, 5); // 1',
      call: (x, y, centerX, centerY, radius) => Math.hypot(x - centerX, y - centerY) <= radius,
    }),
    definePureFunction({
      name: 'point_in_triangle',
      parameters: declareNumbers('x', 'y', 'x1', 'y1', 'x2', 'y2', 'x3', 'y3'),
      returns: 'boolean',
      description: 'Whether a point is inside a triangle or on its edge.',
      example: 'inside = point_in_triangle(2, 2, 0, 0, 10, 0, 0, 10); // 1',
      call: (x, y, x1, y1, x2, y2, x3, y3) => {
        // The cross products alone accept any point in line with a triangle that has no area.
        if (!isInRange(x, x1, x2, x3) || !isInRange(y, y1, y2, y3)) return false;
        const crossProducts = [
          (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1),
          (x3 - x2) * (y - y2) - (y3 - y2) * (x - x2),
          (x1 - x3) * (y - y3) - (y1 - y3) * (x - x3),
        ];
        return Math.min(...crossProducts) >= 0 || Math.max(...crossProducts) <= 0;
      },
    }),
  ],
};
