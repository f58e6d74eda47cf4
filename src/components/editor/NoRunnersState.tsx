import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';

interface NoRunnersStateProps {
  sectionId: string;
  onAddRunner(): void;
}

export function NoRunnersState({ sectionId, onAddRunner }: NoRunnersStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Start with a runner"
      message="Add a plastic frame by the letter on its tag, and then tap the numbers that this section uses."
    >
      <PrimaryButton label="Add runner" icon={Plus} onPress={onAddRunner} />
      <Button
        label="Type or paste a list"
        icon={ClipboardPaste}
        variant="link"
        onPress={() => navigation.navigate('PartListImport', { sectionId })}
      />
    </EmptyState>
  );
}
