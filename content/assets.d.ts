// Metro turns an imported media file into an asset module: a numeric id in its asset registry.

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}
