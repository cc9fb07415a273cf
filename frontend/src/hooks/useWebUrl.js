import { buildWebUrl } from '@kwitek/common';
import { useContext } from 'react';
import { RuntimeContext } from './useServices';

/** Returns the address under which other people can open `link`. */
export function useWebUrl(link) {
  return buildWebUrl(useContext(RuntimeContext).apiUrl, link);
}
