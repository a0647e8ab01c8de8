import type { Rect } from '@/core/surface/geometry';
import { createPressBehavior } from '@/core/surface/behaviors/pressBehavior';
import type { ViewSwitch } from '../layout/elements';
import type { DawVisual } from './dawVisuals';
import type { DawControl, SceneContext } from './sceneContext';

export function createViewSwitchControl(
  { model, settings, onChangeView }: SceneContext,
  viewSwitch: ViewSwitch,
  frame: Rect
): DawControl {
  const { label, accessibilityLabel = label, icon, look, isSelected, hiddenIds } = viewSwitch;
  const { color, modifierIds } = settings.template;
  const activate = (): void => onChangeView(viewSwitch.change);
  const hiddenModifierIds = modifierIds.filter((id) => hiddenIds?.includes(id));
  const getModifierText = (): string | undefined => {
    const name = model.getHeldModifierName(hiddenModifierIds);
    return name && `${name} on`;
  };

  function getVisual(): DawVisual {
    const modifierText = getModifierText();
    if (look !== 'button' && !modifierText) return { kind: look, label, color, isSelected };
    return {
      kind: 'button',
      style: 'standard',
      label: modifierText ?? label,
      icon,
      color,
      idleColor: 'neutral',
      hasIndicator: false,
      isLit: isSelected || modifierText !== undefined,
      isTouched: false,
    };
  }

  return {
    key: `view ${accessibilityLabel}`,
    frame,
    sources: hiddenModifierIds.map((id) => ['button', id] as const),
    behavior: createPressBehavior({ onPress: activate }),
    getVisual,
    accessibility: [
      {
        label: accessibilityLabel,
        role: 'switch',
        activate,
        getState: () => ({ isChecked: isSelected, text: getModifierText() }),
      },
    ],
  };
}
