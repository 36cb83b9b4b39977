import type * as ReactNativeSkia from '@shopify/react-native-skia';

/**
 * The exports of `@shopify/react-native-skia` that this directory uses. They are a parameter
 * because the package's entry point loads React Native, and Node passes its headless build instead.
 */
export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'BlendMode'
  | 'ClipOp'
  | 'FilterMode'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'TileMode'
  | 'VertexMode'
>;
