import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';

import { Row } from '@/components/common/Row';
import { ShortcutTile } from '@/components/common/ShortcutTile';
import type { BuildData } from '@/hooks/useBuild';

/** A kit without parts has no use for the part tools, and offers its other screens instead. */
export function BuildShortcuts({ build }: Pick<BuildData, 'build'>): ReactElement {
  const { navigate } = useNavigation();
  const { buildId, kitId, totalQuantity } = build;
  return (
    <Row>
      <ShortcutTile
        label="Manual"
        icon={BookOpen}
        onPress={() => navigate('Manual', { buildId })}
      />
      {totalQuantity > 0 ? (
        <>
          <ShortcutTile
            label="Find a part"
            icon={ScanSearch}
            onPress={() => navigate('PartSearch', { buildId })}
          />
          <ShortcutTile
            label="Batch"
            icon={Layers}
            onPress={() => navigate('Batch', { buildId })}
          />
          <ShortcutTile
            label="Runners"
            icon={Grid3x3}
            onPress={() => navigate('Runners', { buildId })}
          />
        </>
      ) : (
        <>
          <ShortcutTile
            label="Notes and photo"
            icon={NotebookPen}
            onPress={() => navigate('KitDetails', { buildId })}
          />
          <ShortcutTile
            label="Edit kit"
            icon={Pencil}
            onPress={() => navigate('KitEditor', { kitId })}
          />
        </>
      )}
    </Row>
  );
}
