import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { ScreenFooter } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { DefectCard } from '@/components/parts/DefectCard';
import { DefectSheet } from '@/components/parts/DefectSheet';
import { type DefectivePart, formatReplacementRequest, groupDefects } from '@/domain/partDefect';
import { useShareReplacementRequest } from '@/hooks/useDefects';

import { type BuildToolData, BuildToolScreen } from './BuildToolScreen';

export function DefectsScreen({ route }: StaticScreenProps<{ buildId: string }>): ReactElement {
  return (
    <BuildToolScreen buildId={route.params.buildId} title="Missing or broken">
      {data => <DefectList {...data} />}
    </BuildToolScreen>
  );
}

function DefectList({ build, partIndex, defects }: BuildToolData): ReactElement {
  const shareRequest = useShareReplacementRequest();
  const [editedDefect, setEditedDefect] = useState<DefectivePart | null>(null);
  const groups = groupDefects(partIndex, defects);

  return (
    <>
      {groups.length === 0 ? (
        <EmptyState
          icon={Flag}
          title="Nothing is missing or broken"
          message="If a part snaps or gets lost, tap its label in a section to flag it."
        />
      ) : (
        <>
          <FlashList
            data={groups}
            keyExtractor={group => group.runner.id}
            contentContainerStyle={LIST_PADDING}
            renderItem={({ item }) => <DefectCard group={item} onEdit={setEditedDefect} />}
          />
          <ScreenFooter>
            <PrimaryButton
              label="Share list"
              icon={Share2}
              onPress={() => shareRequest(formatReplacementRequest(build, groups))}
            />
          </ScreenFooter>
        </>
      )}
      {editedDefect && (
        <DefectSheet
          buildId={build.buildId}
          part={editedDefect.part}
          defect={editedDefect}
          initialKind={editedDefect.kind}
          onDismiss={() => setEditedDefect(null)}
        />
      )}
    </>
  );
}
