import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ManualOrderList } from '@/components/manual/ManualOrderList';
import { describeStep } from '@/components/manual/ManualRow';
import { formatCount } from '@/domain/formatText';
import { type ManualData, useManualData } from '@/hooks/useManualData';
import { useDeleteStep } from '@/hooks/useStepActions';

export function ManualStepsScreen({ route }: StaticScreenProps<{ kitId: string }>): ReactElement {
  const manualQuery = useManualData(route.params.kitId);
  const steps = manualQuery.data?.manual.steps;
  return (
    <Screen>
      <StackHeader title="Manual steps" subtitle={steps && formatCount(steps.length, 'step')} />
      <QueryContent query={manualQuery}>{data => <StepList {...data} />}</QueryContent>
    </Screen>
  );
}

function StepList({ kitId, manual }: ManualData): ReactElement {
  const navigation = useNavigation();
  const deleteStep = useDeleteStep(kitId);
  const openEditor = (stepId?: string): void =>
    navigation.navigate('ManualStepEditor', { kitId, stepId });

  if (manual.steps.length === 0) {
    return (
      <EmptyState
        icon={Crop}
        title="No steps yet"
        message="Drag a rectangle around a drawing and tap its parts. Then you can follow the manual one step at a time."
      >
        <PrimaryButton label="Make steps" icon={Plus} onPress={() => openEditor()} />
      </EmptyState>
    );
  }
  return (
    <>
      <ManualOrderList
        kitId={kitId}
        collection="steps"
        items={manual.steps}
        describeItem={describeStep}
        getMenuItems={step => [
          { label: 'Edit step', icon: Pencil, onPress: () => openEditor(step.id) },
        ]}
        onOpen={step => openEditor(step.id)}
        onDelete={step => void deleteStep(step)}
      />
      <ScreenFooter>
        <PrimaryButton label="Add steps" icon={Plus} onPress={() => openEditor()} />
      </ScreenFooter>
    </>
  );
}
