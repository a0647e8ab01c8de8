import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SysexSettingsRow } from '@/components/sysexSettings/SysexSettingsRow';
import type { Controller } from '@/core/document/documentSchema';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

/** Shown only for a controller that edits hardware. */
export function SysexCard({ controller }: { controller: Controller }): ReactElement | null {
  const document = useAppStore('library', ({ documents }) => documents.get(controller.id));
  const isShown = useMemo(
    () => document && listRequiredFeatures(document).includes('advancedMidi'),
    [document]
  );
  if (!isShown) return null;
  return (
    <OutlinedCard style={styles.card}>
      <SysexSettingsRow controller={controller} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
