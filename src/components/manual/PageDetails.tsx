import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { joinDetails } from '@/domain/formatText';
import type { ManualPage } from '@/domain/kit';
import { formatStepRange, type ManualIndex } from '@/domain/manual/manualIndex';
import { GUTTER, SPACING } from '@/theme/metrics';

import { PositionHeading } from './PositionHeading';
import { ThumbnailStrip } from './ThumbnailStrip';

interface PageDetailsProps {
  kitId: string;
  manual: ManualIndex;
  page: ManualPage;
  onSelectIndex(index: number): void;
}

export function PageDetails({
  kitId,
  manual,
  page,
  onSelectIndex,
}: PageDetailsProps): ReactElement {
  const navigation = useNavigation();
  const steps = manual.stepsByPageId[page.id] ?? [];
  const sectionNames = uniq(steps.map(step => step.sectionName)).join(', ');
  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      <PositionHeading
        title={`Page ${page.pageNo}`}
        detail={joinDetails(formatStepRange(steps), sectionNames)}
      >
        {manual.steps.length === 0 ? (
          <Button
            label="Make steps"
            icon={Crop}
            onPress={() => navigation.navigate('ManualStepEditor', { kitId, pageId: page.id })}
          />
        ) : (
          <Button
            label="Edit pages"
            icon={Images}
            onPress={() => navigation.navigate('ManualPages', { kitId })}
          />
        )}
      </PositionHeading>
      <ThumbnailStrip
        pages={manual.pages}
        selectedIndex={page.pageNo - 1}
        onSelect={onSelectIndex}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -GUTTER },
  content: { gap: SPACING.xs, paddingHorizontal: GUTTER },
});
