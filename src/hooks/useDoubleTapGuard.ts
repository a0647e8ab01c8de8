import type { GestureResponderEvent } from 'react-native';

import type { Clock } from '@/core/common/clock';
import { type ButtonPress, createDoubleTapGuard } from '@/core/common/doubleTapGuard';
import { useAppContext } from './useAppContext';

/** One guard for all the buttons of an app, because the second tap hits another button. */
const guardsByClock = new WeakMap<Clock, ReturnType<typeof createDoubleTapGuard>>();

/** Returns a function that is false for the second tap of a double tap whose first removed a button. */
export function useDoubleTapGuard(
  effect: Pick<ButtonPress, 'isDestructive' | 'leavesScreen'>
): (event?: GestureResponderEvent) => boolean {
  const { clock } = useAppContext().services;
  return (event) => {
    const acceptPress = guardsByClock.get(clock) ?? createDoubleTapGuard();
    guardsByClock.set(clock, acceptPress);
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const position = x === undefined || y === undefined ? undefined : { x, y };
    return acceptPress({ ...effect, timeMs: clock.getTimeMs(), position });
  };
}
