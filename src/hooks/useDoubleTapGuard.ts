import type { GestureResponderEvent } from 'react-native';

import type { Clock } from '@/core/common/clock';
import { createDoubleTapGuard } from '@/core/common/doubleTapGuard';
import { useAppContext } from './useAppContext';

/** One guard for all the buttons of an app, because the second tap hits another button. */
const guardsByClock = new WeakMap<Clock, ReturnType<typeof createDoubleTapGuard>>();

/** Returns a function that is false for the second tap of a double tap on a destructive button. */
export function useDoubleTapGuard(
  isDestructive: boolean
): (event?: GestureResponderEvent) => boolean {
  const { clock } = useAppContext().services;
  return (event) => {
    const acceptPress = guardsByClock.get(clock) ?? createDoubleTapGuard();
    guardsByClock.set(clock, acceptPress);
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const position = x === undefined || y === undefined ? undefined : { x, y };
    return acceptPress({ timeMs: clock.getTimeMs(), isDestructive, position });
  };
}
