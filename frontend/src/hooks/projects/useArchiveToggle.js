import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { interceptBackPress } from '../../utils/backPress';

/** The archive is not a route, so without this listener Android back would exit the app from it. */
export function useArchiveToggle() {
  const [isArchiveShown, setIsArchiveShown] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isArchiveShown) return undefined;
      return interceptBackPress(() => setIsArchiveShown(false));
    }, [isArchiveShown]),
  );

  return [isArchiveShown, setIsArchiveShown];
}
