import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/theme/metrics';

interface ImportSectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function ImportSection({ title, hint, children }: ImportSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <SectionTitle title={title} />
        {hint !== undefined && (
          <Text variant="detail" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
