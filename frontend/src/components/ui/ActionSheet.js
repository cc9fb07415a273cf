import { compact } from 'es-toolkit';
import { View } from 'react-native';
import BottomSheet from './BottomSheet';
import SheetRow from './SheetRow';

/** Falsy entries of `actions` are skipped, so that a caller can write `isAllowed && {…}`. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function renderAction({ isDestructive = false, onPress, ...rowProps }) {
    function handlePress() {
      onClose();
      onPress();
    }

    return (
      <SheetRow
        key={rowProps.label}
        color={isDestructive ? 'danger' : undefined}
        onPress={handlePress}
        {...rowProps}
      />
    );
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View>{compact(actions).map(renderAction)}</View>
    </BottomSheet>
  );
}
