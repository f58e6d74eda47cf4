import { format } from 'date-fns';
import Hammer from 'lucide-react-native/icons/hammer';
import Images from 'lucide-react-native/icons/images';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { StatisticTile } from '@/components/common/StatisticTile';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { formatCount, formatDate } from '@/domain/formatText';
import type { RestoreConfirmation } from '@/hooks/useBackup';
import { SPACING } from '@/theme/metrics';

import { describeLosses } from './describeLosses';

export function RestoreSheet({ contents, losses, resolve }: RestoreConfirmation): ReactElement {
  const { createdAt, backlogCount, activeCount, completedCount, photoCount } = contents;
  const warning = losses && describeLosses(losses);
  return (
    <Sheet
      title="Restore this backup?"
      onDismiss={() => resolve(false)}
      footer={
        <Row style={styles.actions}>
          <Button label="Cancel" style={styles.action} onPress={() => resolve(false)} />
          <Button
            label="Restore"
            variant="destructive"
            style={styles.action}
            onPress={() => resolve(true)}
          />
        </Row>
      }
    >
      <View tabIndex={0}>
        <Text variant="display" isCompact>
          {formatCount(backlogCount + activeCount + completedCount, 'kit')}
        </Text>
        <Text color="textSecondary">
          {`Saved on ${formatDate(createdAt)} at ${format(createdAt, 'HH:mm')}`}
        </Text>
      </View>
      {warning !== null && <Banner icon={TriangleAlert} tone="warning" message={warning} />}
      <Text>
        It replaces everything on this phone, including kits, notes and photos changed since.
      </Text>
      <Row style={styles.tiles}>
        <StatisticTile value={backlogCount} label="In backlog" icon={Package} tone="info" />
        <StatisticTile value={activeCount} label="In progress" icon={Hammer} tone="accent" />
      </Row>
      <Row style={styles.tiles}>
        <StatisticTile value={completedCount} label="Completed" icon={Trophy} tone="success" />
        <StatisticTile value={photoCount} label="Photos" icon={Images} tone="neutral" />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { columnGap: SPACING.md },
  actions: { columnGap: SPACING.md, paddingTop: SPACING.sm },
  action: { flex: 1, minHeight: 50 },
});
