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

export interface PhotoPicker {
  pickPhotos(options: {
    source: PhotoSource;
    selectionLimit: number;
    targetDirectory: string;
  }): Promise<PhotoPickerResult>;
}
