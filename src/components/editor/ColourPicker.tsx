import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RUNNER_COLOURS } from '@/domain/runnerColours';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getRunnerSwatch } from '@/theme/runnerSwatches';
import { createThemedStyles } from '@/theme/ThemeContext';

const NO_COLOUR_LABEL = 'No colour';

interface ColourPickerProps {
  selectedColour: string | null;
  onSelect(colour: string | null): void;
}

export function ColourPicker({ selectedColour, onSelect }: ColourPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Text variant="label">
        Colour
        <Text
          variant="label"
          color="textSecondary"
        >{` · ${selectedColour ?? NO_COLOUR_LABEL}`}</Text>
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {[null, ...RUNNER_COLOURS].map(colour => {
          const { fill, text } = getRunnerSwatch(colour);
          const isSelected = colour?.toLowerCase() === selectedColour?.toLowerCase();
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-label={colour ?? NO_COLOUR_LABEL}
              aria-checked={isSelected}
              style={[styles.target, isSelected && styles.selected]}
              onPress={() => onSelect(colour)}
            >
              <View style={[styles.swatch, { backgroundColor: fill }]}>
                {colour === null && <Ban color={text} size={18} />}
                {colour !== null && isSelected && <Check color={text} size={18} strokeWidth={3} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, paddingTop: SPACING.sm },
  target: { width: 48, height: 48, padding: 5, borderRadius: RADIUS.full },
  selected: { padding: 3, borderWidth: 2, borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: RADIUS.full,
  },
}));
