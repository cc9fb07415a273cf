import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { getNextFieldProps } from '../../utils/forms';
import ControlledInput from './ControlledInput';

/**
 * Edits the values `title` and `descriptionName` of a react-hook-form `form`.
 * A field's label is the translation `<keyPrefix>.<name>`, and its placeholder `<keyPrefix>.<name>Placeholder`.
 */
export default function TitleDescriptionFields({
  form,
  keyPrefix,
  descriptionName = 'description',
  autoFocus = false,
}) {
  const { t } = useTranslation();

  function getFieldProps(name) {
    return {
      control: form.control,
      name,
      label: t(`${keyPrefix}.${name}`),
      placeholder: t(`${keyPrefix}.${name}Placeholder`),
    };
  }

  return (
    <>
      <ControlledInput
        {...getFieldProps('title')}
        {...getNextFieldProps(form, descriptionName)}
        type="wrappingLine"
        textRule={TEXT_RULES.title}
        autoFocus={autoFocus}
      />
      <ControlledInput {...getFieldProps(descriptionName)} textRule={TEXT_RULES.description} multiline />
    </>
  );
}
