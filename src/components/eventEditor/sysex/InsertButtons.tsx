import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { insertDeviceByte, setChecksum, setValueBytes } from '@/core/editor/sysex/templateEdits';
import { createValueBytes, type SysexTemplate } from '@/core/protocols/sysex/template';
import { radii, sizes, spacing } from '@/theme/tokens';
import { CHECKSUM_OPTIONS } from '@/components/sysexSettings/checksumOptions';
import { BYTE_KINDS } from './byteAppearance';
import { getTintStyle } from './ByteChips';

const INSERTED_KINDS = ['value', 'deviceId', 'channel', 'checksum'] as const;

const VALUE_FORMATS = [
  { label: 'One byte', bytes: createValueBytes(1, 7, 'msbFirst'), description: '0 to 127' },
  {
    label: 'Two bytes, high first',
    bytes: createValueBytes(2, 7, 'msbFirst'),
    description: '0 to 16,383',
  },
  {
    label: 'Two bytes, low first',
    bytes: createValueBytes(2, 7, 'lsbFirst'),
    description: '0 to 16,383',
  },
  {
    label: 'Three bytes, high first',
    bytes: createValueBytes(3, 7, 'msbFirst'),
    description: '0 to 2,097,151',
  },
  {
    label: 'Three bytes, low first',
    bytes: createValueBytes(3, 7, 'lsbFirst'),
    description: '0 to 2,097,151',
  },
  {
    label: 'Two nibbles, high first',
    bytes: createValueBytes(2, 4, 'msbFirst'),
    description: '0 to 255',
  },
  {
    label: 'Two nibbles, low first',
    bytes: createValueBytes(2, 4, 'lsbFirst'),
    description: '0 to 255',
  },
  {
    label: 'Four nibbles, high first',
    bytes: createValueBytes(4, 4, 'msbFirst'),
    description: '0 to 65,535',
  },
];

interface InsertButtonsProps {
  template: SysexTemplate;
  isDisabled: boolean;
  onChange: (template: SysexTemplate) => void;
}

export function InsertButtons({
  template,
  isDisabled,
  onChange,
}: InsertButtonsProps): ReactElement {
  const [openMenu, setOpenMenu] = useState<'value' | 'checksum'>();
  const closeMenu = (): void => setOpenMenu(undefined);

  function insertKind(kind: (typeof INSERTED_KINDS)[number]): void {
    if (kind === 'value' || kind === 'checksum') setOpenMenu(kind);
    else onChange(insertDeviceByte(template, kind));
  }

  return (
    <View style={styles.grid}>
      {INSERTED_KINDS.map((kind) => {
        const { name, color } = BYTE_KINDS[kind];
        return (
          <SpringPressable
            key={kind}
            isDisabled={isDisabled}
            aria-label={`Insert ${name.toLowerCase()}`}
            style={[styles.button, getTintStyle(color)]}
            onPress={() => insertKind(kind)}
          >
            <Icon name="plus" size={18} color={color} />
            <AppText variant="button" color={color}>
              {name}
            </AppText>
          </SpringPressable>
        );
      })}
      <MenuSheet
        isVisible={openMenu === 'value'}
        title="Value"
        subtitle="How the device takes it"
        items={VALUE_FORMATS.map(({ bytes, ...item }) => ({
          ...item,
          onSelect: () => onChange(setValueBytes(template, bytes)),
        }))}
        onClose={closeMenu}
      />
      <MenuSheet
        isVisible={openMenu === 'checksum'}
        title="Checksum"
        items={CHECKSUM_OPTIONS.map(({ value, ...item }) => ({
          ...item,
          onSelect: () => onChange(setChecksum(template, value)),
        }))}
        onClose={closeMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
