import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import IconButton from '../ui/IconButton';
import OptionSheet from '../ui/OptionSheet';
import Pill from '../ui/Pill';
import SegmentedControl from '../ui/SegmentedControl';
import SwitchRow from '../ui/SwitchRow';

function CalendarToolbar({
  viewNames,
  viewName,
  projects,
  selectedProject,
  isOnlyMine,
  onChangeView,
  onChangeProject,
  onChangeOnlyMine,
}) {
  const { t } = useTranslation();
  const filterSheet = useOverlay();
  const isFiltered = isOnlyMine || Boolean(selectedProject);
  const { hasTeam } = usePanelAudience();
  const hasOnlyMineRow = hasTeam || isOnlyMine;
  const hasProjectOptions = projects.length > 1;
  const projectOptions = [
    { value: null, label: t('calendar.filter.allProjects') },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function renderFilterPill(label, onPress) {
    return (
      <Pill
        icon="close"
        label={label}
        aria-label={t('calendar.filter.clear', { label })}
        isSelected
        onPress={onPress}
      />
    );
  }

  const onlyMineRow = (
    <SwitchRow
      label={t('calendar.filter.onlyMine')}
      description={t('calendar.filter.onlyMineHint')}
      isChecked={isOnlyMine}
      onChange={onChangeOnlyMine}
      style={styles.switchRow}
    />
  );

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
        {(hasOnlyMineRow || hasProjectOptions) && (
          <IconButton
            icon="funnel-outline"
            iconSize={18}
            variant={isFiltered ? 'selected' : 'filled'}
            label={t('calendar.filter.title')}
            onPress={filterSheet.showOverlay}
          />
        )}
      </View>
      {isFiltered && (
        <View style={styles.row}>
          {isOnlyMine && renderFilterPill(t('calendar.filter.onlyMine'), () => onChangeOnlyMine(false))}
          {selectedProject && renderFilterPill(selectedProject.name, () => onChangeProject(null))}
        </View>
      )}
      <OptionSheet
        {...filterSheet.props}
        title={t('calendar.filter.title')}
        header={hasOnlyMineRow && onlyMineRow}
        options={hasProjectOptions ? projectOptions : []}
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
  switchRow: { borderTopWidth: 0, borderRadius: theme.radii.md, backgroundColor: theme.colors.surfaceRaised },
});
