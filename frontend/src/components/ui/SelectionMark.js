import Icon from './Icon';

/** The trailing icon of a radio row or, with `isMultiple`, of a checkbox row. */
export default function SelectionMark({ isSelected, isMultiple = false }) {
  if (!isSelected) return isMultiple && <Icon name="ellipse-outline" size={24} />;
  return <Icon name={isMultiple ? 'checkmark-circle' : 'checkmark'} size={24} color="accent" />;
}
