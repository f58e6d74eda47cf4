// react-native-fs converts UTF-8 byte by byte in JavaScript, which blocks an interpreter for about
// a second a megabyte. These functions are built into Hermes, but React Native does not type them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Throws a `URIError` if the bytes are not valid UTF-8. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}
