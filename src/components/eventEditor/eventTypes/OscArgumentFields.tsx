import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_OSC_ARGUMENTS } from '@/core/common/limits';
import { changeOscArgumentType } from '@/core/editor/edits/eventEdits';
import { removeItem, replaceItem } from '@/core/editor/edits/listItems';
import type { OscArgument } from '@/core/eventTypes/eventSchema';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { EventFieldsProps } from '../eventEditorScope';

type FormProps = Pick<EventFieldsProps, 'form'>;

const TYPE_OPTIONS: ChoiceOption<OscArgument['oscArgType']>[] = [
  { value: 'f', label: 'Float', description: 'A number with a fraction' },
  { value: 'i', label: 'Integer', description: 'A whole number' },
  { value: 's', label: 'String', description: 'Text' },
  { value: 'T', label: 'Boolean', description: 'True or false' },
  { value: 'h', label: 'Int64', description: 'A whole number in 64 bits' },
  { value: 'd', label: 'Double', description: 'A float in 64 bits' },
];

const BOOLEAN_OPTIONS: ChoiceOption<OscArgument['constant']>[] = [
  { value: undefined, label: 'Control', description: 'Follows the control' },
  { value: true, label: 'True' },
  { value: false, label: 'False' },
];

interface ConstantFieldProps extends FormProps {
  argument: OscArgument;
  index: number;
}

function ConstantField({ form, argument, index }: ConstantFieldProps): ReactElement {
  const { oscArguments = [] } = form.values;
  const { oscArgType, constant } = argument;
  const path = `oscArguments.${index}.constant`;
  const getChanges = (input: OscArgument['constant']): object => ({
    oscArguments: replaceItem(oscArguments, index, { oscArgType, constant: input }),
  });
  const fieldProps = {
    label: `Constant ${index + 1}`,
    placeholder: 'None',
    style: formStyles.cell,
  };
  if (oscArgType === 'T') {
    return (
      <SelectField
        {...fieldProps}
        label={`Value ${index + 1}`}
        options={BOOLEAN_OPTIONS}
        {...form.bindValue(path, constant, getChanges)}
      />
    );
  }
  if (oscArgType === 's') {
    const binding = form.bindValue(path, String(constant ?? ''), (text) =>
      getChanges(text || undefined)
    );
    return <BufferedTextField {...fieldProps} isMonospace {...binding} />;
  }
  const number = typeof constant === 'number' ? constant : undefined;
  return (
    <BufferedNumberField
      {...fieldProps}
      allowsDecimal
      allowsNegative
      {...form.bindValue(path, number, getChanges)}
    />
  );
}

/** An argument whose constant is blank carries the control's value. */
export function OscArgumentFields({ form }: FormProps): ReactElement {
  const { oscArguments = [] } = form.values;
  const setArguments = (next: OscArgument[]): void => form.setValues({ oscArguments: next });
  return (
    <>
      {oscArguments.map((argument, index) => (
        <View key={index} style={formStyles.row}>
          <View style={formStyles.cell}>
            <FieldRow largeTextColumnCount={1}>
              <SelectField
                label={`Argument ${index + 1}`}
                options={TYPE_OPTIONS}
                value={argument.oscArgType}
                style={styles.type}
                onChange={(type) => form.setValues(changeOscArgumentType(form.values, index, type))}
              />
              <ConstantField form={form} argument={argument} index={index} />
            </FieldRow>
          </View>
          <IconButton
            icon="close"
            label={`Remove argument ${index + 1}`}
            variant="plain"
            isDestructive
            style={styles.removeButton}
            onPress={() => setArguments(removeItem(oscArguments, index))}
          />
        </View>
      ))}
      <ActionButton
        label="Add argument"
        icon="plus"
        variant="text"
        isDisabled={oscArguments.length >= MAX_OSC_ARGUMENTS}
        onPress={() => setArguments([...oscArguments, { oscArgType: 'f' }])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  type: { flex: 1.12 },
  removeButton: { marginHorizontal: -8, marginTop: 2 },
});
