import { mergeIntoTypedArray } from 'pdf-lib';

const SIGNATURE_BYTE_COUNT = 8;
/** The data length and the type. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHUNK_CRC_BYTE_COUNT = 4;
const INDEXED_COLOR_TYPE = 3;

interface Chunk {
  type: string;
  data: Uint8Array;
}

export interface IndexedPng {
  width: number;
  height: number;
  bitDepth: number;
  /** Red, green and blue of each palette entry. */
  colors: Uint8Array;
  /** One for each palette entry. Entries past the end are opaque. */
  alphas: Uint8Array;
  /** A zlib stream of filtered rows. */
  compressedPixels: Uint8Array;
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Throws a RangeError if `bytes` ends before the IEND chunk. */
function listChunks(bytes: Uint8Array): Chunk[] {
  const view = createDataView(bytes);
  const chunks: Chunk[] = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (chunks.at(-1)?.type !== 'IEND') {
    const dataStart = offset + CHUNK_HEADER_BYTE_COUNT;
    const dataEnd = dataStart + view.getUint32(offset);
    const type = String.fromCharCode(...bytes.subarray(offset + 4, dataStart));
    chunks.push({ type, data: bytes.subarray(dataStart, dataEnd) });
    offset = dataEnd + CHUNK_CRC_BYTE_COUNT;
  }
  return chunks;
}

/** Returns null for a PNG that is interlaced or not indexed-color. Throws for a truncated file. */
export function parseIndexedPng(bytes: Uint8Array): IndexedPng | null {
  const chunks = listChunks(bytes);
  const readChunkData = (chunkType: string): Uint8Array =>
    mergeIntoTypedArray(...chunks.filter(({ type }) => type === chunkType).map(({ data }) => data));
  const header = createDataView(readChunkData('IHDR'));
  const colorType = header.getUint8(9);
  const isInterlaced = header.getUint8(12) !== 0;
  if (colorType !== INDEXED_COLOR_TYPE || isInterlaced) return null;
  return {
    width: header.getUint32(0),
    height: header.getUint32(4),
    bitDepth: header.getUint8(8),
    colors: readChunkData('PLTE'),
    alphas: readChunkData('tRNS'),
    compressedPixels: readChunkData('IDAT'),
  };
}
