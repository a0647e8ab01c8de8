import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SearchField } from '@/components/fields/SearchField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { IconButton } from '@/components/common/IconButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ControllerLoader } from '@/components/ControllerLoader';
import { useIsTextLarge } from '@/components/liveForm/useIsTextLarge';
import { clamp } from '@/core/common/math';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { MAX_PRESET_SLOT } from '@/core/common/limits';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import {
  findFreeSlot,
  findPreset,
  listPresetSlots,
  searchPresets,
} from '@/core/controllers/modular/presetEdits';
import { useAttachedView } from '@/hooks/useAttachedView';
import { useCurrentPreset } from '@/hooks/controller/useCurrentPreset';
import { useFeatureGate, useHasFeature } from '@/hooks/useFeature';
import { useUpgrade } from '@/hooks/useUpgrade';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackScreenProps } from '@/routes/routes';
import { palette, spacing } from '@/theme/tokens';
import { type PresetDialog, PresetDialogs } from './PresetDialogs';
import { listLevelModules } from './PresetLevels';
import { PresetSettingsSheet } from './PresetSettingsSheet';
import { PresetSlotCard } from './PresetSlotCard';

const MIN_COLUMN_WIDTH = 280;
const MAX_COLUMN_COUNT = 4;
const SLOT_ROW_HEIGHT = 64;

export function PresetsScreen({ route }: StackScreenProps<'Presets'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document, runtime: { model } }) =>
        model.type === 'modular' && <PresetSlots document={document} model={model} />
      }
    </ControllerLoader>
  );
}

function PresetSlots({
  document,
  model,
}: {
  document: ControllerDocument;
  model: ModularModel;
}): ReactElement {
  const { controller, pages, presets } = document;
  useAttachedView(controller.id);
  const canStore = useHasFeature('presets');
  const requireFeature = useFeatureGate();
  const openUpgrade = useUpgrade();
  const current = useCurrentPreset(model, presets);
  const { width, height, sizeClass } = useLayoutSize();
  const minColumnWidth = MIN_COLUMN_WIDTH * useColumnScale();
  const columnCount = clamp(Math.floor(width / minColumnWidth), 1, MAX_COLUMN_COUNT);
  const [dialog, setDialog] = useState<PresetDialog>();
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  const [query, setQuery] = useState('');
  const storedSlots = searchPresets(presets, query).map(({ slot }) => slot);
  const isSearching = presets.length > 0 && query.trim() !== '';
  const emptySlots = isSearching
    ? []
    : listPresetSlots().filter((slot) => !findPreset(presets, slot));
  const freeSlot = findFreeSlot(presets);
  const hasLargeText = useIsTextLarge();
  const levelModules = useMemo(
    () => (hasLargeText ? [] : listLevelModules(pages)),
    [hasLargeText, pages]
  );
  // The slots below the first screenful render after the screen has appeared.
  const slotCount = useDeferredValue(
    MAX_PRESET_SLOT,
    Math.ceil(height / SLOT_ROW_HEIGHT) * columnCount
  );

  const openMenu = useCallback((slot: number) => setDialog({ kind: 'menu', slot }), [setDialog]);
  const storeInSlot = useCallback(
    (slot: number) => requireFeature('presets', () => setDialog({ kind: 'store', slot })),
    [requireFeature, setDialog]
  );

  function renderSlots(slots: readonly number[]): ReactElement {
    return (
      <View style={styles.grid}>
        {slots.map((slot) => {
          const preset = findPreset(presets, slot);
          return (
            <PresetSlotCard
              key={slot}
              {...{ slot, preset, columnCount, levelModules }}
              isCurrent={slot === current?.slot}
              onPress={preset ? model.recallPreset : storeInSlot}
              onOpenMenu={openMenu}
            />
          );
        })}
      </View>
    );
  }

  function renderStoreButton(slot: number): ReactElement {
    const label = 'Store in the first free slot';
    const props = {
      icon: 'plus',
      variant: 'primary',
      feature: 'presets',
      onPress: () => storeInSlot(slot),
    } as const;
    if (sizeClass === 'compactPortrait') return <IconButton {...props} label={label} />;
    return <ActionButton {...props} label="Store" aria-label={label} />;
  }

  return (
    <ScreenFrame
      title="Presets"
      subtitle={`${presets.length} of ${MAX_PRESET_SLOT} · ${controller.name}`}
      hasBackButton
      actions={
        <>
          <IconButton
            icon="cog-outline"
            label="Preset settings"
            feature="presets"
            onPress={() => requireFeature('presets', () => setIsSettingsVisible(true))}
          />
          {freeSlot !== undefined && renderStoreButton(freeSlot)}
        </>
      }
    >
      {!canStore && (
        <NoticeBanner
          tone="accent"
          message="You can recall the presets that came with a controller. Storing and changing them needs PRO."
          action={{ label: 'See plans', onPress: () => openUpgrade('presets') }}
        />
      )}
      {canStore && presets.length === 0 && (
        <NoticeBanner
          icon="bookmark-multiple-outline"
          title="Store your first preset"
          message="Set the controls in Play, then tap an empty slot. Recalling it sends the values of every page again."
        />
      )}
      {presets.length > 0 && (
        <SearchField label="Search presets" value={query} onChange={setQuery} />
      )}
      {storedSlots.length > 0 && renderSlots(storedSlots.slice(0, slotCount))}
      {presets.length > 0 && storedSlots.length === 0 && (
        <AppText color={palette.textTertiary}>No preset has that name or number.</AppText>
      )}
      {presets.length > 0 && emptySlots.length > 0 && <SectionHeader title="Empty slots" />}
      {renderSlots(emptySlots.slice(0, Math.max(0, slotCount - storedSlots.length)))}
      <PresetDialogs
        controllerId={controller.id}
        {...{ model, presets, dialog }}
        onChange={setDialog}
      />
      {isSettingsVisible && (
        <PresetSettingsSheet document={document} onClose={() => setIsSettingsVisible(false)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
