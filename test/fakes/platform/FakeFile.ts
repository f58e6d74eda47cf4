export interface FakeFile {
  fileName: string;
  /** A string is stored as UTF-8. */
  content: Uint8Array | string;
}

export function convertToFile({ fileName, content }: FakeFile): File {
  return new File([Buffer.from(content)], fileName);
}
