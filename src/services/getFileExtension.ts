/** Returns the extension with its dot, or undefined for a path without one. */
export function getFileExtension(path: string): string | undefined {
  return /\.\w+$/.exec(path)?.[0];
}
