import { TEXT_RULES } from '@kwitek/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '../../utils/forms';
import ControlledInput from '../ui/ControlledInput';
import FormField from '../ui/FormField';
import ListGroup from '../ui/ListGroup';
import SegmentedControl from '../ui/SegmentedControl';
import OptionRow from './OptionRow';

const DURATION_MINUTES = [15, 30, 60];
const PROJECT_RULES = createFieldRules((projectId) => (projectId ? null : { code: 'required' }));

/** The title, project and duration of a new call. The project is a field only if `projects` has another. */
export default function CallFields({ control, projects }) {
  const { t } = useTranslation();
  const { field: durationField } = useController({ control, name: 'durationMinutes' });
  const { field: projectField, fieldState } = useController({
    control,
    name: 'projectId',
    rules: PROJECT_RULES,
  });
  const durationLabel = t('proposals.fields.durationMinutes');

  return (
    <>
      <ControlledInput
        control={control}
        name="title"
        type="wrappingLine"
        label={t('proposals.fields.title')}
        placeholder={t('proposals.titlePlaceholder')}
        textRule={TEXT_RULES.title}
      />
      {projects.some(({ id }) => id !== projectField.value) && (
        <ListGroup error={fieldState.error?.message}>
          <OptionRow
            icon="albums-outline"
            label={projectField.value ? t('meetings.fields.project') : t('proposals.chooseProject')}
            options={projects.map(({ id, name }) => ({ value: id, label: name }))}
            value={projectField.value}
            onChange={projectField.onChange}
          />
        </ListGroup>
      )}
      <FormField label={durationLabel}>
        <SegmentedControl
          label={durationLabel}
          options={DURATION_MINUTES.map((minutes) => ({
            value: minutes,
            label: t('proposals.minutes', { minutes }),
          }))}
          value={durationField.value}
          onChange={durationField.onChange}
        />
      </FormField>
    </>
  );
}
