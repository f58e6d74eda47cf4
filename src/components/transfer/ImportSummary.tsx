import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroSurface } from '@/components/common/HeroSurface';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { KitCover } from '@/components/kit/KitCover';
import { applyImportChoices } from '@/domain/collectionCsv/importChoices';
import { formatCount } from '@/domain/formatText';
import type { CollectionImport } from '@/hooks/useCollectionImport';
import { SPACING } from '@/theme/metrics';

const COVER_SIZE = 56;
const COVER_ANGLES = ['-10deg', '2deg', '12deg'] as const;

export function ImportSummary({ preview }: { preview: CollectionImport }): ReactElement {
  const { parsed, grades, segment } = preview;
  const { title, detail } = describePreview(preview);
  const coverKits = parsed.entries
    .slice(0, COVER_ANGLES.length)
    .map(entry => applyImportChoices(entry, { grades, state: segment }));
  return (
    <HeroSurface>
      <Row>
        <View style={styles.texts}>
          <Text variant="overline" color="onHeroSecondary" isCompact>
            Preview
          </Text>
          <Text variant="display" color="onHero" isCompact>
            {title}
          </Text>
        </View>
        <View style={styles.covers}>
          {coverKits.map(({ name, grade }, index) => (
            <View
              key={index}
              style={[styles.cover, { transform: [{ rotate: COVER_ANGLES[index] ?? '0deg' }] }]}
            >
              <KitCover name={name} grade={grade} size={COVER_SIZE} />
            </View>
          ))}
        </View>
      </Row>
      <Text variant="detail" color="onHero">
        {detail}
      </Text>
    </HeroSurface>
  );
}

function describePreview({ options, parsed }: CollectionImport): { title: string; detail: string } {
  if (options.mapping.name === undefined) {
    return { title: 'One question', detail: 'Which column holds the names of your kits?' };
  }
  if (parsed.entries.length === 0) {
    return { title: 'No kits found', detail: 'Choose another Name column, or check the file.' };
  }
  const problemCount = parsed.problems.length;
  return {
    title: formatCount(parsed.entries.length, 'kit'),
    detail:
      problemCount > 0
        ? `${formatCount(problemCount, 'row')} can’t be imported. See why below.`
        : 'Nothing is added until you import.',
  };
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACING.xs },
  covers: { flexDirection: 'row', paddingLeft: SPACING.xxl },
  cover: { marginLeft: -SPACING.xxl },
});
