import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Touchable from '../ui/Touchable';

const TILE_SIZE = 40;

/** A file or a link. With `onPress` it is a control; `children` are IconButtons beside it. */
export default function AttachmentRow({
  icon,
  name,
  nameProps,
  description,
  descriptionColor = 'textMuted',
  progress,
  actionIcon,
  style,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <View style={[styles.row, style]}>
      <Container style={[styles.row, styles.main]} {...containerProps}>
        <View style={styles.tile}>
          <Icon name={icon} color="text" />
        </View>
        <View style={styles.texts}>
          <AppText variant="label" {...nameProps}>
            {name}
          </AppText>
          <AppText variant="caption" color={descriptionColor} numberOfLines={1} style={styles.description}>
            {description}
          </AppText>
          {progress !== undefined && <ProgressBar progress={progress} label={name} style={styles.progress} />}
        </View>
        {actionIcon && <Icon name={actionIcon} size={22} color="accent" />}
      </Container>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: theme.sizes.control, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  main: { flex: 1 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surfaceRaised,
  },
  texts: { flex: 1, paddingVertical: theme.spacing.sm },
  description: { fontVariant: ['tabular-nums'] },
  // Lies in the padding, so that the row keeps its height during a transfer.
  progress: { position: 'absolute', left: 0, right: 0, bottom: 1 },
  // Aligns the last button's icon with `actionIcon` of the other rows.
  buttons: { flexDirection: 'row', marginLeft: -theme.spacing.sm, marginRight: -11 },
});
