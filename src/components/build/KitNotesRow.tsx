import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { BuildData } from '@/hooks/useBuild';
import { useKitNotes } from '@/hooks/useKitDetails';
import { SPACING } from '@/theme/metrics';

export function KitNotesRow({ build }: Pick<BuildData, 'build'>): ReactElement | null {
  const navigation = useNavigation();
  const notes = useKitNotes(build.kitId).data;

  if (!notes) return null;
  return (
    <Card>
      <Touchable
        aria-label={`Notes: ${notes}`}
        style={styles.row}
        onPress={() => navigation.navigate('KitDetails', { buildId: build.buildId })}
      >
        <Icon icon={NotebookPen} color="textSecondary" />
        <Text numberOfLines={3} style={styles.notes}>
          {notes}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  notes: { flex: 1 },
});
