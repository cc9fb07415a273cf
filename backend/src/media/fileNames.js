import path from 'node:path';

/** Phones and computers treat names that differ only in case or Unicode form as one file. */
function toComparableName(name) {
  return name.normalize('NFC').toLowerCase();
}

export function findFileByName(files, name) {
  return files.find((file) => toComparableName(file.name) === toComparableName(name));
}

/** Returns a name that is one URL path segment and that none of `files` has: `Logo.pdf`, `Logo (2).pdf`. */
export function createUniqueFileName(originalName, files) {
  const safeName = originalName.replace(/[/\\\p{Cc}]|^\.{1,2}$/gu, '_');
  const { name: stem, ext: extension } = path.posix.parse(safeName);

  let uniqueName = safeName;
  for (let copyNumber = 2; findFileByName(files, uniqueName); copyNumber += 1) {
    uniqueName = `${stem} (${copyNumber})${extension}`;
  }
  return uniqueName;
}
