import { PNG } from 'pngjs';

import type { ImageSize } from '@/platform/ImageProcessor';

export interface TestImage extends ImageSize {
  /** Identifies the image. `FakeImageProcessor` copies it to the JPEG that it writes. */
  label: string;
}

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const BASELINE_FRAME_MARKER = 0xffc0;
const PROGRESSIVE_FRAME_MARKER = 0xffc2;
const COMMENT_MARKER = 0xfffe;

function encodeUint16(value: number): Buffer {
  const buffer = Buffer.alloc(2);
  buffer.writeUInt16BE(value);
  return buffer;
}

function encodeSegment(marker: number, ...fields: Buffer[]): Buffer {
  const payload = Buffer.concat(fields);
  return Buffer.concat([encodeUint16(marker), encodeUint16(payload.length + 2), payload]);
}

/** Returns a JPEG with headers and no pixel data, so that any size costs a few bytes. */
export function createTestImageBytes({
  width = 1200,
  height = 1600,
  label = '',
}: Partial<TestImage> = {}): Uint8Array<ArrayBuffer> {
  const bitDepth = Buffer.from([8]);
  return new Uint8Array(
    Buffer.concat([
      START_OF_IMAGE,
      encodeSegment(COMMENT_MARKER, Buffer.from(label)),
      encodeSegment(BASELINE_FRAME_MARKER, bitDepth, encodeUint16(height), encodeUint16(width)),
      END_OF_IMAGE,
    ]),
  );
}

/** Reads a PNG, a JPEG or the result of `createTestImageBytes`, and throws for other bytes. */
export function parseTestImage(bytes: Uint8Array): TestImage {
  const buffer = Buffer.from(bytes);
  if (buffer.subarray(0, 2).equals(START_OF_IMAGE)) {
    return parseJpegHeaders(buffer);
  }
  const { width, height } = PNG.sync.read(buffer);
  return { width, height, label: '' };
}

function parseJpegHeaders(buffer: Buffer): TestImage {
  let label = '';
  let offset = START_OF_IMAGE.length;
  while (offset < buffer.length) {
    const marker = buffer.readUInt16BE(offset);
    const endOffset = offset + 2 + buffer.readUInt16BE(offset + 2);
    const payload = buffer.subarray(offset + 4, endOffset);
    if (marker === COMMENT_MARKER) {
      label = payload.toString();
    } else if (marker === BASELINE_FRAME_MARKER || marker === PROGRESSIVE_FRAME_MARKER) {
      return { width: payload.readUInt16BE(3), height: payload.readUInt16BE(1), label };
    }
    offset = endOffset;
  }
  throw new Error('JPEG has no frame header');
}
