import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ImageUp from 'lucide-react-native/icons/image-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ManualOrderList } from '@/components/manual/ManualOrderList';
import { NoPagesState } from '@/components/manual/NoPagesState';
import { formatCount } from '@/domain/formatText';
import type { ManualPage } from '@/domain/kit';
import { formatStepRange, type IndexedStep } from '@/domain/manual/manualIndex';
import { useAddPages } from '@/hooks/useAddPages';
import { type ManualData, useManualData } from '@/hooks/useManualData';
import { usePageActions } from '@/hooks/usePageActions';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

export function ManualPagesScreen({ route }: StaticScreenProps<{ kitId: string }>): ReactElement {
  const { kitId } = route.params;
  const manualQuery = useManualData(kitId);
  const pages = manualQuery.data?.manual.pages;
  return (
    <Screen>
      <StackHeader title="Manual pages" subtitle={pages && formatCount(pages.length, 'page')} />
      <QueryContent query={manualQuery}>
        {data =>
          data.manual.pages.length > 0 ? <PageList {...data} /> : <NoPagesState kitId={kitId} />
        }
      </QueryContent>
    </Screen>
  );
}

function PageList({ kitId, manual }: ManualData): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const actions = usePageActions(kitId);
  const { showAddMenu } = useAddPages(kitId, manual.pages.length);
  const getSteps = (page: ManualPage): IndexedStep[] => manual.stepsByPageId[page.id] ?? [];

  return (
    <>
      <ManualOrderList
        kitId={kitId}
        collection="pages"
        items={manual.pages}
        describeItem={page => ({
          title: `Page ${page.pageNo}`,
          detail: formatStepRange(getSteps(page)),
          page,
        })}
        getMenuItems={page => [
          {
            label: 'Make steps',
            icon: Crop,
            onPress: () => navigation.navigate('ManualStepEditor', { kitId, pageId: page.id }),
          },
          { label: 'Replace photo', icon: ImageUp, onPress: () => actions.replacePhoto(page) },
        ]}
        renderAction={page =>
          page.id === actions.busyPageId ? (
            <ActivityIndicator aria-label="Saving" color={colors.accent} style={styles.spinner} />
          ) : (
            <IconButton
              label={`Rotate page ${page.pageNo}`}
              icon={RotateCw}
              variant="plain"
              onPress={() => actions.rotatePage(page)}
            />
          )
        }
        onDelete={page => void actions.confirmDeletion(page, getSteps(page).length)}
      />
      <ScreenFooter isRow>
        <Button
          label="Steps"
          icon={Crop}
          variant="pill"
          style={styles.button}
          onPress={() => navigation.navigate('ManualSteps', { kitId })}
        />
        <PrimaryButton
          label="Add photos"
          icon={ImagePlus}
          style={styles.button}
          onPress={showAddMenu}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET },
  button: { flexGrow: 1, flexShrink: 1 },
});
