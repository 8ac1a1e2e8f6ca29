/**
 * UTF-8 text as base64, through functions that are native in Hermes. The `utf8` encoding of
 * react-native-fs converts in JavaScript, which takes about a second per megabyte.
 */

declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Throws when the bytes are not valid UTF-8. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}
