import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroButton } from '@/components/common/HeroButton';
import { HeroSurface } from '@/components/common/HeroSurface';
import { Text } from '@/components/common/Text';
import { RunnerDrawing } from '@/components/kit/RunnerDrawing';
import { formatCount } from '@/domain/formatText';
import { useExportBackup } from '@/hooks/useBackup';
import { useKitCount } from '@/hooks/useSettings';
import { HERO_PALETTE } from '@/theme/coverPalettes';
import { SPACING } from '@/theme/metrics';

const DRAWING_SIZE = 132;

export function BackupCard(): ReactElement {
  const kitCount = useKitCount().data;
  const exportBackup = useExportBackup();
  return (
    <HeroSurface>
      <View style={styles.drawing}>
        <RunnerDrawing seed="Backup" palette={HERO_PALETTE} size={DRAWING_SIZE} />
      </View>
      <View style={styles.titles}>
        <Text variant="overline" color="onHeroSecondary" isCompact>
          {kitCount ? `Backup · ${formatCount(kitCount, 'kit')}` : 'Backup'}
        </Text>
        <Text role="heading" variant="title" color="onHero" isCompact>
          {'Keep your\nbuilds safe'}
        </Text>
      </View>
      <Text variant="detail" color="onHero">
        One file holds every kit, tick and photo. Save it somewhere other than this phone.
      </Text>
      <HeroButton label="Export backup" icon={Share} onPress={exportBackup} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: -SPACING.xl, right: -SPACING.base },
  titles: { gap: SPACING.xs, paddingRight: DRAWING_SIZE / 2 },
});
