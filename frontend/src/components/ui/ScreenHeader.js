import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: theme.compactFontScale };

export default function ScreenHeader({ title, subtitle, hasCloseButton = false, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={hasCloseButton ? 'close' : 'chevron-back'}
        iconSize={26}
        label={hasCloseButton ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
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
      <View style={styles.action}>{action}</View>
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
  titles: { flex: 1 },
  text: { textAlign: 'center' },
  action: { minWidth: theme.sizes.touchTarget },
});
