import { useOverlay } from '../../hooks/useOverlay';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';

/**
 * A row that shows `valueText`, or else the label of the chosen option. `onChange` is called only for a
 * different value. `children` follow the options in the sheet.
 */
export default function OptionRow({ label, options, value, valueText, onChange, children, ...rowProps }) {
  const optionSheet = useOverlay();

  return (
    <>
      <ListRow
        label={label}
        value={valueText ?? options.find((option) => option.value === value)?.label}
        onPress={optionSheet.showOverlay}
        {...rowProps}
      />
      <OptionSheet
        {...optionSheet.props}
        title={label}
        options={options}
        value={value}
        onChange={(newValue) => newValue !== value && onChange(newValue)}
      >
        {children}
      </OptionSheet>
    </>
  );
}
