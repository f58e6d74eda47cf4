import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/theme/metrics';

const EXAMPLES = [
  { text: 'A-3, B-14 x2', meaning: 'One A-3 and two B-14. “a3 b14x2” works too.' },
  { text: 'A: 1-4, 7', meaning: 'A-1 to A-4, and A-7.' },
  { text: 'Right Leg: A-3 B1-17', meaning: 'A section and its parts. New runners are created.' },
  { text: 'Section,Runner,Part,Qty', meaning: 'Rows from a spreadsheet or a CSV file.' },
];

export function NotationGuide(): ReactElement {
  return (
    <View style={styles.guide}>
      <SectionTitle title="Ways to write it" />
      <Card>
        {EXAMPLES.map(({ text, meaning }, index) => (
          <Fragment key={text}>
            {index > 0 && <Divider />}
            <View style={styles.example}>
              <Text variant="code">{text}</Text>
              <Text variant="detail" color="textSecondary">
                {meaning}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACING.sm },
  example: { gap: 2, padding: SPACING.md },
});
