import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/notices/EmptyState';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { SearchField } from '@/components/fields/SearchField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import {
  type CheatSheetEntry,
  createCheatSheet,
  searchCheatSheet,
} from '@/core/controllers/daw/cheatSheet';
import type { DawSettings } from '@/core/controllers/daw/dawSettings';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';

/** Above this font scale, a key's label no longer fits the column beside its description. */
const MAX_INLINE_FONT_SCALE = 1.2;

function EntryRow({ labels, description, variants }: CheatSheetEntry): ReactElement {
  const fontScale = useFontScale();
  const isInline = labels.length === 1 && fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View accessible style={[styles.entry, isInline && styles.inlineEntry]}>
      {labels.length > 0 && (
        <View style={[styles.keys, isInline && styles.keyColumn]}>
          {labels.map((label) => (
            <AppText key={label} variant="button" style={styles.key}>
              {label}
            </AppText>
          ))}
        </View>
      )}
      <View style={isInline && styles.inlineText}>
        <AppText color={palette.textSecondary}>{description}</AppText>
        {variants.map(({ name, text }) => (
          <AppText key={name} color={palette.textSecondary}>
            <AppText color={palette.accentText}>{name}: </AppText>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface CheatSheetProps {
  settings: DawSettings;
  onClose: () => void;
}

export function CheatSheet({ settings, onClose }: CheatSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const allSections = useMemo(() => createCheatSheet(settings), [settings]);
  const sections = searchCheatSheet(allSections, query);
  const { template } = settings;
  return (
    <ModalSheet
      isVisible
      title="Cheat Sheet"
      subtitle={template.name}
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search buttons" value={query} onChange={setQuery} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.sections}
      >
        {!template.isVerified && query === '' && (
          <NoticeBanner
            message={`These functions are not confirmed for the current version of ${template.name}. Buttons that are not listed keep their standard label.`}
          />
        )}
        {sections.map(({ title, entries }) => (
          <View key={title}>
            <SectionHeader title={title} />
            {entries.map((entry, index) => (
              <EntryRow key={index} {...entry} />
            ))}
          </View>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="magnify"
            title="No matching buttons"
            message={`Nothing in the ${template.name} template mentions “${query.trim()}”.`}
            action={{ label: 'Show all buttons', onPress: () => setQuery('') }}
          />
        )}
      </ScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  entry: {
    gap: spacing.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderDivider,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  inlineEntry: { flexDirection: 'row', alignItems: 'flex-start' },
  keyColumn: { width: 116 },
  inlineText: { flex: 1, paddingTop: 3 },
  key: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.borderDefault,
    borderRadius: radii.badge,
    backgroundColor: palette.surfaceControl,
  },
});
