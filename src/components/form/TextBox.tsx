import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii, spacing, typography } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
  newPassword: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { inputMode: 'search', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

export type TextBoxProps = Omit<TextInputProps, 'style'> & {
  accessibilityLabel: string;
  /** Chooses the keyboard, capitalization and autofill. */
  kind?: keyof typeof INPUT_KINDS;
  icon?: IconName;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

/** The bordered input alone. Forms use `FormTextField`, which adds a label and validation. */
export function TextBox({
  kind = 'text',
  icon,
  isInvalid,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: isInvalid ? colors.danger : validBorderColor },
      ]}
    >
      {icon && <Icon name={icon} size={20} color="muted" />}
      <TextInput
        {...INPUT_KINDS[kind]}
        {...props}
        secureTextEntry={isPassword && !isRevealed}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, kind === 'multiline' && styles.multiline, { color: colors.text }]}
      />
      {isPassword && (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
});
