/** At 4 bytes each, this many stay within the 255 bytes that file systems allow in a name. */
const MAX_CODE_POINT_COUNT = 60;
/** Reserved by Windows, or read as part of a URI by the phone's file API. */
const RESERVED_CHARACTERS_PATTERN = /[\p{Cc}"#%*/:<>?[\\\]^|]+/gu;

/** A name that every platform can store. `baseName` may be the user's text. */
export function formatFileName(baseName: string, extension: string): string {
  const suffix = `.${extension}`;
  const text = baseName.toLowerCase().endsWith(suffix) ? removeExtension(baseName) : baseName;
  const codePoints = [...text.replace(RESERVED_CHARACTERS_PATTERN, ' ').replace(/^[.\s]+/, '')];
  return (codePoints.slice(0, MAX_CODE_POINT_COUNT).join('').trim() || '_') + suffix;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.[a-z]{3,4}$/i, '');
}
