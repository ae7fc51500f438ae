/// <reference types="nativewind/types" />

declare module '*.css';

declare module '@lobehub/fluent-emoji-3d/assets/*' {
  const source: number;
  export default source;
}
