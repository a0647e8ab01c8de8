import type { ReactElement } from 'react';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { SelectField } from '@/components/fields/SelectField';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { learnMidiRule } from '@/core/editor/learn/learnPageRule';
import type { RuleFieldsProps } from './RuleFieldsProps';
import { useRuleForm } from './useRuleForm';
import { useRuleLearning } from './useRuleLearning';

const MESSAGE_OPTIONS = listNamedOptions({
  cc: 'Control Change',
  note: 'Note',
  programChange: 'Program Change',
  polyPressure: 'Poly aftertouch',
});

export function MidiRuleFields({ rule, onChange }: RuleFieldsProps<'midi'>): ReactElement {
  const form = useRuleForm(rule, onChange);
  const { learnButton, learnNotice } = useRuleLearning('midi', learnMidiRule, onChange);
  const cell = { style: formStyles.cell };
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Message"
          options={MESSAGE_OPTIONS}
          {...cell}
          {...form.bindField('messageType')}
        />
        {learnButton}
      </FieldRow>
      {learnNotice}
      <FieldRow>
        <BufferedNumberField
          label="Channel"
          placeholder="Any"
          {...cell}
          {...form.bindField('channel')}
        />
        <BufferedNumberField label="Number" {...cell} {...form.bindField('number')} />
        {rule.messageType !== 'programChange' && (
          <BufferedNumberField
            label="Value"
            placeholder="Any"
            {...cell}
            {...form.bindField('value')}
          />
        )}
      </FieldRow>
    </>
  );
}
