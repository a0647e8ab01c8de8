import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SearchField } from '@/components/fields/SearchField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { setPresetExclusion } from '@/core/controllers/modular/presetEdits';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { hasStoredValue } from '@/core/moduleKinds/moduleProperties';

type ProgramTarget = NonNullable<Controller['programChangeTarget']> | 'nothing';

const TARGET_OPTIONS = [
  { value: 'nothing', label: 'Nothing' },
  { value: 'preset', label: 'Preset' },
  { value: 'page', label: 'Page' },
] as const;

function describeTarget(target: ProgramTarget, channel: number): string {
  if (target === 'nothing')
    return 'A footswitch or sequencer can step through your presets or pages.';
  const result = target === 'preset' ? 'recalls slot' : 'shows page';
  return `On channel ${channel}, program 0 ${result} 1, program 1 ${result} 2, and so on.`;
}

interface PresetSettingsSheetProps {
  document: ControllerDocument;
  onClose: () => void;
}

export function PresetSettingsSheet({ document, onClose }: PresetSettingsSheetProps): ReactElement {
  const { id, programChangeTarget: target = 'nothing' } = document.controller;
  const { baseChannel } = getMidiDestination(document.controller);
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const rows = document.pages
    .flatMap((page) => page.modules.filter(hasStoredValue).map((module) => ({ page, module })))
    .filter(({ module }) => matchesQuery(getModuleName(module)));

  function setTarget(nextTarget: ProgramTarget): void {
    const programChangeTarget = nextTarget === 'nothing' ? undefined : nextTarget;
    void updateDocument(id, (latest) => ({
      ...latest,
      controller: { ...latest.controller, programChangeTarget },
    }));
  }

  const header = (
    <View style={styles.header}>
      <SectionHeader title="An incoming Program Change selects" />
      <SegmentedControl<ProgramTarget>
        label="Program Change selects"
        options={TARGET_OPTIONS}
        value={target}
        onChange={setTarget}
      />
      <AppText variant="label" color={palette.textSecondary} style={styles.hint}>
        {describeTarget(target, baseChannel)}
      </AppText>
      <SectionHeader title="Included in presets" />
      <AppText variant="label" color={palette.textSecondary} style={styles.hint}>
        Turn off what a recall should leave alone, such as your master volume.
      </AppText>
      <SearchField label="Search modules" value={query} onChange={setQuery} />
    </View>
  );

  return (
    <ModalSheet
      isVisible
      title="Preset settings"
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={rows}
        keyExtractor={({ module }) => module.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText color={palette.textTertiary}>
            {query === ''
              ? 'This controller has no module with a value yet.'
              : 'No module has that name.'}
          </AppText>
        }
        renderItem={({ item: { page, module }, index }) => (
          <SwitchRow
            title={getModuleName(module)}
            subtitle={`${getModuleDefinition(module.kind).name} · ${page.name}`}
            hasDivider={index > 0}
            value={!module.isExcludedFromPresets}
            onChange={(isIncluded) =>
              void updateDocument(id, (latest) =>
                setPresetExclusion(latest, module.id, !isIncluded)
              )
            }
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  hint: { lineHeight: 17, marginBottom: spacing.xs },
});
