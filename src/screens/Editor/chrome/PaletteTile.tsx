import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BUTTON_VARIANTS } from '@/components/common/buttonVariants';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { getControlHue } from '@/core/common/color';
import type { CreateId } from '@/core/document/createDocument';
import { createPlayableModule } from '@/core/document/layout/createPlayableModule';
import {
  type ControlModule,
  type ModuleKind,
  moduleKindSchema,
} from '@/core/moduleKinds/moduleSchema';
import { fontScaleLimits, radii } from '@/theme/tokens';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { getKindEditor } from '../moduleKinds/kindEditors';

/** Each kind starts in its own color, so a new surface is readable before any is chosen. */
export function createPaletteTemplate(kind: ModuleKind, createId: CreateId): ControlModule {
  const color = getControlHue(moduleKindSchema.options.indexOf(kind));
  return { ...createPlayableModule(createId, kind), color };
}

interface PaletteTileProps {
  kind: ModuleKind;
  isDragged?: boolean;
  onPress: () => void;
}

export function PaletteTile({ kind, isDragged = false, onPress }: PaletteTileProps): ReactElement {
  const { container, contentColor } = BUTTON_VARIANTS[isDragged ? 'selected' : 'secondary'];
  const name = getModuleDefinition(kind).name;
  return (
    <SpringPressable aria-label={`Add ${name}`} style={[styles.tile, container]} onPress={onPress}>
      <Icon name={getKindEditor(kind).icon} size={26} color={contentColor} />
      <AppText
        variant="label"
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.name}
      >
        {name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 72,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.button,
  },
  name: { fontSize: 11.5 },
});
