import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import IconButton from '../ui/IconButton';
import OptionSheet from '../ui/OptionSheet';
import Pill from '../ui/Pill';
import SegmentedControl from '../ui/SegmentedControl';

function CalendarToolbar({ viewNames, viewName, projects, selectedProject, onChangeView, onChangeProject }) {
  const { t } = useTranslation();
  const filterSheet = useOverlay();

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <SegmentedControl
          label={t('calendar.view')}
          options={viewNames.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={viewName}
          onChange={onChangeView}
          style={styles.viewControl}
        />
        {projects.length > 1 && (
          <IconButton
            icon="funnel-outline"
            iconSize={18}
            variant={selectedProject ? 'selected' : 'filled'}
            label={t('calendar.filter.title')}
            onPress={filterSheet.showOverlay}
          />
        )}
      </View>
      {selectedProject && (
        <View style={styles.row}>
          <Pill
            icon="close"
            label={selectedProject.name}
            aria-label={t('calendar.filter.clear', { projectName: selectedProject.name })}
            isSelected
            onPress={() => onChangeProject(null)}
          />
        </View>
      )}
      <OptionSheet
        {...filterSheet.props}
        title={t('calendar.filter.title')}
        options={[
          { value: null, label: t('calendar.filter.allProjects') },
          ...projects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selectedProject?.id ?? null}
        onChange={onChangeProject}
      />
    </View>
  );
}

export default memo(CalendarToolbar);

const styles = StyleSheet.create({
  toolbar: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  viewControl: { flex: 1 },
});
