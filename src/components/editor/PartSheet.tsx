import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { addParts, type LabelledPart, removePart } from '@/domain/kitDraft/partEdits';
import { LIMITS } from '@/domain/limits';
import { editDraft, editDraftWithUndo } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

interface PartSheetProps {
  sectionId: string;
  part: LabelledPart;
  onDismiss(): void;
}

export function PartSheet({ sectionId, part, onDismiss }: PartSheetProps): ReactElement {
  function addQuantity(quantity: number): void {
    editDraft(draft => addParts(draft, sectionId, [{ ...part, quantity }]));
  }

  return (
    <Sheet title={`Part ${part.label}`} onDismiss={onDismiss}>
      <Text color="textSecondary" isCentered>
        How many does this section use?
      </Text>
      <Row style={styles.stepper}>
        <IconButton
          label="Decrease quantity"
          icon={Minus}
          variant="tinted"
          disabled={part.quantity === 1}
          onPress={() => addQuantity(-1)}
        />
        <Text variant="display" aria-live="polite" isCentered isCompact style={styles.quantity}>
          {`×${part.quantity}`}
        </Text>
        <IconButton
          label="Increase quantity"
          icon={Plus}
          variant="tinted"
          disabled={part.quantity === LIMITS.sectionPartQuantity}
          onPress={() => addQuantity(1)}
        />
      </Row>
      <PrimaryButton label="Done" onPress={onDismiss} />
      <Button
        label="Remove part"
        icon={Trash2}
        variant="link"
        onPress={() => {
          onDismiss();
          editDraftWithUndo(`Removed ${part.label}`, draft => removePart(draft, sectionId, part));
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'center', paddingBottom: SPACING.sm },
  quantity: { minWidth: 96 },
});
