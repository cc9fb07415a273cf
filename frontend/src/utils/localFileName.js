// Path separators, and characters that Android's `java.net.URI` rejects and expo-file-system leaves unescaped.
const UNSAFE_CHARACTERS = /[/\\[\]|^]/g;
const MAX_FILE_NAME_BYTES = 255;

/** Returns a name that both phone file systems accept. An overlong name keeps its end, with the extension. */
export function getLocalFileName(fileName) {
  const characters = [...fileName.replace(UNSAFE_CHARACTERS, '_').replace(/^\.+$/, '_')];
  // iOS stores names in decomposed form, which is the longer one.
  while (new TextEncoder().encode(characters.join('').normalize('NFD')).length > MAX_FILE_NAME_BYTES) {
    characters.shift();
  }
  return characters.join('');
}
