export async function fetchFontFile(fileName: string): Promise<Uint8Array> {
  const response = await fetch(new URL(`../../assets/fonts/${fileName}`, import.meta.url));
  return new Uint8Array(await response.arrayBuffer());
}
