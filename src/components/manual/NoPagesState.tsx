import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { useAddPages } from '@/hooks/useAddPages';

export function NoPagesState({ kitId }: { kitId: string }): ReactElement {
  const { addFromSource } = useAddPages(kitId, 0);
  return (
    <EmptyState
      icon={Camera}
      title="Add photos of your manual pages"
      message="Zoom in on the small print, and turn the drawings into steps. The photos stay on this phone."
    >
      <PrimaryButton
        label="Choose from library"
        icon={Images}
        onPress={() => addFromSource('library')}
      />
      <Button
        label="Take a photo"
        icon={Camera}
        variant="pill"
        onPress={() => addFromSource('camera')}
      />
    </EmptyState>
  );
}
