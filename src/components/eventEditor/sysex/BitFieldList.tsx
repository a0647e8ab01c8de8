import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { listActionTargets } from '@/core/editor/actionTargets';
import { replaceItem } from '@/core/editor/edits/listItems';
import { describeFieldsProblem, findFreeShift } from '@/core/editor/sysex/templateEdits';
import type { BitField } from '@/core/protocols/sysex/template';
import { palette } from '@/theme/tokens';
import { useActionTargetSource } from '../actions/useActionTargets';
import type { EventEditorScope } from '../eventEditorScope';

const BIT_LABELS = { lowBit: 'From bit', highBit: 'To bit', shift: 'Placed at bit' } as const;
const BIT_KEYS = Object.keys(BIT_LABELS) as (keyof typeof BIT_LABELS)[];

interface BitFieldListProps {
  scope: EventEditorScope;
  fields: readonly BitField[];
  onChange: (fields: BitField[]) => void;
}

/** Changing `lowBit` moves the whole field, so that no step passes through an invalid one. */
function changeField(field: BitField, key: keyof typeof BIT_LABELS, bit = NaN): BitField {
  if (key !== 'lowBit') return { ...field, [key]: bit };
  return { ...field, lowBit: bit, highBit: bit + field.highBit - field.lowBit };
}

/** The bits of one byte: those of this control's value, and those of other modules. */
export function BitFieldList({ scope, fields, onChange }: BitFieldListProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const source = useActionTargetSource(scope.controllerId);
  const modules = source ? listActionTargets('module', source) : [];
  const freeShift = findFreeShift(fields);
  return (
    <>
      {fields.map((field, index) => {
        const module = modules.find(({ id }) => id === field.moduleId);
        const isShared = field.moduleId !== undefined;
        return (
          <Fragment key={index}>
            <View style={styles.header}>
              <AppText
                variant="caption"
                color={isShared && !module ? palette.textError : palette.textTertiary}
                style={formStyles.cell}
              >
                {isShared ? (module?.name ?? 'A deleted module: sends 0') : 'This control’s value'}
              </AppText>
              {isShared && (
                <IconButton
                  icon="close"
                  label={`Stop sharing with ${module?.name ?? 'the deleted module'}`}
                  variant="plain"
                  isDestructive
                  onPress={() => onChange(fields.filter((other) => other !== field))}
                />
              )}
            </View>
            <FieldRow>
              {BIT_KEYS.map((key) => {
                const getFields = (bit?: number): BitField[] =>
                  replaceItem(fields, index, changeField(field, key, bit));
                return (
                  <BufferedNumberField
                    key={key}
                    label={BIT_LABELS[key]}
                    style={formStyles.cell}
                    value={field[key]}
                    validate={(bit) => describeFieldsProblem(getFields(bit))}
                    onChange={(bit) => onChange(getFields(bit))}
                  />
                );
              })}
            </FieldRow>
          </Fragment>
        );
      })}
      {scope.module && freeShift === undefined && (
        <AppText variant="label" color={palette.textTertiary}>
          To share this byte with another module, use fewer of its seven bits.
        </AppText>
      )}
      {scope.module && freeShift !== undefined && (
        <ActionButton label="Share with a module" icon="plus" onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <PickerSheet
          title="Module"
          emptyText="Add another fader, knob or button first."
          options={modules
            .filter(({ id }) => id !== scope.module?.id)
            .map(({ id, name, detail }) => ({ value: id, label: name, description: detail }))}
          value=""
          onChange={(moduleId) =>
            onChange([...fields, { moduleId, lowBit: 0, highBit: 0, shift: freeShift ?? 0 }])
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
});
