import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import FormField from './FormField';
import Icon from './Icon';
import IconButton from './IconButton';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const PROPS_BY_TYPE = {
  email: { ...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM_PROPS, inputMode: 'url' },
  password: { ...VERBATIM_PROPS, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_PROPS, autoComplete: 'new-password' },
  // One line of text that wraps instead of scrolling sideways. The return key submits it.
  wrappingLine: { multiline: true, returnKeyType: 'done', submitBehavior: 'blurAndSubmit' },
};

export default function FormInput({
  label,
  error,
  hint,
  type = 'text',
  icon,
  trailing,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  const isWrappingLine = type === 'wrappingLine';

  function handleChangeText(text) {
    // A multiline input keeps the line breaks of pasted text.
    onChangeText(isWrappingLine ? text.replace(/[\r\n]+/g, ' ') : text);
  }

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormField label={label} error={error} hint={hint} style={style}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance="dark"
          placeholderTextColor={theme.colors.textMuted}
          cursorColor={theme.colors.accent}
          selectionColor={getTint('accent', 0.6)}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            isWrappingLine && styles.wrappingLine,
            inputProps.multiline && styles.multiline,
          ]}
          {...PROPS_BY_TYPE[type]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.spacing.xs,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.danger },
  icon: { marginLeft: theme.spacing.md, marginRight: -theme.spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.control - 2,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
    fontSize: theme.textStyles.body.fontSize,
    color: theme.colors.text,
  },
  wrappingLine: { maxHeight: 160, paddingVertical: 15 },
  multiline: { minHeight: 96, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
});
