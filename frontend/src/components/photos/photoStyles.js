import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';

export const TILE_SIZE = 72;

export const photoStyles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: theme.spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'center',
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surfaceRaised,
    overflow: 'hidden',
  },
});
