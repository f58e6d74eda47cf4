import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row role="alert">
      <Icon icon={CircleAlert} color="accentText" size={16} />
      <Text variant="detail" color="accentText" style={styles.error}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  error: { flex: 1 },
}));
