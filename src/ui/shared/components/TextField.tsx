import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';

import { createThemedStyles, fonts, radii, spacing, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const CODE_MASK = [/\d/, /\d/, /\d/, ' ', /\d/, /\d/, /\d/];

interface CodeFieldProps extends TextFieldProps {
  /** Up to six digits, without the separator. */
  value: string;
  onChangeText: (digits: string) => void;
}

/** The field for six-digit sign-in and join codes. */
export function CodeField({ value, onChangeText, ...props }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const masked = useMaskedInputProps({
    value,
    mask: CODE_MASK,
    onChangeText: (_maskedText, digits) => onChangeText(digits),
  });
  return (
    <TextField
      inputMode="numeric"
      placeholder="––– –––"
      maxFontSizeMultiplier={1.3}
      {...props}
      value={masked.value}
      onChangeText={masked.onChangeText}
      style={styles.code}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Past `maxHeight` the input scrolls itself, which keeps the caret above the keyboard.
  multiline: { minHeight: 140, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  code: { fontFamily: fonts.figure, fontSize: 40, letterSpacing: 6, textAlign: 'center' },
}));
