import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHECKBOX_TOUCH_TARGET, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type CheckState = boolean | 'mixed';

interface CheckMarkProps {
  checked: CheckState;
  color?: 'accent' | 'done';
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ checked, color = 'accent' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked === false ? styles.unchecked : styles[color]]}>
      {checked !== false && (
        <Icon icon={checked === true ? Check : Minus} color="checkMark" strokeWidth={3} />
      )}
    </View>
  );
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function Checkbox({ label, checked, color, ...props }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={styles.target}
      {...props}
    >
      <CheckMark checked={checked} color={color} />
    </Touchable>
  );
}

/** Wide enough for the column title "Cleaned" above it. */
export const CHECKBOX_WIDTH = 56;

const useStyles = createThemedStyles(colors => ({
  target: {
    width: CHECKBOX_WIDTH,
    minHeight: CHECKBOX_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  unchecked: { borderWidth: 2, borderColor: colors.controlBorder },
  accent: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.done },
}));
