import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldButton } from '@/components/liveForm/FieldButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { findSelectedTrackName } from '@/stores/followSelectedTracks';
import type { RuleFieldsProps } from './RuleFieldsProps';
import { convertBlankToAbsent, useRuleForm } from './useRuleForm';

export function TrackRuleFields({
  rule,
  pageName,
  onChange,
}: RuleFieldsProps<'track'>): ReactElement {
  const form = useRuleForm(rule, onChange);
  const { stores } = useAppContext();
  const showToast = useToast();
  const hasSurface = useAppStore('library', ({ entries }) =>
    entries.some(({ controller }) => controller.type === 'daw')
  );

  function learnTrackName(): void {
    const trackName = findSelectedTrackName(stores.runtime.getState().runtimes);
    if (trackName !== undefined) onChange({ ...rule, trackName });
    else showToast('Open your DAW surface once, and select a track on it.', { tone: 'warning' });
  }

  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <BufferedTextField
          label="Track name"
          placeholder={pageName}
          autoCorrect={false}
          style={formStyles.cell}
          {...form.bindValue('trackName', rule.trackName ?? '', (text: string) => ({
            trackName: convertBlankToAbsent(text),
          }))}
        />
        <FieldButton label="Learn" onPress={learnTrackName} />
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
