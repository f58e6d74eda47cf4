// Replaces only native code: each library's own JavaScript runs. Import this before any adapter.
import { Image, NativeModules } from 'react-native';

import {
  asyncStorageModule,
  bootSplashModule,
  hapticFeedbackModule,
  keepAwakeModule,
} from './deviceModules';
import { fileSystemModule } from './fileSystemModule';
import { getNativeImageSize, imageResizerModule } from './imageModules';
import { netInfoModule } from './netInfoModule';
import { documentPickerModule, imagePickerModule } from './pickerModules';
import { shareModule } from './shareModule';
import { sqliteModule as mockSqliteModule } from './sqliteModule';
import { zipModule } from './zipModule';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSqliteModule },
}));

jest.spyOn(Image, 'getSize').mockImplementation(getNativeImageSize);

Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  ImageResizer: imageResizerModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
  RNAsyncStorage: asyncStorageModule,
  RNBootSplash: bootSplashModule,
  RNCNetInfo: netInfoModule,
  RNDocumentPicker: documentPickerModule,
  RNFSManager: fileSystemModule,
  RNHapticFeedback: hapticFeedbackModule,
  RNShare: shareModule,
  RNZipArchive: zipModule,
});
