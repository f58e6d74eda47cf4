import { sumBy } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { ButtonProps } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { getReadOnlyReason } from '@/domain/build';
import { createCutQuantitySelector } from '@/domain/cutQuantitySelector';
import { type IndexedSection, listEntries } from '@/domain/partIndex';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import { useBuildActions } from '@/hooks/useBuildActions';
import { usePreference } from '@/hooks/usePreferences';
import type { ProgressActions } from '@/hooks/useProgressActions';
import { GUTTER, SPACING } from '@/theme/metrics';

import { CutCounter } from './CutCounter';

interface ChecklistToolbarProps extends Pick<BuildData, 'build'> {
  sections: readonly IndexedSection[];
  actions: ProgressActions;
  /** Follows the progress bar. */
  status?: ReactNode;
  /** Follows "Mark all cut". */
  secondButton?: ButtonProps;
}

export function ChecklistToolbar({
  build,
  sections,
  actions,
  status,
  secondButton,
}: ChecklistToolbarProps): ReactElement {
  const selectCutQuantity = useMemo(() => createCutQuantitySelector(sections), [sections]);
  const totalQuantity = sumBy(sections, section => section.totalQuantity);
  const areAllCut = useProgress(
    build.buildId,
    progress => selectCutQuantity(progress) === totalQuantity,
  );
  const readOnlyReason = getReadOnlyReason(build.state);

  return (
    <View style={styles.toolbar}>
      <CutCounter
        buildId={build.buildId}
        selectCutQuantity={selectCutQuantity}
        totalQuantity={totalQuantity}
      >
        {status}
        <DonePartsToggle />
      </CutCounter>
      {readOnlyReason === null ? (
        <Row>
          <Button
            label="Mark all cut"
            icon={Scissors}
            disabled={areAllCut}
            style={styles.button}
            onPress={() => actions.markAllCut(listEntries(sections))}
          />
          {secondButton && <Button {...secondButton} style={styles.button} />}
        </Row>
      ) : (
        <ReadOnlyBanner build={build} reason={readOnlyReason} />
      )}
    </View>
  );
}

function DonePartsToggle(): ReactElement {
  const [hidesDoneParts, setHidesDoneParts] = usePreference('hidesDoneParts');
  return (
    <View style={styles.toggle}>
      <IconButton
        label={hidesDoneParts ? 'Show finished parts' : 'Hide finished parts'}
        icon={hidesDoneParts ? EyeOff : Eye}
        variant="plain"
        onPress={() => setHidesDoneParts(!hidesDoneParts)}
      />
    </View>
  );
}

function ReadOnlyBanner({
  build,
  reason,
}: Pick<BuildData, 'build'> & { reason: string }): ReactElement {
  const { startBuild, changeState } = useBuildActions();
  const action =
    build.state === 'backlog'
      ? { label: 'Start build', onPress: () => void startBuild(build) }
      : {
          label: 'Reopen',
          onPress: () => changeState({ buildId: build.buildId, action: 'reopen' }),
        };
  return <Banner icon={Lock} tone="info" message={reason} action={action} />;
}

const styles = StyleSheet.create({
  toolbar: { gap: 2, marginTop: -SPACING.xs, paddingHorizontal: GUTTER, paddingBottom: 2 },
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  toggle: { marginLeft: -SPACING.xs, marginRight: -2 },
});
