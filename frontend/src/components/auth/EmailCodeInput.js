import { normalizeCode, EMAIL_CODE_LENGTH } from '@kwitek/common';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import FormField from '../ui/FormField';

/** A complete code that is pasted or autofilled after `previousCode` replaces it. */
function parseCode(text, previousCode) {
  const digits = normalizeCode(text).replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= EMAIL_CODE_LENGTH ? appendedDigits : digits).slice(0, EMAIL_CODE_LENGTH);
}

/** One input covers all boxes, so that paste, autofill and backspace work on the whole code. */
export default function EmailCodeInput({ control, onComplete }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'code',
    rules: { validate: (code) => code.length === EMAIL_CODE_LENGTH || t('auth.emailCode.incomplete') },
  });
  const activeIndex = isFocused ? Math.min(value.length, EMAIL_CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const code = parseCode(text, value);
    onChange(code);
    if (code !== value && code.length === EMAIL_CODE_LENGTH) onComplete();
  }

  return (
    <FormField error={error?.message}>
      <View style={styles.boxes}>
        {range(EMAIL_CODE_LENGTH).map((index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.box, error && styles.invalidBox, index === activeIndex && styles.activeBox]}
          >
            <AppText variant="title" maxFontSizeMultiplier={theme.compactFontScale}>
              {value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          ref={ref}
          aria-label={t('auth.emailCode.label')}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: theme.spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surface,
  },
  invalidBox: { borderColor: theme.colors.danger },
  activeBox: { borderColor: theme.colors.accent },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: theme.colors.surface },
});
