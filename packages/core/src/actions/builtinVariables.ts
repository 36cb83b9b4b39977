export interface VariableOption {
  /** What a variable parameter stores. */
  name: string;
  description: string;
}

/** The built-in variables that the variable picker offers after the declared ones. */
export const BUILTIN_VARIABLE_OPTIONS: readonly VariableOption[] = [
  { name: 'x', description: 'Position from the left' },
  { name: 'y', description: 'Position from the top' },
  { name: 'z', description: 'Height in a 3D room' },
  { name: 'speed', description: 'Pixels moved per tick' },
  { name: 'direction', description: 'Direction of motion, in degrees' },
  { name: 'hspeed', description: 'Speed to the right; below 0 going left' },
  { name: 'vspeed', description: 'Speed downward; above 0 while falling' },
  { name: 'image_index', description: 'Frame of the sprite' },
  { name: 'image_angle', description: 'Rotation of the sprite, in degrees' },
  { name: 'image_xscale', description: 'Width of the sprite; below 0 when flipped' },
  { name: 'image_yscale', description: 'Height of the sprite; below 0 when upside down' },
  { name: 'image_alpha', description: 'Opacity of the sprite, from 0 to 1' },
  { name: 'score', description: 'The score' },
  { name: 'lives', description: 'The number of lives' },
  { name: 'health', description: 'The health' },
];
