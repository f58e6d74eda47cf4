import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeroSurface } from '@/components/common/HeroSurface';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { KitCover } from '@/components/kit/KitCover';
import type { BuildSummary } from '@/domain/buildSummary';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Confetti } from './Confetti';

const MAX_COVER_SIZE = 232;
const COVER_HEIGHT_FRACTION = 0.2;
const CELEBRATION_COVER_HEIGHT_FRACTION = 0.25;

interface CoverHeroProps {
  build: BuildSummary;
  /** Follows the grade. */
  details: string | null;
  isCelebrating?: boolean;
}

/** Shows a kit's cover as a framed print, above its name. */
export function CoverHero({ build, details, isCelebrating }: CoverHeroProps): ReactElement {
  const styles = useStyles();
  const { name, grade, coverUri } = build;
  const heightFraction = isCelebrating ? CELEBRATION_COVER_HEIGHT_FRACTION : COVER_HEIGHT_FRACTION;
  const coverSize = Math.min(MAX_COVER_SIZE, useWindowDimensions().height * heightFraction);
  return (
    <HeroSurface>
      {isCelebrating && (
        <Text role="heading" variant="display" color="onHero" isCentered isCompact>
          Build complete!
        </Text>
      )}
      <View style={styles.stage}>
        {isCelebrating && <Confetti />}
        <View
          accessible
          role="img"
          aria-label={coverUri === null ? 'Drawn cover' : 'Cover photo'}
          style={[styles.frame, isCelebrating && styles.tiltedFrame]}
        >
          <KitCover name={name} grade={grade} coverUri={coverUri} size={coverSize} />
        </View>
      </View>
      <View style={styles.titles}>
        <Text variant="title" color="onHero" isCentered isCompact>
          {name}
        </Text>
        <Row>
          <GradeBadge grade={grade} isOnHero />
          {details !== null && (
            <Text variant="detail" color="onHeroSecondary" isCompact>
              {details}
            </Text>
          )}
        </Row>
      </View>
    </HeroSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: { alignItems: 'center', paddingVertical: SPACING.xs },
  frame: {
    padding: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.onHero,
    boxShadow: `0 8px 20px ${colors.scrim}`,
  },
  tiltedFrame: { transform: [{ rotate: '-3deg' }] },
  titles: { alignItems: 'center', gap: SPACING.xs },
}));
