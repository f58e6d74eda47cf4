import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { ScreenFooter } from '@/components/common/Screen';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { StackHeader } from '@/components/common/StackHeader';
import type { ManualMode } from '@/domain/build';
import {
  changeMode,
  getPagination,
  type ManualPosition,
  moveToIndex,
} from '@/domain/manual/position';
import { useAddPages } from '@/hooks/useAddPages';
import type { ManualData } from '@/hooks/useManualData';

import { ContentsDrawer } from './ContentsDrawer';
import { ManualCanvas } from './ManualCanvas';
import { PageDetails } from './PageDetails';
import { ReaderLayout } from './ReaderLayout';
import { StepDetails } from './StepDetails';

const MODE_SEGMENTS: Segment<ManualMode>[] = [
  { value: 'pages', label: 'Pages' },
  { value: 'steps', label: 'Steps' },
];

interface ManualReaderProps {
  buildId: string;
  kitName: string;
  data: ManualData;
  position: ManualPosition;
  onMove(position: ManualPosition): void;
}

export function ManualReader({
  buildId,
  kitName,
  data,
  position,
  onMove,
}: ManualReaderProps): ReactElement {
  const { kitId, manual } = data;
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const { showAddMenu } = useAddPages(kitId, manual.pages.length);
  const selectIndex = (index: number): void => onMove(moveToIndex(manual, position, index));

  return (
    <>
      <ReaderLayout
        header={
          <StackHeader title="Manual" subtitle={kitName}>
            <IconButton label="Contents" icon={List} onPress={() => setIsContentsOpen(true)} />
          </StackHeader>
        }
        modeSelector={
          manual.steps.length > 0 && (
            <SegmentedControl
              segments={MODE_SEGMENTS}
              selectedValue={position.mode}
              onSelect={mode => onMove(changeMode(manual, position, mode))}
            />
          )
        }
        canvas={<ManualCanvas manual={manual} position={position} onSelectIndex={selectIndex} />}
        details={
          position.mode === 'steps' ? (
            <StepDetails buildId={buildId} step={position.step} stepCount={manual.steps.length} />
          ) : (
            <PageDetails
              kitId={kitId}
              manual={manual}
              page={position.page}
              onSelectIndex={selectIndex}
            />
          )
        }
        footer={<PagingButtons {...getPagination(manual, position)} onSelectIndex={selectIndex} />}
      />
      {isContentsOpen && (
        <ContentsDrawer
          data={data}
          position={position}
          onMove={onMove}
          onAddPhotos={showAddMenu}
          onDismiss={() => setIsContentsOpen(false)}
        />
      )}
    </>
  );
}

interface PagingButtonsProps {
  index: number;
  count: number;
  onSelectIndex(index: number): void;
}

function PagingButtons({ index, count, onSelectIndex }: PagingButtonsProps): ReactElement {
  return (
    <ScreenFooter isRow>
      <Button
        label="Back"
        icon={ChevronLeft}
        variant="pill"
        disabled={index === 0}
        style={styles.button}
        onPress={() => onSelectIndex(index - 1)}
      />
      <PrimaryButton
        label="Next"
        icon={ArrowRight}
        disabled={index === count - 1}
        style={styles.button}
        onPress={() => onSelectIndex(index + 1)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
