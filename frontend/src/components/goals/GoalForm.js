import { TEXT_RULES } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { addWeeks, setHours, startOfToday } from 'date-fns';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateGoalMutation, useUpdateGoalMutation } from '../../api/goal.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOverlay } from '../../hooks/useOverlay';
import { getChangedFields, getNextFieldProps } from '../../utils/forms';
import ConfirmDialog from '../ui/ConfirmDialog';
import ControlledInput from '../ui/ControlledInput';
import DateTimePills from '../ui/DateTimePills';
import DiscardGuard from '../ui/DiscardGuard';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ScreenHeader from '../ui/ScreenHeader';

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
  const deleteDialog = useOverlay();
  const [createGoal] = useCreateGoalMutation();
  const [updateGoal] = useUpdateGoalMutation();
  const [initialValues] = useState(() => getInitialValues(goal));
  const form = useForm({ defaultValues: initialValues });
  const deadline = useController({ control: form.control, name: 'deadline' });

  async function saveGoal(values, { idempotencyKey }) {
    if (!goal) return createGoal({ projectId, ...values, idempotencyKey }).unwrap();

    const changes = getChangedFields(values, initialValues);
    return Object.keys(changes).length > 0 ? updateGoal({ goalId: goal.id, ...changes }).unwrap() : goal;
  }

  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveGoal, {
    onSuccess: () => navigation.goBack(),
  });

  const saveButton = <HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />;

  return (
    <FormScreen
      header={
        <ScreenHeader title={t(goal ? 'goals.edit' : 'goals.new')} hasCloseButton action={saveButton} />
      }
    >
      <ControlledInput
        control={form.control}
        name="title"
        textRule={TEXT_RULES.title}
        label={t('goals.title')}
        placeholder={t('goals.titlePlaceholder')}
        autoFocus={!goal}
        {...getNextFieldProps(form, 'description')}
      />
      <ControlledInput
        control={form.control}
        name="description"
        textRule={TEXT_RULES.description}
        label={t('goals.description')}
        placeholder={t('goals.descriptionPlaceholder')}
        multiline
      />
      <ListGroup error={deadline.fieldState.error?.message}>
        <ListRow
          icon="flag-outline"
          label={t('goals.deadline')}
          trailing={
            <DateTimePills
              label={t('goals.deadline')}
              value={new Date(deadline.field.value)}
              onChange={(date) => deadline.field.onChange(date.toISOString())}
            />
          }
        />
      </ListGroup>
      {goal && (
        <ListGroup>
          <ListRow
            icon="trash-outline"
            color="danger"
            label={t('goals.delete')}
            hasChevron={false}
            onPress={deleteDialog.showOverlay}
          />
          <ConfirmDialog
            {...deleteDialog.props}
            title={t('goals.deleteTitle')}
            message={t('goals.deleteMessage', { title: goal.title })}
            confirmLabel={t('goals.delete')}
            onConfirm={onDelete}
          />
        </ListGroup>
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}
