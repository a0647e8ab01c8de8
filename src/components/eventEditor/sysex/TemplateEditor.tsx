import { type ReactElement, useState } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { getAppendIndex, spliceBytes } from '@/core/editor/sysex/templateEdits';
import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import {
  createConstantByte,
  listSharedModuleIds,
  type SysexTemplate,
} from '@/core/protocols/sysex/template';
import { useActionTargetSource } from '../actions/useActionTargets';
import type { EventFieldsProps } from '../eventEditorScope';
import { ByteChips } from './ByteChips';
import { ByteSheet } from './ByteSheet';
import { InsertButtons } from './InsertButtons';

/** A longer message, such as a whole patch, is edited as text. */
const MAX_CHIP_COUNT = 48;

/** The chips of a SysEx event. Renders nothing while its text is invalid. */
export function TemplateEditor({ form, scope }: EventFieldsProps): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const pages = useActionTargetSource(scope.controllerId)?.document.pages;
  const { template } = parseSysexTemplate(form.previewValues.sysexHex ?? '');
  if (!template || template.bytes.length > MAX_CHIP_COUNT) return null;

  const setTemplate = (changed: SysexTemplate): void =>
    form.setValues({ sysexHex: formatSysexTemplate(changed) });
  const isDeleted = (moduleId: string): boolean =>
    pages?.every(({ modules }) => modules.every(({ id }) => id !== moduleId)) ?? false;

  return (
    <>
      <ByteChips
        template={template}
        onSelect={setSelectedIndex}
        onAdd={() => {
          const index = getAppendIndex(template);
          setTemplate(spliceBytes(template, index, 0, [createConstantByte(0)]));
          setSelectedIndex(index);
        }}
      />
      {listSharedModuleIds(template).some(isDeleted) && (
        <NoticeBanner
          tone="warning"
          message="A module that shares a byte no longer exists, so its bits are sent as 0."
        />
      )}
      <InsertButtons template={template} onChange={setTemplate} />
      {selectedIndex !== undefined && (
        <ByteSheet
          template={template}
          index={selectedIndex}
          scope={scope}
          onChange={setTemplate}
          onMove={setSelectedIndex}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </>
  );
}
