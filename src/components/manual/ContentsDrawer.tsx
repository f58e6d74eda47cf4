import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { Row } from '@/components/common/Row';
import { ScreenFooter } from '@/components/common/Screen';
import { SearchPill } from '@/components/common/SearchPill';
import { ShortcutTile } from '@/components/common/ShortcutTile';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/formatText';
import type { ManualPosition } from '@/domain/manual/position';
import type { ManualData } from '@/hooks/useManualData';
import { GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Drawer } from './Drawer';
import { listContents } from './listContents';
import { ManualRow } from './ManualRow';

interface ContentsProps {
  data: ManualData;
  position: ManualPosition;
  onMove(position: ManualPosition): void;
}

export function ContentsDrawer({
  data,
  position,
  onMove,
  onAddPhotos,
  onDismiss,
}: ContentsProps & { onAddPhotos(): void; onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { kitId } = data;
  const actions = [
    { label: 'Add photos', icon: ImagePlus, run: onAddPhotos },
    { label: 'Edit pages', icon: Images, run: () => navigation.navigate('ManualPages', { kitId }) },
    { label: 'Edit steps', icon: Crop, run: () => navigation.navigate('ManualSteps', { kitId }) },
  ];

  return (
    <Drawer title="Contents" onDismiss={onDismiss}>
      <ContentsList
        data={data}
        position={position}
        actions={
          <Row style={styles.actions}>
            {actions.map(({ label, icon, run }) => (
              <ShortcutTile
                key={label}
                label={label}
                icon={icon}
                onPress={() => {
                  onDismiss();
                  run();
                }}
              />
            ))}
          </Row>
        }
        onMove={destination => {
          onDismiss();
          onMove(destination);
        }}
      />
    </Drawer>
  );
}

function ContentsList({
  data,
  position,
  actions,
  onMove,
}: ContentsProps & { actions: ReactElement }): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const entries = listContents(data, position, searchText);
  return (
    <>
      <FlashList
        key={searchText}
        data={entries}
        keyExtractor={entry => entry.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          searchText === '' ? (
            actions
          ) : (
            <Text aria-live="polite" color="textSecondary" style={styles.summary}>
              {entries.length > 0
                ? `“${searchText}” is used in ${formatCount(entries.length, 'step')}.`
                : `No step uses “${searchText}”. Type a runner and a number, such as B-14.`}
            </Text>
          )
        }
        renderItem={({ item: { id, destination, ...entry } }) => (
          <ManualRow
            {...entry}
            style={[styles.row, entry.isCurrent && styles.currentRow]}
            onPress={() => onMove(destination)}
          />
        )}
      />
      {data.manual.steps.length > 0 && (
        <ScreenFooter>
          <SearchPill
            label="Look up a part"
            autoCapitalize="characters"
            value={text}
            onChangeText={setText}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  actions: { marginBottom: SPACING.sm, padding: SPACING.md, backgroundColor: colors.background },
  summary: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  row: { paddingLeft: GUTTER - 3, borderLeftWidth: 3, borderLeftColor: colors.surface },
  currentRow: { borderLeftColor: colors.accent, backgroundColor: colors.tintMuted },
}));
