/** Throws unless `path` stays inside the app's private files. */
export function assertRelativePath(path: string): void {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`FileStore path=${path} must be relative and must not contain ".."`);
  }
}
