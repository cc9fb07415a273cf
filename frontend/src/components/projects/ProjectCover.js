import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../constants/theme';
import { getCoverGradient } from '../../utils/palette';
import AuthorizedImage from '../ui/AuthorizedImage';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The generated gradient is the cover of a project without a photo, and the placeholder of one with it. */
export default function ProjectCover({ projectId, coverUrl, isCompact = false, style, children }) {
  return (
    <LinearGradient
      colors={getCoverGradient(projectId)}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.cover, style]}
    >
      <View style={[styles.circle, isCompact ? styles.compactLargeCircle : styles.largeCircle]} />
      <View style={[styles.circle, isCompact ? styles.compactSmallCircle : styles.smallCircle]} />
      {coverUrl && <AuthorizedImage url={coverUrl} variant="thumbnail" style={StyleSheet.absoluteFill} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: '50%',
    backgroundColor: getTint('text', 0.18),
  },
  largeCircle: { width: 220, top: '20%', right: -48 },
  smallCircle: { width: 108, top: -54, right: -24 },
  compactLargeCircle: { width: 48, top: 32, right: -14 },
  compactSmallCircle: { width: 28, top: -12, right: -10 },
});
