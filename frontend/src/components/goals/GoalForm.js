import { useNavigation } from '@react-navigation/native';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateGoalMutation, useUpdateGoalMutation } from '../../api/goal.api';
import { useProject } from '../../hooks/projects/useProject';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getChangedFields } from '../../utils/forms';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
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
  const navigation = useNavigation();
  const { data: project } = useProject(projectId);
  const [createGoal] = useCreateGoalMutation();
  const [updateGoal] = useUpdateGoalMutation();
  const form = useForm({ defaultValues: getInitialValues(goal) });
  const { defaultValues, isDirty } = form.formState;
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveGoal, {
    onSuccess: () => navigation.goBack(),
  });

  function saveGoal(values, { idempotencyKey }) {
    if (!goal) return createGoal({ projectId, ...values, idempotencyKey }).unwrap();
    if (!isDirty) return goal;
    return updateGoal({ goalId: goal.id, ...getChangedFields(values, defaultValues) }).unwrap();
  }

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
      <DiscardGuard hasChanges={isDirty && !isSaved} />
    </FormScreen>
  );
}
