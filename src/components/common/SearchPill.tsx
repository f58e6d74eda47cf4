import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchPillProps extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchPill({ label, ...props }: SearchPillProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <Row style={styles.pill}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchTextLength}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="accent"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    height: 54,
    paddingLeft: SPACING.base,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
