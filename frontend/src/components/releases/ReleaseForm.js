import { compact } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateReleaseMutation, useUpdateReleaseMutation } from '../../api/release.api';
import { useProject } from '../../hooks/projects/useProject';
import { useUploads } from '../../hooks/useUploads';
import { useRecordForm } from '../forms/useRecordForm';
import Button from '../ui/Button';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import ReleaseFilesField from './ReleaseFilesField';
import ReleaseLinksField from './ReleaseLinksField';

function toFormValues({ title = '', note, files = [], links = [] } = {}) {
  return { title, note: note ?? '', files, links: links.map((url) => ({ url })) };
}

function toRequestFields({ files, links, ...texts }) {
  return {
    ...texts,
    files: files.map(({ url }) => ({ url })),
    links: compact(links.map(({ url }) => url.trim())),
  };
}

/** Creates a release in `projectId`, or edits `release`. */
export default function ReleaseForm({ projectId, release }) {
  const { t } = useTranslation();
  const { data: project } = useProject(projectId);
  const [createRelease] = useCreateReleaseMutation();
  const [updateRelease] = useUpdateReleaseMutation();
  const form = useForm({ defaultValues: toFormValues(release) });
  const setFiles = (files) => form.setValue('files', files, { shouldDirty: true });
  const mediaUploads = useUploads((file) => setFiles([...form.getValues('files'), file]));

  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: !release,
    toFields: toRequestFields,
    createRecord: (body) => createRelease({ projectId, ...body }).unwrap(),
    updateRecord: (body, { id } = release) => updateRelease({ releaseId: id, ...body }).unwrap(),
    guardProps: { hasChanges: form.formState.isDirty || mediaUploads.uploads.length > 0 },
  });

  function handleSubmitPress() {
    // An error of `files` has no input to focus, so the keyboard would cover it.
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(release ? 'releases.edit' : 'releases.new')}
          subtitle={project?.name}
          hasCloseButton
        />
      }
      footer={
        <Button
          label={t(release ? 'common.save' : 'releases.publish')}
          isLoading={isSubmitting}
          onPress={handleSubmitPress}
        />
      }
    >
      <TitleDescriptionFields form={form} keyPrefix="releases" descriptionName="note" autoFocus={!release} />
      <ReleaseFilesField form={form} mediaUploads={mediaUploads} onChange={setFiles} />
      <ReleaseLinksField form={form} />
      {overlays}
    </FormScreen>
  );
}
