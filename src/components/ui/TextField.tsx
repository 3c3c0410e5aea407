import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, typography } from '../../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** 'filled' is for search and note fields: only screen readers get the label. */
  variant?: 'outlined' | 'filled';
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  right?: ReactNode;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const passwordProps: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function TextField({
  label,
  variant = 'outlined',
  hint,
  error,
  icon: Icon,
  right,
  isPassword = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isFilled = variant === 'filled';

  return (
    <View style={[styles.field, containerStyle]}>
      {!isFilled && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFilled && styles.filled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Icon && (
          <Icon color={colors.textSecondary} size={18} style={styles.icon} />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && passwordProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {right && <View style={styles.right}>{right}</View>}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword'
            )}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  filled: {
    minHeight: sizes.touchTarget + 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md + 2, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    color: colors.textPrimary,
    fontSize: typography.body.fontSize,
  },
  multiline: { textAlignVertical: 'top', paddingVertical: spacing.md },
  right: { marginRight: spacing.md + 2 },
  reveal: { marginRight: spacing.xs },
});
