import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ColorSwatches } from '@/components/fields/ColorSwatches';
import { Icon } from '@/components/common/Icon';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SpringPressable } from '@/components/common/SpringPressable';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ListItemActions } from '@/components/liveForm/ListItemActions';
import { useIsTextLarge } from '@/components/liveForm/useIsTextLarge';
import { MAX_STEP_LIST_ENTRIES } from '@/core/common/limits';
import type { ModuleStep } from '@/core/moduleKinds/moduleSchema';
import { moveItem, removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { appendStep, spreadSteps } from '@/core/editor/edits/stepListEdits';
import { palette, sizes, spacing } from '@/theme/tokens';
import { TableButton } from '../../table/TableButton';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';

interface StepListSheetProps extends ModuleFieldsProps {
  onClose: () => void;
}

export function StepListSheet({ module, onClose }: StepListSheetProps): ReactElement {
  const form = useModuleForm(module);
  const { stepList: steps = [] } = form.values;
  const isTextLarge = useIsTextLarge();
  const [openIndex, setOpenIndex] = useState<number>();
  const setSteps = (stepList: ModuleStep[]): void => form.setValues({ stepList });

  function renderStepRow(step: ModuleStep, index: number): ReactElement {
    const name = `step ${index + 1}`;
    const isOpen = index === openIndex;
    const shownColor = step.color ?? form.values.color;
    const getStepChanges = (changes: Partial<ModuleStep>): { stepList: ModuleStep[] } => ({
      stepList: replaceItem(steps, index, { ...step, ...changes }),
    });
    return (
      <View>
        <View style={formStyles.row}>
          <BufferedTextField
            label={`Label ${index + 1}`}
            selectTextOnFocus
            style={isTextLarge ? formStyles.cell : formStyles.wideCell}
            {...form.bindValue(`stepList.${index}.label`, step.label, (label) =>
              getStepChanges({ label })
            )}
          />
          <BufferedNumberField
            label={`Value ${index + 1}`}
            style={formStyles.cell}
            {...form.bindValue(`stepList.${index}.value`, step.value, (value) =>
              getStepChanges({ value })
            )}
          />
          <SpringPressable
            aria-label={`Color and order of ${name}`}
            aria-expanded={isOpen}
            style={styles.toggle}
            onPress={() => setOpenIndex(isOpen ? undefined : index)}
          >
            <View style={[styles.swatch, { backgroundColor: shownColor }]} />
            <Icon
              name={isOpen ? 'chevron-up' : 'chevron-down'}
              size={18}
              color={palette.textSecondary}
            />
          </SpringPressable>
        </View>
        {isOpen && (
          <>
            <ColorSwatches
              label={`Color of ${name}`}
              value={shownColor}
              onChange={(color) => form.setValues(getStepChanges({ color }))}
            />
            <View style={styles.actions}>
              <ListItemActions
                itemName={name}
                index={index}
                itemCount={steps.length}
                onMove={(targetIndex) => {
                  setOpenIndex(targetIndex);
                  setSteps(moveItem(steps, index, targetIndex));
                }}
                onDelete={() => {
                  setOpenIndex(undefined);
                  setSteps(removeItem(steps, index));
                }}
              />
            </View>
          </>
        )}
      </View>
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Named steps"
      subtitle={form.getError('stepList') ?? `${steps.length} of ${MAX_STEP_LIST_ENTRIES}`}
      placement="side"
      maxWidth={440}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label="Spread evenly"
            style={formStyles.cell}
            onPress={() => setSteps(spreadSteps(steps, form.values))}
          />
          <ActionButton
            label="Add step"
            icon="plus"
            variant="primary"
            isDisabled={steps.length >= MAX_STEP_LIST_ENTRIES}
            style={formStyles.cell}
            onPress={() => setSteps(appendStep(steps, form.values))}
          />
        </>
      }
    >
      <TableButton target={{ kind: 'steps', moduleId: module.id }} />
      <FlatList
        data={steps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={formStyles.column}
        renderItem={({ item, index }) => renderStepRow(item, index)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.touchTarget,
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  swatch: { width: 22, height: 22, borderRadius: 11 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
