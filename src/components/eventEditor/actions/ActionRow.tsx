import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { describeTargetProblem, findActionTarget } from '@/core/editor/actionTargets';
import { TRIGGER_NAMES } from '@/core/editor/eventNames';
import type { ActionEvent } from '@/core/eventTypes/actionEvents';
import { getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import { palette } from '@/theme/tokens';
import { ACTION_VIEWS } from './actionViews';
import { useActionTargetSource } from './useActionTargets';

interface ActionRowProps {
  controllerId: string;
  event: ActionEvent;
  /** In its list. */
  index: number;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** An action that is not open for editing. */
export function ActionRow({
  controllerId,
  event,
  index,
  ...rowProps
}: ActionRowProps): ReactElement {
  const { action, trigger, sends } = event;
  const source = useActionTargetSource(controllerId);
  const target = source && findActionTarget(action, source);
  const problem = source && describeTargetProblem(action, target);
  const { name } = getActionDefinition(action.kind);
  const summary = [TRIGGER_NAMES[trigger], target?.name, !sends && 'off'].filter(Boolean);
  return (
    <ListRow
      {...rowProps}
      aria-label={`Event ${index + 1}: ${name}`}
      title={name}
      subtitle={problem ?? summary.join(' · ')}
      subtitleColor={problem === undefined ? undefined : palette.textError}
      icon={problem === undefined ? ACTION_VIEWS[action.kind].icon : 'alert-circle-outline'}
    />
  );
}
