import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { mixColors } from '@/core/common/color';
import { getByteKind } from '@/core/editor/sysex/templateEdits';
import type { SysexTemplate } from '@/core/protocols/sysex/template';
import { palette, radii, sizes, spacing } from '@/theme/tokens';
import { BYTE_KINDS, describeByte } from './byteAppearance';

interface ByteChipsProps {
  template: SysexTemplate;
  isDisabled: boolean;
  onSelect: (index: number) => void;
  onAdd: () => void;
}

export function getTintStyle(color: string): ViewStyle {
  return {
    backgroundColor: mixColors(palette.surfaceField, color, 0.16),
    borderColor: mixColors(palette.surfaceField, color, 0.5),
  };
}

function FramingChip({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.chip, styles.framingChip]}>
      <AppText variant="valueSmall" color={palette.textTertiary}>
        {text}
      </AppText>
    </View>
  );
}

/** A line under a chip marks the bytes that the checksum covers. */
export function ByteChips({ template, isDisabled, onSelect, onAdd }: ByteChipsProps): ReactElement {
  const { startIndex = 0, endIndex = 0 } = template.checksumRange ?? {};
  return (
    <View style={styles.tray}>
      <FramingChip text="F0" />
      {template.bytes.slice(1, -1).map((byte, dataIndex) => {
        const index = dataIndex + 1;
        const kind = getByteKind(byte);
        const { color } = BYTE_KINDS[kind];
        const text = describeByte(byte, template);
        const isCovered = index >= startIndex && index < endIndex;
        return (
          <SpringPressable
            key={index}
            isDisabled={isDisabled}
            aria-label={`Byte ${index}: ${text}${isCovered ? ', in the checksum' : ''}`}
            style={[styles.chip, kind !== 'constant' && getTintStyle(color)]}
            onPress={() => onSelect(index)}
          >
            <AppText variant={kind === 'constant' ? 'valueSmall' : 'button'} color={color}>
              {text}
            </AppText>
            {isCovered && <View style={styles.coverage} />}
          </SpringPressable>
        );
      })}
      <SpringPressable
        aria-label="Add a byte"
        isDisabled={isDisabled}
        style={[styles.chip, styles.addChip]}
        onPress={onAdd}
      >
        <Icon name="plus" size={18} color={palette.textSecondary} />
      </SpringPressable>
      <FramingChip text="F7" />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 6,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceField,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.trackIdle,
    backgroundColor: palette.surfaceControl,
  },
  framingChip: { borderColor: palette.borderDivider, backgroundColor: 'transparent' },
  addChip: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  coverage: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xs,
    height: 2,
    borderRadius: 1,
    backgroundColor: BYTE_KINDS.checksum.color,
  },
});
