/** Hermes provides this global, but React Native's type definitions omit it. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
