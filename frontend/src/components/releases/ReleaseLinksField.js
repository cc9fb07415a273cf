import { MAX_RELEASE_LINK_COUNT, validateLink } from '@kwitek/common';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';
import FormField from '../ui/FormField';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import RemoveButton from '../ui/RemoveButton';

/** Edits the value `links` of a react-hook-form `form`: an array of `{url}`, where `url` may be blank. */
export default function ReleaseLinksField({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });
  const { errors } = useFormState({ control, name: 'links' });

  function addLink() {
    // The error for a release without attachments is shown on `files`.
    form.clearErrors('files');
    append({ url: '' });
  }

  return (
    <FormField label={t('releases.links')} error={errors.links?.message}>
      {fields.map((field, index) => (
        <ControlledInput
          key={field.id}
          control={control}
          name={`links.${index}.url`}
          validate={validateLink}
          type="url"
          aria-label={t('releases.linkNumber', { number: index + 1 })}
          placeholder="staging.example.com"
          returnKeyType="done"
          trailing={
            <RemoveButton
              label={t('releases.removeLink', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_RELEASE_LINK_COUNT && (
        <ListGroup>
          <ListRow
            icon="link-outline"
            color="accent"
            label={t('releases.addLink')}
            hasChevron={false}
            onPress={addLink}
          />
        </ListGroup>
      )}
    </FormField>
  );
}
