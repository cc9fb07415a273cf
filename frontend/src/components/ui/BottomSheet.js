import { StyleSheet } from 'react-native';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

export default function BottomSheet({ isVisible = true, onClose, ...panelProps }) {
  if (!isVisible) return null;

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
});
