declare module '*.wasm' {
  const assetModule: number | string;
  export default assetModule;
}

declare module 'exifr/dist/lite.umd.js' {
  export { parse } from 'exifr';
}
