import { memo, type ReactElement, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import type { Rect } from '@/core/surface/geometry';
import type { AccessibleState, ControlAccessibility, SurfaceControl } from '@/core/surface/scene';
import type { AccessibilityUpdates } from './accessibilityUpdates';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface AccessiblePartProps {
  part: ControlAccessibility;
  frame: Rect;
  state: AccessibleState | undefined;
  onAction: () => void;
}

const AccessiblePart = memo(function AccessiblePart(props: AccessiblePartProps): ReactElement {
  const { part, frame, state, onAction } = props;

  function runAction(name: string): void {
    if (name === 'activate') part.activate?.();
    else part.adjust?.(name === 'increment' ? 1 : -1);
    onAction();
  }

  return (
    <View
      accessible
      // `role="slider"` would not give the adjustable trait on iOS.
      accessibilityRole={part.role}
      accessibilityHint={part.hint}
      aria-label={state?.label || part.label}
      aria-valuemin={state?.value?.min}
      aria-valuemax={state?.value?.max}
      aria-valuenow={state?.value?.now}
      aria-valuetext={state?.text}
      aria-checked={state?.isChecked}
      accessibilityActions={[
        ...(part.adjust ? ADJUST_ACTIONS : []),
        ...(part.activate ? ACTIVATE_ACTIONS : []),
      ]}
      onAccessibilityAction={(event: AccessibilityActionEvent) =>
        runAction(event.nativeEvent.actionName)
      }
      // VoiceOver's double tap calls this instead of the `activate` action.
      onAccessibilityTap={part.activate && (() => runAction('activate'))}
      style={{
        position: 'absolute',
        left: frame.x,
        top: frame.y,
        width: frame.width,
        height: frame.height,
      }}
    />
  );
});

function isSameState(first: AccessibleState, second: AccessibleState): boolean {
  return (
    first.label === second.label &&
    first.text === second.text &&
    first.isChecked === second.isChecked &&
    first.value?.now === second.value?.now &&
    first.value?.min === second.value?.min &&
    first.value?.max === second.value?.max
  );
}

/** Unchanged states keep their identity, and so does the list when none of them changed. */
function readStates(
  control: SurfaceControl<unknown>,
  previousStates: readonly AccessibleState[] = []
): readonly AccessibleState[] {
  const states = (control.accessibility ?? []).map((part, index) => {
    const state = part.getState();
    const previous = previousStates[index];
    return previous && isSameState(previous, state) ? previous : state;
  });
  return states.every((state, index) => state === previousStates[index]) ? previousStates : states;
}

interface AccessibleControlProps {
  control: SurfaceControl<unknown>;
  updates: AccessibilityUpdates;
}

/** The invisible elements of one control, in scene coordinates. */
export const AccessibleControl = memo(function AccessibleControl({
  control,
  updates,
}: AccessibleControlProps) {
  const [states, setStates] = useState(() => readStates(control));
  // A deferred render yields to touches while many elements change.
  const shownStates = useDeferredValue(states);
  const refresh = useCallback(
    () => setStates((previous) => readStates(control, previous)),
    [control]
  );

  useEffect(() => {
    const unregister = updates.register(control.key, refresh);
    // The control may have been replaced, or may have changed since it was rendered.
    if (readStates(control, states) !== states) updates.invalidate(control.key);
    return unregister;
  }, [control, updates, refresh, states]);

  return control.accessibility?.map((part, index) => (
    <AccessiblePart
      key={index}
      part={part}
      frame={part.frame ?? control.frame}
      state={shownStates[index]}
      onAction={refresh}
    />
  ));
});
