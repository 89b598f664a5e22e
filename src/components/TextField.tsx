import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  textStyles,
  type TextVariant,
} from '../design/tokens';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  variant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isInvalid,
  variant = 'input',
  leading,
  trailing,
  style,
  ...props
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  // A line height moves the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={colors.selection}
        returnKeyType="done"
        submitBehavior="submit"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, fontSize }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function FieldError({ message }: { message: string | null }) {
  useAnnouncement(message);
  if (message === null) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  focused: {
    backgroundColor: colors.background,
    borderColor: colors.accent,
    boxShadow: shadows.focusRing,
  },
  invalid: { borderColor: colors.danger, boxShadow: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    // The container draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
