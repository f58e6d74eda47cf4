import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import type { BuildSummary } from '@/domain/buildSummary';
import { useCoverActions } from '@/hooks/useKitDetails';
import { SPACING } from '@/theme/metrics';

/** Sets, replaces and removes a kit's cover photo. */
export function CoverButtons({ build }: { build: BuildSummary }): ReactElement {
  const { isPending, pickCover, removeCover } = useCoverActions(build.kitId);
  const sharedProps = { disabled: isPending, style: styles.button };
  return (
    <Row isWrapping style={styles.row}>
      <Button
        label="Take a photo"
        icon={Camera}
        onPress={() => pickCover('camera')}
        {...sharedProps}
      />
      <Button
        label="Choose a photo"
        icon={Images}
        onPress={() => pickCover('library')}
        {...sharedProps}
      />
      {build.coverUri !== null && (
        <Button
          label="Remove photo"
          icon={Trash}
          variant="link"
          onPress={() => void removeCover()}
          {...sharedProps}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  button: { flexGrow: 1 },
});
