/** Advice about the functions that pasted GML often uses and that this language lacks. */
const HINTS: [pattern: RegExp, hint: string][] = [
  [/^is_undefined$/, 'A missing map value is 0 here, so use ds_map_exists.'],
  [/^file_/, 'Games have no files. Use save_value and load_value.'],
  [/^(surface|shader|vertex|buffer)_/, 'Surfaces, shaders and buffers are not available.'],
  [/^(window|display)_(set_|center|reset)/, 'A game always fits the screen, so remove this call.'],
  [/^texture_set_interpolation/, 'Choose smooth or crisp pictures in Game settings instead.'],
  [/^(gamepad|joystick)_/, 'Use keyboard_check, which puts its keys on the screen.'],
  [/^(mp_grid|path)_/, 'To find a way around walls, use chase_object.'],
  [/^part_(system|type|emitter|particles)_/, 'To make particles, use burst_particles.'],
  [/^physics_/, 'Use gravity, friction and solid objects instead.'],
  [/^event_user$/, 'Put that code in a script, and call the script.'],
];

/** Returns `message`, followed by any advice about the unknown function `name`. */
export function appendHint(message: string, name = ''): string {
  const [, hint] = HINTS.find(([pattern]) => pattern.test(name)) ?? [];
  return hint ? `${message} ${hint}` : message;
}
