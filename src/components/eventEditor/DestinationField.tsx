import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import {
  getDestinationName,
  getEventDestination,
  getStoredDestinationId,
  hasSeveralDestinations,
} from '@/core/document/destinations/destinations';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getTargetName } from '@/core/runtime/connectionSummary';

interface DestinationFieldProps {
  label?: string;
  controller: Controller;
  protocol: DestinationProtocol;
  /** Events of `protocol`. */
  events: readonly ControlEvent[];
  /** Receives undefined for the default destination. */
  onChange: (destinationId: string | undefined) => void;
}

/** Renders nothing unless there is a choice. */
export function DestinationField({
  label = 'To',
  controller,
  protocol,
  events,
  onChange,
}: DestinationFieldProps): ReactElement | null {
  if (events.length === 0 || !hasSeveralDestinations(controller, protocol)) return null;
  const usedIds = new Set(events.map((event) => getEventDestination(controller, event)?.id));
  const options = controller.destinations
    .filter((destination) => destination.protocol === protocol)
    .map((destination) => ({
      value: destination.id,
      label: getDestinationName(destination),
      description: destination.name && (getTargetName(destination) ?? 'Not set up yet'),
    }));
  return (
    <SelectField
      label={label}
      options={options}
      value={usedIds.size === 1 ? [...usedIds][0] : undefined}
      placeholder="Several devices"
      onChange={(id) => onChange(getStoredDestinationId(controller, id))}
    />
  );
}
