export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** The longer side is reduced to this many pixels. A smaller image is never enlarged. */
  maxDimension: number;
  /** Clockwise, applied after the source's EXIF orientation. */
  rotationDegrees?: 0 | 90 | 180 | 270;
}

/** Paths are FileStore paths. Both methods reject for a file that is not a readable image. */
export interface ImageProcessor {
  getImageSize(path: string): Promise<ImageSize>;
  /** Writes an upright JPEG without metadata, and returns its size. */
  writeJpeg(sourcePath: string, targetPath: string, options: JpegOptions): Promise<ImageSize>;
}
