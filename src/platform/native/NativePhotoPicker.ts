import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { createPickedFilePath } from '@/platform/createPickedFilePath';
import type {
  PhotoPicker,
  PhotoPickerOptions,
  PhotoPickerResult,
  PickedPhoto,
} from '@/platform/PhotoPicker';

import type { NativeFileStore } from './NativeFileStore';

const MAX_PHOTO_DIMENSION = 4096;

/** Android's photo picker throws for a limit above `MediaStore.getPickImagesMaxLimit()`. */
const ANDROID_MAX_SELECTION_LIMIT = 100;

/** HEIC becomes JPEG only with the compatible mode, a quality below 1 and both dimensions. */
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
} as const;

export class NativePhotoPicker implements PhotoPicker {
  constructor(private readonly fileStore: NativeFileStore) {}

  async pickPhotos(options: PhotoPickerOptions): Promise<PhotoPickerResult> {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(options);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'permission_denied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'camera_unavailable' };
    }
    if (!assets) {
      throw new Error(`Photo picker failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    // The document chooser that replaces the photo picker on older Android ignores the limit.
    const allowedAssets = assets.slice(0, options.selectionLimit);
    const photos = await Promise.all(
      allowedAssets.map(asset => this.importAsset(asset, options.targetDirectory)),
    );
    return { status: 'picked', photos };
  }

  private async importAsset(
    { uri, fileName }: Asset,
    targetDirectory: string,
  ): Promise<PickedPhoto> {
    if (!uri) {
      throw new Error(`Picked photo with fileName=${fileName} has no uri`);
    }
    // After a conversion, only `uri` has the extension of the new format.
    const path = createPickedFilePath(targetDirectory, uri);
    const byteCount = await this.fileStore.importFile(uri, path);
    return { path, fileName: fileName ?? '', byteCount };
  }
}

function launchPicker({
  source,
  selectionLimit,
}: PhotoPickerOptions): Promise<ImagePickerResponse> {
  if (source === 'camera') {
    return launchCamera(IMAGE_OPTIONS);
  }
  const maxSelectionLimit = Platform.OS === 'android' ? ANDROID_MAX_SELECTION_LIMIT : Infinity;
  return launchImageLibrary({
    ...IMAGE_OPTIONS,
    selectionLimit: Math.min(selectionLimit, maxSelectionLimit),
  });
}
