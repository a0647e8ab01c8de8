import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsScreenCovered } from './window/useIsScreenCovered';

/** iOS has no live regions, and those of Android can miss a view that has just been mounted. */
export function announceText(text: string): void {
  // Unless it is queued, VoiceOver drops it while it speaks the control that was pressed.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Has a screen reader speak `text` when it appears or changes on the screen in front. */
export function useAnnouncement(text: string | undefined): void {
  const isScreenCovered = useIsScreenCovered();
  useEffect(() => {
    if (text && !isScreenCovered) announceText(text);
  }, [text, isScreenCovered]);
}
