export interface Swatch {
  name: string;
  /** `#RRGGBB`. */
  color: string;
}

/** Colours that creators pick for their games. They do not change with the theme. */
export const SWATCHES: readonly Swatch[] = [
  { name: 'Black', color: '#000000' },
  { name: 'Ink', color: '#2B2335' },
  { name: 'Slate', color: '#5B6478' },
  { name: 'Grey', color: '#A7AFBD' },
  { name: 'Cream', color: '#FFF3DC' },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Dark red', color: '#8F2A2A' },
  { name: 'Red', color: '#E04B3A' },
  { name: 'Orange', color: '#E8843A' },
  { name: 'Yellow', color: '#F6CE46' },
  { name: 'Sand', color: '#E0B984' },
  { name: 'Brown', color: '#9A6540' },
  { name: 'Dark green', color: '#2F6B3F' },
  { name: 'Green', color: '#74C653' },
  { name: 'Mint', color: '#9FD3C7' },
  { name: 'Sky', color: '#BFE6F2' },
  { name: 'Blue', color: '#4A9FE0' },
  { name: 'Dark blue', color: '#27508F' },
  { name: 'Night', color: '#1B1B3A' },
  { name: 'Purple', color: '#66489A' },
  { name: 'Lilac', color: '#AE7FE0' },
  { name: 'Pink', color: '#F08FB5' },
  { name: 'Peach', color: '#F9C9A8' },
  { name: 'Dark brown', color: '#5C3A26' },
];
