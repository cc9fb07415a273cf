import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { copyText } from '../../utils/clipboard';
import IconButton from '../ui/IconButton';

const ICON_PROPS = { iconSize: 20, color: 'textMuted' };

/** A row of `children`, the main action for an unsent `text`, followed by Copy and Delete. */
export default function UnsentActions({ text, onDelete, style, children }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.actions, style]}>
      {children}
      {Boolean(text) && (
        <IconButton
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyText(text)}
          {...ICON_PROPS}
        />
      )}
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} {...ICON_PROPS} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.xs },
});
