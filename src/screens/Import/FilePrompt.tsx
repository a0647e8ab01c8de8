import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/notices/EmptyState';
import type { IconGlyphName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';

const MAX_LIST_WIDTH = 440;

const FORMATS: { icon: IconGlyphName; title: string; subtitle: string }[] = [
  { icon: 'tune-vertical', title: 'Faderloom controller or backup', subtitle: '.faderloom.json' },
  { icon: 'view-dashboard-outline', title: 'TouchOSC layout', subtitle: '.tosc or .touchosc' },
  {
    icon: 'violin',
    title: 'Cubase, Logic or Reaticulate articulations',
    subtitle: '.expressionmap, .plist or .reabank. For a whole template, choose many, or a .zip',
  },
  { icon: 'knob', title: 'MIDI Guide chart, or your own', subtitle: '.csv' },
];

interface FilePromptProps {
  /** For the user: why the last file was refused. */
  problem: string | undefined;
  /** True when several files were refused. */
  isTemplate?: boolean;
  onPickFile: () => void;
}

/** Asks for a file, and lists the formats that can be read. */
export function FilePrompt({ problem, isTemplate, onPickFile }: FilePromptProps): ReactElement {
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  const maxWidth = MAX_LIST_WIDTH * useFontScale();
  useAnnouncement(problem);
  const action = { icon: 'folder-open-outline', onPress: onPickFile } as const;
  return (
    <View style={[styles.prompt, isShort && styles.row]}>
      <View style={isShort && styles.column}>
        {problem === undefined ? (
          <EmptyState
            icon={isShort ? undefined : 'tray-arrow-down'}
            title="Bring in what you already own"
            message="Choose a file of one of these kinds. You see the result before anything is added."
            action={{ ...action, label: 'Choose a file' }}
          />
        ) : (
          <EmptyState
            icon={isShort ? undefined : 'file-alert-outline'}
            title={`${isTemplate ? 'These files' : 'This file'} cannot be imported`}
            message={`${problem} Your library is unchanged.`}
            action={{ ...action, label: 'Choose another file' }}
          />
        )}
      </View>
      <OutlinedCard style={[styles.card, { maxWidth }, isShort && styles.column]}>
        {FORMATS.map((format, index) => (
          <ListRow key={format.title} {...format} hasDivider={index > 0} />
        ))}
      </OutlinedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  card: { width: '100%', alignSelf: 'center', paddingVertical: spacing.xs },
});
