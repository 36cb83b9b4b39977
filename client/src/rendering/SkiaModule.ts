import type * as ReactNativeSkia from '@shopify/react-native-skia';

/**
 * The exports of `@shopify/react-native-skia` that drawing and decoding use. They are a parameter
 * because the package's entry point loads React Native, and Node passes its headless build instead.
 */
export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'TileMode'
  | 'VertexMode'
>;
