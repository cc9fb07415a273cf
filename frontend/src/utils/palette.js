import { sumBy } from 'es-toolkit';
import { theme } from '../constants/theme';

/** Maps `key` to an entry of `palette`, so that a record has the same colour on every device. */
function getPaletteEntry(palette, key) {
  const checksum = sumBy([...key], (character) => character.codePointAt(0));
  return palette[checksum % palette.length];
}

export function getPersonColor(person) {
  return person.isDeleted ? 'textMuted' : getPaletteEntry(theme.avatarColors, person.name);
}

export function getCoverGradient(projectId) {
  return getPaletteEntry(theme.coverGradients, projectId);
}
