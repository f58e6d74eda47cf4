import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeChips } from '@/components/kit/GradeChips';
import type { KitDetails } from '@/domain/kitDraft/fieldSchemas';
import { setDraftFields, useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

import { FormTextField } from './FormTextField';

const COMMON_SCALES = ['1/144', '1/100', '1/60'];

export function KitDetailsFields({ control }: { control: Control<KitDetails> }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Kit name"
        placeholder="As it is on the box"
        autoCapitalize="words"
        onChangeText={name => setDraftFields({ name })}
      />
      <GradeField />
      <ScaleField control={control} />
    </>
  );
}

function GradeField(): ReactElement {
  const selectedGrade = useDraft(draft => draft.grade);
  return (
    <View>
      <Text variant="label">Grade</Text>
      <GradeChips
        label="Grade"
        selectedGrade={selectedGrade}
        onSelect={grade => setDraftFields({ grade })}
      />
    </View>
  );
}

function ScaleField({ control }: { control: Control<KitDetails> }): ReactElement {
  const { field } = useController({ control, name: 'scale' });
  return (
    <Row isWrapping style={styles.scale}>
      <View style={styles.scaleInput}>
        <FormTextField
          control={control}
          name="scale"
          label="Scale"
          placeholder="Optional"
          keyboardType="numbers-and-punctuation"
          onChangeText={scale => setDraftFields({ scale })}
        />
      </View>
      <Row style={styles.chips}>
        {COMMON_SCALES.map(scale => (
          <Chip
            key={scale}
            label={scale}
            isSelected={scale === field.value}
            onPress={() => {
              field.onChange(scale);
              setDraftFields({ scale });
            }}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.xs + 2, rowGap: 0, paddingVertical: 2 },
  scale: { alignItems: 'flex-end' },
  scaleInput: { flexGrow: 1, flexBasis: 120 },
});
