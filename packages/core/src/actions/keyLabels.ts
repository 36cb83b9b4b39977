/** Returns the label of a name from `KEY_CODES`: "Left", "Space", "A". */
export function getKeyLabel(keyName: string): string {
  return keyName.charAt(0).toUpperCase() + keyName.slice(1);
}
