import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RunnerDots } from '@/components/kit/RunnerDots';
import { formatCount } from '@/domain/formatText';
import { type DraftSection, findSection } from '@/domain/kitDraft/kitDraft';
import { sumQuantity } from '@/domain/partIndex';
import { useDraft } from '@/stores/useKitDraftStore';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { showSectionMenu } from './showSectionMenu';

interface DraftSectionRowProps {
  sectionId: string;
  sectionNo: number;
  isLast: boolean;
  handle: ReactElement;
  onRename(section: DraftSection): void;
}

export function DraftSectionRow({
  sectionId,
  sectionNo,
  isLast,
  handle,
  onRename,
}: DraftSectionRowProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const section = useDraft(draft => findSection(draft, sectionId));
  const runners = useDraft(draft => draft.runners);
  if (!section) return null;

  const { name, parts } = section;
  const runnerIds = new Set(parts.map(part => part.runnerId));
  const total = parts.length > 0 ? formatCount(sumQuantity(parts), 'piece') : 'No parts yet';
  return (
    <CardRow isFirst={sectionNo === 1} isLast={isLast} style={styles.row}>
      <Touchable
        aria-label={`Section ${sectionNo}, ${name}, ${total}`}
        style={styles.body}
        onPress={() => navigation.navigate('SectionEditor', { sectionId })}
      >
        <View style={styles.number}>
          <Text variant="caption" isCompact>
            {sectionNo}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Row isWrapping style={styles.details}>
            <Text variant="detail" color={parts.length > 0 ? 'textSecondary' : 'warningText'}>
              {`${total} `}
            </Text>
            <RunnerDots runners={runners.filter(({ id }) => runnerIds.has(id))} />
          </Row>
        </View>
      </Touchable>
      <IconButton
        label={`${name} menu`}
        icon={Ellipsis}
        variant="plain"
        onPress={() => showSectionMenu(section, onRename)}
      />
      {handle}
    </CardRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  number: {
    minWidth: 28,
    padding: 6,
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  details: { columnGap: SPACING.xs },
}));
