import { isEqual, pickBy } from 'es-toolkit';
import i18n from '../locales';

export function getFieldErrorText({ code, limit }) {
  return i18n.t([`forms.fieldErrors.${code}`, `fieldErrors.${code}`, 'fieldErrors.invalid'], { limit });
}

/** Adapts `validate(value, formValues)`, which returns null or `{code, limit?}`, to react-hook-form rules. */
export function createFieldRules(validate) {
  return {
    validate: (value, formValues) => {
      const fieldError = validate(value, formValues);
      return fieldError ? getFieldErrorText(fieldError) : true;
    },
  };
}

/** An edit sends only these fields, so that concurrent edits of different fields both succeed. */
export function getChangedFields(values, initialValues) {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
}

/** Returns the input props that make the return key focus the field `name` and keep the keyboard open. */
export function getNextFieldProps(form, name) {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}
