import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { learnOscRule } from '@/core/editor/learn/learnPageRule';
import type { RuleFieldsProps } from './RuleFieldsProps';
import { convertBlankToAbsent, useRuleForm } from './useRuleForm';
import { useRuleLearning } from './useRuleLearning';

export function OscRuleFields({ rule, pageName, onChange }: RuleFieldsProps<'osc'>): ReactElement {
  const form = useRuleForm(rule, onChange);
  const { learnButton, learnNotice } = useRuleLearning(
    'osc',
    (packet) => learnOscRule(packet, rule.address),
    onChange
  );
  return (
    <>
      <BufferedTextField
        label="Address"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('address')}
      />
      <FieldRow largeTextColumnCount={1}>
        <BufferedTextField
          label="Text"
          placeholder={pageName}
          autoCorrect={false}
          style={formStyles.cell}
          {...form.bindValue('text', rule.text ?? '', (text: string) => ({
            text: convertBlankToAbsent(text),
          }))}
        />
        {learnButton}
      </FieldRow>
      {learnNotice}
    </>
  );
}
