import { validateText } from '@kwitek/common';
import { useController } from 'react-hook-form';
import { createFieldRules } from '../../utils/forms';
import FormInput from './FormInput';

/** A FormInput bound to react-hook-form, validated by an entry of TEXT_RULES or by `validate(text)`. */
export default function ControlledInput({
  control,
  name,
  textRule = {},
  validate = (text) => validateText(text, textRule),
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: createFieldRules((text) => validate(text)) });

  return (
    <FormInput
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
