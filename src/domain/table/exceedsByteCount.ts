const MAX_BYTES_PER_CODE_UNIT = 3;

function countUtf8Bytes(codeUnit: number): number {
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  if (codeUnit < 0x80) return 1;
  return codeUnit < 0x800 || isSurrogate ? 2 : MAX_BYTES_PER_CODE_UNIT;
}

/** Tells whether `text` takes more than `maxByteCount` bytes in UTF-8. */
export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  let byteCount = 0;
  for (let index = 0; index < text.length && byteCount <= maxByteCount; index += 1) {
    byteCount += countUtf8Bytes(text.charCodeAt(index));
  }
  return byteCount > maxByteCount;
}
