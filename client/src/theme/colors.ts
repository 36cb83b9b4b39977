export const LIGHT_COLORS = {
  background: '#F5F0E8',
  surface: '#FFFCF6',
  surfaceVariant: '#EBE5DA',
  border: '#DDD4C3',
  inputBorder: '#8B7A5A',
  textPrimary: '#3A3530',
  textSecondary: '#6B5D4D',
  accent: '#B8402A',
  onAccent: '#FFFCF6',
  error: '#9B2C2C',
  success: '#2F6B3F',
  warning: '#85590F',
  moveActions: '#256583',
  mainActions: '#2F6B3F',
  controlActions: '#85590F',
  scoreActions: '#A23B5C',
  drawActions: '#66489A',
  codeActions: '#4A4F57',
  scrim: '#1E1B1899',
  onScrim: '#FFFCF6',
  letterbox: '#000000',
  shadow: '#3A353033',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#1E1B18',
  surface: '#2A2622',
  surfaceVariant: '#161412',
  border: '#433C34',
  inputBorder: '#8B7A5A',
  textPrimary: '#F0E9DD',
  textSecondary: '#B5A892',
  accent: '#F0866B',
  onAccent: '#1E1B18',
  error: '#F29191',
  success: '#86C795',
  warning: '#E3B861',
  moveActions: '#7DBFE0',
  mainActions: '#86C795',
  controlActions: '#E3B861',
  scoreActions: '#EE94B0',
  drawActions: '#BBA2EA',
  codeActions: '#B7BEC9',
  scrim: '#000000A6',
  onScrim: '#FFFCF6',
  letterbox: '#000000',
  shadow: '#00000080',
};

/** Returns the `#RRGGBB` colour `color` at 11% opacity. */
export function getTint(color: string): string {
  return `${color}1C`;
}
