declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.txt' {
  const assetModule: number;
  export default assetModule;
}
