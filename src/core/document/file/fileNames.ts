export const CONTROLLER_FILE_EXTENSION = '.faderloom.json';

/** Characters that a file system, or the URI of the shared file, would give a meaning. */
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A file name for `title` that is valid on iOS, Android, macOS and Windows. */
export function createFileName(title: string): string {
  const stem = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  const needsPrefix = stem === '' || WINDOWS_DEVICE_NAME.test(stem);
  return (needsPrefix ? `Controller ${stem}`.trim() : stem) + CONTROLLER_FILE_EXTENSION;
}

/** Numbers `fileName`, as returned by createFileName, so that no existing file is replaced. */
export function createUniqueFileName(fileName: string, existingNames: readonly string[]): string {
  const takenNames = new Set(existingNames.map((name) => name.toLowerCase()));
  const stem = fileName.slice(0, -CONTROLLER_FILE_EXTENSION.length);
  let candidate = fileName;
  for (let number = 2; takenNames.has(candidate.toLowerCase()); number++) {
    candidate = `${stem} ${number}${CONTROLLER_FILE_EXTENSION}`;
  }
  return candidate;
}
