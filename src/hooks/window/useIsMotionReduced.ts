import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

export const ReducedMotionContext = createContext(false);

/** Follows the system setting, which Reanimated reads only at launch. Call it once per window. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

/** The `reduceMotion` option that every Reanimated animation takes. */
export function useMotionMode(): ReduceMotion {
  return useIsMotionReduced() ? ReduceMotion.Always : ReduceMotion.Never;
}
