/// <reference types="expo/types" />

declare module '*.sql' {
  const statements: string;
  export default statements;
}

declare module '*.pdf' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
