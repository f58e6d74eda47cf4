import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { formatPartLabel } from '@/domain/kit';
import type { PartAmbiguity } from '@/domain/partList/types';
import { SPACING } from '@/theme/metrics';

import type { PreviewRow } from './createPreviewRows';
import { PartChipRow } from './PartChipRow';

const NOTICE_STYLES = {
  summary: { icon: CircleCheck, tone: 'success' },
  problem: { icon: CircleAlert, tone: 'accent' },
  omission: { icon: Info, tone: 'warning' },
} as const;

interface AnswerHandler {
  onAnswer(label: string, runnerCode: string): void;
}

export function PreviewRowView({
  row,
  onAnswer,
}: AnswerHandler & { row: PreviewRow }): ReactElement {
  if (row.type === 'parts') return <PartChipRow {...row} />;
  return (
    <View style={[styles.row, row.type === 'section' && styles.sectionRow]}>
      {row.type === 'notice' && <Banner message={row.message} {...NOTICE_STYLES[row.kind]} />}
      {row.type === 'ambiguity' && <AmbiguityCard {...row} onAnswer={onAnswer} />}
      {row.type === 'section' && <SectionTitle title={row.name} detail={row.detail} />}
    </View>
  );
}

function AmbiguityCard({
  label,
  lineNumber,
  candidates,
  onAnswer,
}: PartAmbiguity & AnswerHandler): ReactElement {
  return (
    <Card style={styles.question}>
      <Text variant="label">{`Line ${lineNumber}: which part is ${label}?`}</Text>
      <Row>
        {candidates.map(({ runnerCode, number }) => (
          <Button
            key={runnerCode}
            label={formatPartLabel(runnerCode, number)}
            variant="filled"
            style={styles.answer}
            onPress={() => onAnswer(label, runnerCode)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  sectionRow: { paddingTop: SPACING.sm },
  question: { gap: SPACING.sm, padding: SPACING.md },
  answer: { flex: 1 },
});
