import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CardRow } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/overlay/Sheet';
import { type DefectKind, formatDefect } from '@/domain/partDefect';
import { sumQuantity } from '@/domain/partIndex';
import type { PartGroup } from '@/domain/runnerGroups';
import type { BuildData } from '@/hooks/useBuild';
import { useDefects } from '@/hooks/useDefects';
import { useManual } from '@/hooks/useKit';
import { SPACING } from '@/theme/metrics';

import { DefectSheet } from './DefectSheet';
import { PartTitle } from './PartTitle';
import { PartUsageRow } from './PartUsageRow';

interface PartSheetProps extends BuildData {
  part: PartGroup;
  onDismiss(): void;
}

/** Shows where a part goes in the whole kit, and leads on to flagging it. */
export function PartSheet({
  build: { buildId, kitId },
  partIndex,
  part,
  onDismiss,
}: PartSheetProps): ReactElement {
  const manualQuery = useManual(kitId);
  const defect = useDefects(buildId).data?.[part.partId];
  const [chosenKind, setChosenKind] = useState<DefectKind | null>(null);
  const entries = partIndex.entriesByPartId[part.partId] ?? [];

  if (chosenKind !== null) {
    return (
      <DefectSheet
        buildId={buildId}
        part={part}
        defect={defect}
        initialKind={chosenKind}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title="Where it goes"
      onDismiss={onDismiss}
      footer={defect ? undefined : <FlagButtons onChoose={setChosenKind} />}
    >
      {defect && (
        <Banner
          icon={Flag}
          tone="warning"
          message={formatDefect(defect)}
          action={{ label: 'Edit flag', onPress: () => setChosenKind(defect.kind) }}
        />
      )}
      <QueryContent query={manualQuery}>
        {({ steps }) => (
          <View>
            <CardRow isFirst isLast={false} style={styles.title}>
              <PartTitle part={{ ...part, totalQuantity: sumQuantity(entries) }} />
            </CardRow>
            {entries.map((entry, index) => (
              <PartUsageRow
                key={entry.sectionId}
                buildId={buildId}
                entry={entry}
                steps={steps}
                isLast={index === entries.length - 1}
                onNavigate={onDismiss}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}

function FlagButtons({ onChoose }: { onChoose(kind: DefectKind): void }): ReactElement {
  return (
    <Row isWrapping>
      <Button
        label="Flag missing"
        icon={CircleQuestionMark}
        style={styles.button}
        onPress={() => onChoose('missing')}
      />
      <Button
        label="Flag broken"
        icon={Unlink}
        style={styles.button}
        onPress={() => onChoose('broken')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.md },
  button: { flexGrow: 1 },
});
