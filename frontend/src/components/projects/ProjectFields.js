import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';
import ClientsField from './ClientsField';
import CoverField from './CoverField';
import WorkspaceField from './WorkspaceField';

/** `project` is absent for a new project. An archived one can only be moved, or lose clients. */
export default function ProjectFields({ form, project }) {
  const { t } = useTranslation();
  const isArchived = project?.archived ?? false;

  return (
    <>
      <CoverField form={form} project={project} />
      <ControlledInput
        control={form.control}
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        textRule={TEXT_RULES.projectName}
        readOnly={isArchived}
        autoFocus={!project}
        returnKeyType="done"
      />
      <WorkspaceField control={form.control} />
      <ClientsField control={form.control} project={project} />
    </>
  );
}
