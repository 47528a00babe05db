const HEADER_BYTE_COUNT = 44;
const SAMPLE_RATE_OFFSET = 24;
const BYTES_PER_SAMPLE = 2;

/** Mono 16-bit audio. */
interface PcmAudio {
  sampleRate: number;
  samples: Int16Array<ArrayBuffer>;
}

function createHeader(sampleRate: number, dataByteCount: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  function writeText(offset: number, text: string): void {
    header.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  }

  writeText(0, "RIFF");
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeText(8, "WAVEfmt ");
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Format: PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(SAMPLE_RATE_OFFSET, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true); // Bytes per second
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Bytes per frame
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true); // Bits per sample
  writeText(36, "data");
  view.setUint32(40, dataByteCount, true);
  return header;
}

/**
 * Returns a WAV file as chunks to concatenate: the header, then a view of each of `segments`.
 * Nothing is copied, because WAV and every supported processor are little-endian.
 */
export function encodeWav(
  sampleRate: number,
  segments: Int16Array<ArrayBuffer>[],
): Uint8Array<ArrayBuffer>[] {
  const chunks = segments.map(
    (segment) => new Uint8Array(segment.buffer, segment.byteOffset, segment.byteLength),
  );
  const dataByteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  return [createHeader(sampleRate, dataByteCount), ...chunks];
}

/** Decodes a file that `encodeWav` wrote. Throws for any other format and for a truncated file. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  if (bytes.length >= HEADER_BYTE_COUNT) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTE_COUNT);
    const sampleRate = view.getUint32(SAMPLE_RATE_OFFSET, true);
    const expectedHeader = createHeader(sampleRate, bytes.length - HEADER_BYTE_COUNT);
    if (expectedHeader.every((byte, index) => byte === bytes[index])) {
      // The copy aligns the samples, which an Int16Array requires.
      const data = new Uint8Array(bytes.subarray(HEADER_BYTE_COUNT));
      return { sampleRate, samples: new Int16Array(data.buffer) };
    }
  }
  throw new Error(`bytes (length ${bytes.length}) is not a complete mono 16-bit PCM WAV file`);
}
