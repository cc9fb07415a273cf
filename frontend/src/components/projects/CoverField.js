import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import SinglePhotoField from '../photos/SinglePhotoField';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ProjectCover from './ProjectCover';

const UNSAVED_PROJECT_ID = 'new';

export default function CoverField({ form, project }) {
  const { t } = useTranslation();
  const projectId = project?.id ?? UNSAVED_PROJECT_ID;

  function renderPreview(coverUrl) {
    if (project || coverUrl)
      return <ProjectCover projectId={projectId} coverUrl={coverUrl} style={styles.cover} />;

    return (
      <View style={[styles.cover, styles.placeholder]}>
        <Icon name="image-outline" size={28} />
        <AppText variant="label" color="textMuted">
          {t('projects.addCover')}
        </AppText>
      </View>
    );
  }

  if (project?.archived) return renderPreview(project.coverUrl);

  return (
    <SinglePhotoField
      form={form}
      name="coverUrl"
      pickerKey={`cover:${projectId}`}
      label={t('projects.cover')}
      renderPreview={renderPreview}
      badgeInset={theme.spacing.md}
    />
  );
}

const styles = StyleSheet.create({
  cover: { height: 112, borderRadius: theme.radii.lg },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: getTint('textMuted', 0.4),
    backgroundColor: theme.colors.surface,
  },
});
