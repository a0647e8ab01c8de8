import { type ReactElement, useMemo } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useActionTargetSource } from '@/components/eventEditor/actions/useActionTargets';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { findMappingProblem } from '@/core/document/validation/remoteProblems';
import type { RemoteMapping } from '@/core/document/remote/remoteSchema';
import {
  type ActionTargetSource,
  describeTargetProblem,
  findActionTarget,
} from '@/core/editor/actionTargets';
import { getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { palette } from '@/theme/tokens';
import { SOURCE_ICONS, useSourceTexts } from './useSourceTexts';

interface MappingRowProps {
  document: ControllerDocument;
  mapping: RemoteMapping;
  hasDivider: boolean;
  onPress: () => void;
}

function describeEvent({ type, action }: ControlEvent, targets?: ActionTargetSource): string {
  if (!action) return getEventDefinition(type).name;
  const { name } = getActionDefinition(action.kind);
  const target = targets && findActionTarget(action, targets);
  return target ? `${name}: ${target.name}` : name;
}

function findTargetProblem(
  { events }: RemoteMapping,
  targets: ActionTargetSource
): string | undefined {
  return events
    .map(({ action }) => action && describeTargetProblem(action, findActionTarget(action, targets)))
    .find(Boolean);
}

export function MappingRow({ document, mapping, ...rowProps }: MappingRowProps): ReactElement {
  const { name, origin } = useSourceTexts(document.controller, mapping.source);
  const targets = useActionTargetSource(document.controller.id);
  const problem = useMemo(
    () => findMappingProblem(document, mapping) ?? (targets && findTargetProblem(mapping, targets)),
    [document, mapping, targets]
  );
  const outcome = mapping.events.map((event) => describeEvent(event, targets)).join(', ');
  return (
    <ListRow
      {...rowProps}
      aria-label={`${name}: ${outcome}`}
      title={`${name}  →  ${outcome}`}
      subtitle={problem ?? origin}
      subtitleColor={problem ? palette.textError : undefined}
      leading={
        <IconTile
          icon={problem ? 'alert-circle-outline' : SOURCE_ICONS[mapping.source.type]}
          hue={problem ? palette.statusLost : palette.accent}
        />
      }
    />
  );
}
