export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** A FileStore path inside the requested `targetDirectory`. */
  path: string;
  fileName: string;
  byteCount: number;
}

export type PhotoPickerResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface PhotoPickerOptions {
  source: PhotoSource;
  /** At least 1. Android offers at most 100 photos at a time. */
  selectionLimit: number;
  targetDirectory: string;
}

export interface PhotoPicker {
  pickPhotos(options: PhotoPickerOptions): Promise<PhotoPickerResult>;
}
