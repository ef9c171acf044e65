/** Returns red, green and blue from 0 to 255. `hexColor` has the form #RRGGBB. */
export function parseColorChannels(hexColor: string): [number, number, number] {
  const parseChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}
