import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { updateModules } from '@/core/editor/edits/moduleEdits';
import {
  hasStyle,
  listSelectionStyles,
  setModuleChannel,
} from '@/core/editor/edits/selectionEdits';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { createStyleOption } from '../module/LookFields';

const MIXED_TEXT = 'Mixed';
const BASE_CHANNEL = 'base';

const CHANNEL_OPTIONS = [
  { value: BASE_CHANNEL, label: 'Base', description: 'The base channel of each device' } as const,
  ...Array.from({ length: CHANNEL_COUNT }, (_, index) => ({
    value: index + 1,
    label: `${index + 1}`,
  })),
];

function findCommonValue<TValue>(values: readonly TValue[]): TValue | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

const listIds = (modules: readonly ControlModule[]): string[] => modules.map(({ id }) => id);

/** The size, style and channel of every selected module. */
export function SelectionFields(): ReactElement {
  const { runEdit } = useWorkspace();
  const { page, selectedModules } = useWorkspaceState((state) => state);
  const ids = listIds(selectedModules);
  const styles = listSelectionStyles(selectedModules);
  const styledModules = selectedModules.filter(
    (module) => listSelectionStyles([module]).length > 1
  );
  const channelEvents = selectedModules.flatMap(listModuleEvents).filter(hasChannel);

  function renderSideField(side: 'w' | 'h', label: string, pageSide: number): ReactElement {
    const schema = createIntegerSchema(`a ${label.toLowerCase()}`, 1, pageSide);
    return (
      <BufferedNumberField
        // Text that is being typed commits to the selection for which it was typed.
        key={`${side} ${ids.join()}`}
        label={label}
        placeholder={MIXED_TEXT}
        style={formStyles.cell}
        value={findCommonValue(selectedModules.map((module) => module[side]))}
        validate={(length) => schema.safeParse(length).error?.issues[0]?.message}
        onChange={(length) => runEdit(updateModules(page.id, ids, { [side]: length }))}
      />
    );
  }

  return (
    <>
      <FieldRow>
        {renderSideField('w', 'Width', page.width)}
        {renderSideField('h', 'Height', page.height)}
      </FieldRow>
      <FieldRow largeTextColumnCount={1}>
        {styles.length > 1 && (
          <SelectField
            label="Style"
            options={styles.map(createStyleOption)}
            placeholder={MIXED_TEXT}
            style={formStyles.cell}
            value={findCommonValue(styledModules.map(({ style }) => style))}
            onChange={(style) => {
              const modules = selectedModules.filter((module) => hasStyle(module, style));
              runEdit(updateModules(page.id, listIds(modules), { style }));
            }}
          />
        )}
        {channelEvents.length > 0 && (
          <SelectField<number | typeof BASE_CHANNEL>
            label="Channel"
            options={CHANNEL_OPTIONS}
            placeholder={MIXED_TEXT}
            style={formStyles.cell}
            value={findCommonValue(channelEvents.map(({ channel }) => channel ?? BASE_CHANNEL))}
            onChange={(value) =>
              runEdit(setModuleChannel(page.id, ids, value === BASE_CHANNEL ? undefined : value))
            }
          />
        )}
      </FieldRow>
    </>
  );
}
