import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import ProjectTab from './ProjectTab';

export default function ProjectTabBar({ projectId, tabs, selectedTab, onSelect }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <ProjectTab
          key={tab}
          projectId={projectId}
          tab={tab}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: theme.colors.border },
});
