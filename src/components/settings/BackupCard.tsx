import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroSurface } from '@/components/common/HeroSurface';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RunnerDrawing } from '@/components/kit/RunnerDrawing';
import { formatCount } from '@/domain/formatText';
import { useExportBackup } from '@/hooks/useBackup';
import { useKitCount } from '@/hooks/useSettings';
import { HERO_PALETTE } from '@/theme/coverPalettes';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const DRAWING_SIZE = 132;

export function BackupCard(): ReactElement {
  const styles = useStyles();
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
      <Touchable aria-label="Export backup" style={styles.button} onPress={exportBackup}>
        <Icon icon={Share} color="heroButtonText" size={18} />
        <Text variant="heading" color="heroButtonText" isCompact>
          Export backup
        </Text>
      </Touchable>
    </HeroSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  drawing: { position: 'absolute', top: -SPACING.xl, right: -SPACING.base },
  titles: { gap: SPACING.xs, paddingRight: DRAWING_SIZE / 2 },
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onHero,
  },
}));
