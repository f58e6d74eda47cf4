import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroSurface } from '@/components/common/HeroSurface';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { KitCover } from '@/components/kit/KitCover';
import type { CatalogSummary } from '@/domain/catalog';
import { SPACING } from '@/theme/metrics';

import { useIsNarrowWindow } from './useIsNarrowWindow';

interface CatalogKitHeroProps {
  summary: CatalogSummary;
  isOwned: boolean;
}

export function CatalogKitHero({ summary, isOwned }: CatalogKitHeroProps): ReactElement {
  const coverSize = useIsNarrowWindow() ? 64 : 96;
  return (
    <HeroSurface>
      <Row style={styles.row}>
        <KitCover name={summary.name} grade={summary.grade} size={coverSize} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" color="onHero" isCompact>
            {summary.name}
          </Text>
          <Row isWrapping>
            <GradeBadge grade={summary.grade} isOnHero />
            {summary.scale !== null && <Text color="onHeroSecondary">{summary.scale}</Text>}
            {isOwned && <StatusChip label="Owned" tone="success" />}
          </Row>
        </View>
      </Row>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.base },
  texts: { flex: 1, gap: SPACING.sm },
});
