import { type ComponentProps, type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { ControllerMenu } from './ControllerMenu';
import { TOOLBAR_FONT_SCALE, toolbarStyles } from './ToolbarButton';
import { TOOLBAR_GAP } from './toolbarLayout';
import { ToolbarPressable } from './ToolbarPressable';
import { useSurfacePane } from './useSurfacePane';

interface ControllerMenuButtonProps extends Pick<
  ComponentProps<typeof ControllerMenu>,
  'actions' | 'otherControllers'
> {
  style?: StyleProp<ViewStyle>;
}

/** The controller's name, which opens its menu. */
export function ControllerMenuButton({ style, ...menu }: ControllerMenuButtonProps): ReactElement {
  const { controller } = useSurfacePane();
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <ToolbarPressable
        label={`${controller.name} menu`}
        onPress={() => setIsMenuVisible(true)}
        style={[toolbarStyles.raised, styles.button, isRegular && styles.regular, style]}
      >
        {isRegular && <Icon name={CONTROLLER_TYPE_VIEWS[controller.type].icon} size={20} />}
        <AppText
          variant={isRegular ? 'heading' : 'button'}
          numberOfLines={1}
          maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
          style={toolbarStyles.label}
        >
          {controller.name}
        </AppText>
        <Icon name="chevron-down" size={18} color={palette.textSecondary} />
      </ToolbarPressable>
      <ControllerMenu {...menu} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    maxWidth: 260,
    gap: spacing.xs,
    paddingLeft: 12,
    paddingRight: TOOLBAR_GAP,
  },
  regular: { gap: spacing.sm, paddingRight: spacing.sm },
});
