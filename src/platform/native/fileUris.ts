const FILE_SCHEME = 'file://';

export function encodePath(absolutePath: string): string {
  return absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + encodePath(absolutePath);
}

/** react-native-fs strips the scheme of a URI, but does not decode it. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}
