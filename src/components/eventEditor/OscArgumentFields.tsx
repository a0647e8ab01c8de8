import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OscArgument } from '@/core/document/eventSchema';
import { MAX_OSC_ARGUMENTS } from '@/core/document/limits';
import { removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type EventFieldsProps, listNamedOptions } from './eventEditorScope';

const TYPE_OPTIONS = listNamedOptions({ f: 'Float', i: 'Integer', s: 'String' });

/** An argument whose constant is blank carries the control's value. */
export function OscArgumentFields({ form }: Pick<EventFieldsProps, 'form'>): ReactElement {
  const { oscArguments = [] } = form.values;
  const setArguments = (next: OscArgument[]): void => form.setValues({ oscArguments: next });
  return (
    <>
      {oscArguments.map(({ oscArgType, constant }, index) => {
        const setArgument = (argument: OscArgument): void =>
          setArguments(replaceItem(oscArguments, index, argument));
        const path = `oscArguments.${index}.constant`;
        const getConstantChanges = (input: OscArgument['constant']): object => ({
          oscArguments: replaceItem(oscArguments, index, { oscArgType, constant: input }),
        });
        const constantProps = {
          label: `Constant ${index + 1}`,
          placeholder: 'None',
          style: formStyles.cell,
        };
        return (
          <View key={index} style={formStyles.row}>
            <View style={formStyles.cell}>
              <FieldRow largeTextColumnCount={1}>
                <SelectField
                  label={`Argument ${index + 1}`}
                  options={TYPE_OPTIONS}
                  value={oscArgType}
                  style={styles.type}
                  onChange={(type) => setArgument({ oscArgType: type })}
                />
                {oscArgType === 's' ? (
                  <BufferedTextField
                    {...constantProps}
                    isMonospace
                    {...form.bindValue(path, String(constant ?? ''), (text) =>
                      getConstantChanges(text || undefined)
                    )}
                  />
                ) : (
                  <BufferedNumberField
                    {...constantProps}
                    allowsDecimal
                    allowsNegative
                    {...form.bindValue(
                      path,
                      typeof constant === 'number' ? constant : undefined,
                      getConstantChanges
                    )}
                  />
                )}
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
        );
      })}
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
  type: { flex: 1.25 },
  removeButton: { marginHorizontal: -8, marginTop: 2 },
});
