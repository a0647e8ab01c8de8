import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { SysexSettingsRow } from '@/components/sysexSettings/SysexSettingsRow';
import {
  getDestinationName,
  listMidiDestinations,
} from '@/core/document/destinations/destinations';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import type { ActionFieldsProps } from './ActionFieldsProps';

/** No destination has an empty id. */
const EVERY_DEVICE = '';

export function GetPatchFields({ form, scope }: ActionFieldsProps): ReactElement | null {
  const controller = useLibraryController(scope.controllerId);
  const { action } = form.values;
  if (action?.kind !== 'getPatch' || !controller) return null;
  const destinations = listMidiDestinations(controller);
  const selected = destinations.find(({ id }) => id === action.destinationId);
  const isDeleted = action.destinationId !== undefined && !selected;
  return (
    <>
      {(destinations.length > 1 || isDeleted) && (
        <SelectField
          label="From"
          options={[
            { value: EVERY_DEVICE, label: 'Every device with a patch dump' },
            ...destinations.map((destination) => ({
              value: destination.id,
              label: getDestinationName(destination),
            })),
          ]}
          value={action.destinationId ?? EVERY_DEVICE}
          error={isDeleted ? 'That device no longer exists.' : undefined}
          onChange={(id) =>
            form.setValues({ action: { ...action, destinationId: id || undefined } })
          }
        />
      )}
      <SysexSettingsRow controller={controller} destinationId={selected?.id} />
    </>
  );
}
