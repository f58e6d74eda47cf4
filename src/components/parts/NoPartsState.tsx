import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

export function NoPartsState({ kitId }: { kitId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ListPlus}
      title="No parts here yet"
      message="Add them from the manual, and each gets a box to tick."
    >
      <Button
        label="Edit kit"
        icon={Pencil}
        onPress={() => navigation.navigate('KitEditor', { kitId })}
      />
    </EmptyState>
  );
}
