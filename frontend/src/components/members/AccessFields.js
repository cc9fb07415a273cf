import { isStaff } from '@kwitek/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../ui/FormField';
import SegmentedControl from '../ui/SegmentedControl';
import ProjectsField from './ProjectsField';

const ROLE_ORDER = ['client', 'team', 'admin'];

/** Edits the form values `role` and `projectIds`. */
export default function AccessFields({ control, grantedProjectIds }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'role' });
  const role = field.value;

  return (
    <>
      <FormField
        label={t('members.role')}
        hint={t(`members.roleHints.${role}`)}
        error={fieldState.error?.message}
      >
        <SegmentedControl
          label={t('members.role')}
          options={ROLE_ORDER.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
          value={role}
          onChange={field.onChange}
        />
      </FormField>
      {!isStaff({ role }) && <ProjectsField control={control} grantedProjectIds={grantedProjectIds} />}
    </>
  );
}
