import { compact } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import Chip from '../ui/Chip';
import ListRow from '../ui/ListRow';

// In a narrower window at the default font size, a chip leaves the label too little width for whole words.
const MIN_WINDOW_WIDTH_FOR_CHIP = 360;

/** A ListRow with a `status` of `{label, icon, color}`: a chip at its end, or else a line under its label. */
export default function StatusRow({ status, description, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();
  const statusProps =
    width >= MIN_WINDOW_WIDTH_FOR_CHIP * fontScale
      ? { description, trailing: <Chip {...status} /> }
      : { description: compact([description, status.label]).join(' · '), descriptionColor: status.color };

  return <ListRow labelLineCount={2} hasChevron={false} {...statusProps} {...rowProps} />;
}
