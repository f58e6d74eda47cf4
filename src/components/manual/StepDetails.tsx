import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { PartChip } from '@/components/kit/PartChip';
import type { IndexedStep } from '@/domain/manual/manualIndex';
import type { PartEntry } from '@/domain/partIndex';
import { getPartProgress, type PartProgress } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

import { PositionHeading } from './PositionHeading';

const PART_STATES = {
  notCut: { description: 'not cut', mark: null },
  cut: { description: 'cut', mark: <Icon icon={Scissors} color="warningText" size={15} /> },
  cleaned: { description: 'cleaned', mark: <Icon icon={Sparkles} color="infoText" size={15} /> },
  done: {
    description: 'cut and cleaned',
    mark: <Icon icon={CircleCheck} color="successText" size={16} strokeWidth={2.5} />,
  },
};

interface StepDetailsProps {
  buildId: string;
  step: IndexedStep;
  stepCount: number;
}

export function StepDetails({ buildId, step, stepCount }: StepDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { sectionId, entries } = step;
  return (
    <>
      <PositionHeading
        title={`Step ${step.stepNo}`}
        totalCount={stepCount}
        detail={step.sectionName}
      >
        <Button
          label="Go to parts"
          icon={Scissors}
          onPress={() => navigation.navigate('SectionParts', { buildId, sectionId }, { pop: true })}
        />
      </PositionHeading>
      <ScrollView key={step.id} tabIndex={0} persistentScrollbar>
        {entries.length === 0 ? (
          <Text color="textSecondary" isCompact>
            No parts are listed for this step.
          </Text>
        ) : (
          <View role="list" style={styles.chips}>
            {entries.map(entry => (
              <StepPartChip key={entry.partId} buildId={buildId} entry={entry} />
            ))}
          </View>
        )}
      </ScrollView>
    </>
  );
}

function StepPartChip({ buildId, entry }: { buildId: string; entry: PartEntry }): ReactElement {
  const state = useProgress(buildId, progress => getPartState(getPartProgress(progress, entry)));
  const { description, mark } = PART_STATES[state];
  return (
    <View accessible role="listitem" aria-label={`${entry.label}, ${description}`}>
      <PartChip label={entry.label} runnerColour={entry.runner.colour} accessory={mark} />
    </View>
  );
}

function getPartState({ cut, cleaned }: PartProgress): keyof typeof PART_STATES {
  if (cut) return cleaned ? 'done' : 'cut';
  return cleaned ? 'cleaned' : 'notCut';
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
