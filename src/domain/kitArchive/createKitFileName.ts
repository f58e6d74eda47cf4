/** Characters that a file system, a file URI or a mail attachment does not take as they are. */
const UNSAFE_CHARACTERS = /[\s\p{Cc}\p{Cf}\\/:*?"<>|#%&.-]+/u;
/** In code points, of up to 4 bytes each. A file name can have 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Returns a name such as `Halcyon-Mk-II-kit.zip`. */
export function createKitFileName(kitName: string): string {
  const words = [...kitName].slice(0, MAX_STEM_LENGTH).join('').split(UNSAFE_CHARACTERS);
  return [...words.filter(Boolean), 'kit.zip'].join('-');
}
