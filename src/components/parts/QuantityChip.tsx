import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/common/StatusChip';

/** Only a quantity above 1 stands out, because that is the one a builder can overlook. */
export function QuantityChip({ quantity }: { quantity: number }): ReactElement {
  return (
    <StatusChip
      label={`×${quantity}`}
      tone={quantity > 1 ? 'accent' : 'neutral'}
      style={quantity === 1 && styles.single}
    />
  );
}

const styles = StyleSheet.create({
  single: { backgroundColor: 'transparent' },
});
