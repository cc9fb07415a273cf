import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from './BottomSheet';
import Button from './Button';
import SectionTitle from './SectionTitle';
import SelectionMark from './SelectionMark';
import SheetRow from './SheetRow';

/** With `isMultiple`, `value` is an array and the sheet stays open after each `onChange`. */
export default function OptionSheet({
  options,
  sections = [{ options }],
  value,
  isMultiple = false,
  onChange,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function selectOption(optionValue) {
    if (isMultiple) {
      onChange(xor(value, [optionValue]));
      return;
    }
    onClose();
    onChange(optionValue);
  }

  function renderOption({ value: optionValue, color, ...rowProps }) {
    const isSelected = isMultiple ? value.includes(optionValue) : value === optionValue;
    return (
      <SheetRow
        key={String(optionValue)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        iconColor={color}
        trailing={<SelectionMark isSelected={isSelected} isMultiple={isMultiple} />}
        onPress={() => selectOption(optionValue)}
        {...rowProps}
      />
    );
  }

  return (
    <BottomSheet
      onClose={onClose}
      footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
      {...sheetProps}
    >
      {sections
        .filter((section) => section.options.length > 0)
        .map((section, index) => (
          <View key={index}>
            {Boolean(section.title) && <SectionTitle>{section.title}</SectionTitle>}
            {section.options.map(renderOption)}
          </View>
        ))}
      {children}
    </BottomSheet>
  );
}
