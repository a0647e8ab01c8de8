import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BufferedField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { DUMP_EXAMPLES } from '@/content/dumpFormats';
import { MAX_DUMP_REPLY_COUNT } from '@/core/common/limits';
import { type PatchDump, patchDumpSchema } from '@/core/document/patchDumpSchema';
import { replaceItem } from '@/core/editor/edits/listItems';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { DumpReplyFields } from './DumpReplyFields';

interface PatchDumpFieldsProps {
  patchDump: PatchDump | undefined;
  onChange: (patchDump: PatchDump | undefined) => void;
}

function describeRequestsProblem(requests: string[]): string | undefined {
  const [issue] = patchDumpSchema.shape.requests.safeParse(requests).error?.issues ?? [];
  const [index] = issue?.path ?? [];
  const namesRequest = typeof index === 'number' && requests.length > 1;
  return namesRequest ? `Request ${index + 1}: ${issue?.message}` : issue?.message;
}

export function PatchDumpFields({ patchDump, onChange }: PatchDumpFieldsProps): ReactElement {
  const { createId } = useAppContext().services;
  const [isConfirming, setIsConfirming] = useState(false);
  if (!patchDump) {
    return (
      <>
        <SectionHeader title="Patch dump" />
        <AppText color={palette.textSecondary}>
          With its dump format, Get patch reads the synthesizer’s sound into your controls. Start
          from the nearest format, then change what your manual gives differently.
        </AppText>
        {DUMP_EXAMPLES.map((example) => (
          <ListRow
            key={example.name}
            title={example.name}
            subtitle={example.description}
            hasDivider
            onPress={() => onChange(example.patchDump)}
          />
        ))}
      </>
    );
  }

  const { requests, replies } = patchDump;
  const setReplies = (changed: PatchDump['replies']): void =>
    onChange({ ...patchDump, replies: changed });
  return (
    <>
      <SectionHeader title="Patch dump" />
      <BufferedField
        label="Requests"
        hint="One message on each line. Leave it empty if the synthesizer only sends by itself."
        isMonospace
        multiline
        minInputHeight={requests.length > 1 ? 96 : 44}
        value={requests}
        format={(lines) => lines.join('\n')}
        parse={(text) =>
          text
            .split('\n')
            .map((line) => line.trim())
            .filter(Boolean)
        }
        validate={describeRequestsProblem}
        onChange={(changed) => onChange({ ...patchDump, requests: changed })}
      />
      {replies.map((reply, index) => (
        <DumpReplyFields
          key={reply.id}
          title={replies.length > 1 ? `Reply ${index + 1}` : 'Reply'}
          reply={reply}
          onChange={(changed) => setReplies(replaceItem(replies, index, changed))}
          // Events without a reply id use the first reply, so that one stays.
          onRemove={
            index > 0 ? () => setReplies(replies.filter((other) => other !== reply)) : undefined
          }
        />
      ))}
      <FieldRow largeTextColumnCount={1}>
        <ActionButton
          label="Add a reply"
          icon="plus"
          isDisabled={replies.length >= MAX_DUMP_REPLY_COUNT}
          style={formStyles.cell}
          onPress={() =>
            setReplies([
              ...replies,
              ...replies.slice(-1).map((last) => ({ ...last, id: createId() })),
            ])
          }
        />
        <ActionButton
          label="Remove patch dump"
          style={formStyles.cell}
          onPress={() => setIsConfirming(true)}
        />
      </FieldRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove the patch dump?"
        message="Its requests and replies are deleted. The controls keep their positions in it."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onChange(undefined);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
