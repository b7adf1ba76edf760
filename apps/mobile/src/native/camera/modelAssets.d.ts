// Metro resolves an asset import to the asset's id in its registry.
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.data' {
  const assetId: number;
  export default assetId;
}
