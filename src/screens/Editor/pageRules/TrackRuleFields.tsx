import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useAppStore } from '@/hooks/useAppContext';
import type { RuleFieldsProps } from './RuleFieldsProps';
import { convertBlankToAbsent, useRuleForm } from './useRuleForm';

export function TrackRuleFields({
  rule,
  pageName,
  onChange,
}: RuleFieldsProps<'track'>): ReactElement {
  const form = useRuleForm(rule, onChange);
  const hasSurface = useAppStore('library', ({ entries }) =>
    entries.some(({ controller }) => controller.type === 'daw')
  );

  return (
    <>
      <FieldRow>
        <BufferedTextField
          label="Track name"
          placeholder={pageName}
          autoCorrect={false}
          style={formStyles.cell}
          {...form.bindValue('trackName', rule.trackName ?? '', (text: string) => ({
            trackName: convertBlankToAbsent(text),
          }))}
        />
      </FieldRow>
      {!hasSurface && (
        <NoticeBanner
          tone="warning"
          message="Add a DAW surface to your library. It reads the selected track."
        />
      )}
    </>
  );
}
