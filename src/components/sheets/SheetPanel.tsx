import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useColumnScale } from '@/hooks/window/useFontScale';
import { useMotionMode } from '@/hooks/window/useIsMotionReduced';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { durationsMs, palette, radii, spacing } from '@/theme/tokens';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { SHEET_PADDING, SheetHeader, type SheetHeaderProps } from './SheetHeader';

export interface SheetPanelProps extends SheetHeaderProps {
  /** Where the sheet goes when it is not a bottom sheet. */
  placement?: 'center' | 'side';
  maxWidth?: number;
  /** False when the children scroll by themselves. The sheet then takes its full height. */
  isScrollable?: boolean;
  contentGap?: number;
  /** Buttons in a row that stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const SLIDE_DISTANCE = 48;
const DISMISS_DRAG_DISTANCE = 80;
/** Below this height, as above a keyboard in landscape, a fixed footer would hide the content. */
const MIN_FIXED_FOOTER_HEIGHT = 280;
const MAX_BOTTOM_SHEET_WIDTH = 700;

/** The scrim and the panel of a ModalSheet. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  placement = 'center',
  maxWidth = 480,
  isScrollable = true,
  contentGap = 12,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isBottomSheet = useLayoutSize().sizeClass === 'compactPortrait';
  const isSideSheet = !isBottomSheet && placement === 'side';
  const columnScale = useColumnScale();
  const reduceMotion = useMotionMode();
  const entryProgress = useSharedValue(0);
  const [isCramped, setIsCramped] = useState(false);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: durationsMs.sheet, easing: Easing.out(Easing.exp), reduceMotion };
    entryProgress.set(withTiming(1, timing));
  }, [entryProgress, reduceMotion]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const motionStyle = useAnimatedStyle(() => {
    const offset = (1 - entryProgress.get()) * SLIDE_DISTANCE + dragOffset.get();
    return { transform: [isSideSheet ? { translateX: offset } : { translateY: offset }] };
  });
  const dragGesture = Gesture.Pan()
    .enabled(isBottomSheet)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: durationsMs.fade, reduceMotion }));
    });

  const floatingMargins = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  const stageStyle = isBottomSheet
    ? [styles.bottomStage, { paddingTop: insets.top + spacing.lg }]
    : [floatingMargins, isSideSheet && styles.sideStage];
  const shapeStyle = isBottomSheet
    ? [styles.bottomPanel, { paddingBottom: insets.bottom }]
    : { maxWidth: maxWidth * columnScale };
  const hasFixedFooter = !isScrollable || !isCramped;
  const footerRow = (
    <View style={styles.footer}>
      <ChromeTextScale>{footer}</ChromeTextScale>
    </View>
  );

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.stage, stageStyle]}
          onLayout={({ nativeEvent }) =>
            setIsCramped(nativeEvent.layout.height < MIN_FIXED_FOOTER_HEIGHT)
          }
        >
          {/* Only a touch that begins here closes the sheet, never the one that opened it. */}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              shapeStyle,
              (isSideSheet || !isScrollable) && styles.fill,
              motionStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                {isBottomSheet && <View style={styles.handle} />}
                <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { gap: contentGap }]}
              >
                {children}
                {footer && !hasFixedFooter ? footerRow : null}
              </ScrollView>
            ) : (
              <View style={[styles.fill, styles.content, { gap: contentGap }]}>{children}</View>
            )}
            {footer && hasFixedFooter ? <View style={styles.content}>{footerRow}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bottomStage: { justifyContent: 'flex-end' },
  sideStage: { alignItems: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  bottomPanel: {
    maxWidth: MAX_BOTTOM_SHEET_WIDTH,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.trackIdle,
  },
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
