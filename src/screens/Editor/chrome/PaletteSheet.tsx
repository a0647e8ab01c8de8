import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useWorkspace } from '../workspace';
import { createPaletteTemplate, PaletteTile } from './PaletteTile';

export function PaletteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { createId } = useAppContext().services;
  const { canvas } = useWorkspace();
  const hasLargeText = useFontScale() > 1;
  return (
    <ModalSheet isVisible title="Add a module" placement="side" maxWidth={400} onClose={onClose}>
      <View style={styles.grid}>
        {moduleKindSchema.options.map((kind) => (
          <View key={kind} style={[styles.cell, hasLargeText && styles.wideCell]}>
            <PaletteTile
              kind={kind}
              onPress={() => {
                onClose();
                canvas.addTemplate(createPaletteTemplate(kind, createId));
              }}
            />
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  wideCell: { width: '33.3%' },
});
