import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

// As in a native navigation bar, the font does not scale, so that a title fits beside the action.
const SINGLE_LINE_PROPS = { numberOfLines: 1, allowFontScaling: false };

export default function ScreenHeader({ title, subtitle, hasCloseButton = false, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionWidth, setActionWidth] = useState(theme.sizes.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.backButton, { maxWidth: actionWidth }]}>
        <IconButton
          icon={hasCloseButton ? 'close' : 'chevron-back'}
          iconSize={26}
          label={hasCloseButton ? t('common.close') : t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="heading" style={styles.text} {...SINGLE_LINE_PROPS}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted" style={styles.text} {...SINGLE_LINE_PROPS}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)} style={styles.action}>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.xs,
  },
  // Grows to the action's width before the titles grow, which centres them wherever they leave room.
  backButton: { flexGrow: 1000, minWidth: theme.sizes.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1 },
  text: { textAlign: 'center' },
  action: { minWidth: theme.sizes.touchTarget },
});
