import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateGoalMutation, useUpdateGoalMutation } from '../../api/goal.api';
import { useProject } from '../../hooks/projects/useProject';
import { useRecordForm } from '../forms/useRecordForm';
import Button from '../ui/Button';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import DeadlineField from './DeadlineField';
import DeleteGoalRow from './DeleteGoalRow';

const DEFAULT_DEADLINE_HOUR = 18;

function getInitialValues(goal) {
  return {
    title: goal?.title ?? '',
    description: goal?.description ?? '',
    deadline: goal?.deadline ?? setHours(addWeeks(startOfToday(), 1), DEFAULT_DEADLINE_HOUR).toISOString(),
  };
}

/** Creates a goal in `projectId`, or edits `goal`. */
export default function GoalForm({ projectId, goal, onDelete }) {
  const { t } = useTranslation();
  const { data: project } = useProject(projectId);
  const [createGoal] = useCreateGoalMutation();
  const [updateGoal] = useUpdateGoalMutation();
  const form = useForm({ defaultValues: getInitialValues(goal) });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: !goal,
    createRecord: (body) => createGoal({ projectId, ...body }).unwrap(),
    updateRecord: (body, { id } = goal) => updateGoal({ goalId: id, ...body }).unwrap(),
  });

  return (
    <FormScreen
      header={
        <ScreenHeader title={t(goal ? 'goals.edit' : 'goals.new')} subtitle={project?.name} hasCloseButton />
      }
      footer={
        <Button
          label={t(goal ? 'common.save' : 'goals.create')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <TitleDescriptionFields form={form} keyPrefix="goals" autoFocus={!goal} />
      <DeadlineField control={form.control} />
      {goal && <DeleteGoalRow goal={goal} onDelete={onDelete} />}
      {overlays}
    </FormScreen>
  );
}
