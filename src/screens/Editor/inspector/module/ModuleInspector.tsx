import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { formStyles } from '@/components/liveForm/FieldRow';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { spacing } from '@/theme/tokens';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import type { InspectorTab } from '../../workspaceStore';
import { BehaviorFields } from './BehaviorFields';
import { FrameFields } from './FrameFields';
import { HostAddressFields } from './HostAddressFields';
import { InspectorHeader } from '../InspectorHeader';
import { InspectorScroll } from '../InspectorScroll';
import { HelpTextField, LookFields } from './LookFields';
import { ModuleEvents } from './ModuleEvents';
import { RangeFields } from './RangeFields';
import { SelectionDestinationFields } from '../selection/SelectionDestinationFields';
import { useIsKeyboardVisible } from '@/hooks/window/useIsKeyboardVisible';
import { getKindEditor } from '../../moduleKinds/kindEditors';
import { LinkList } from './LinkList';
import { PanelVisibilityFields, StartsHiddenSwitch } from './PanelVisibilityFields';

/** One scrolling list, two lists side by side, or a tab per section on a phone. */
export type InspectorVariant = 'list' | 'columns' | 'tabs';

const TAB_OPTIONS = listNamedOptions<InspectorTab>({
  look: 'Look',
  range: 'Range',
  events: 'Events',
});

interface ModuleInspectorProps {
  module: ControlModule;
  variant: InspectorVariant;
}

export function ModuleInspector({ module, variant }: ModuleInspectorProps): ReactElement {
  const { getState, updateView } = useWorkspace();
  const inspectorTab = useWorkspaceState(({ view }) => view.inspectorTab);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledToProblem = useRef(false);
  const hasEvents =
    getModuleDefinition(module.kind).triggers.length > 0 || module.kind === 'keyswitch';
  // Above a phone's keyboard there is room only for the fields. The header collapses instead of
  // unmounting, because its dialogs have fields too.
  const chromeStyle = useIsKeyboardVisible() && variant === 'tabs' && styles.collapsed;
  const tab = hasEvents ? inspectorTab : 'look';

  function scrollToProblem(
    section: 'events' | 'behavior',
    { nativeEvent }: LayoutChangeEvent
  ): void {
    const target = getState().view.problemTarget;
    const isInBehavior = ['displayRange', 'keyboard', 'lfo', 'chord'].includes(target?.field ?? '');
    const isInSection = section === 'events' ? target?.eventId !== undefined : isInBehavior;
    if (!isInSection || hasScrolledToProblem.current) return;
    hasScrolledToProblem.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  const look = (
    <>
      {module.kind === 'panel' && <SelectionDestinationFields />}
      <LookFields module={module} />
    </>
  );
  const range = hasEvents && <RangeFields module={module} />;
  const events = hasEvents && (
    <View
      style={formStyles.column}
      onLayout={(event) => variant === 'list' && scrollToProblem('events', event)}
    >
      <ModuleEvents module={module} />
    </View>
  );
  const behavior = hasEvents && (
    <View style={formStyles.column} onLayout={(event) => scrollToProblem('behavior', event)}>
      <BehaviorFields module={module} />
    </View>
  );
  const details = (
    <>
      {module.kind === 'panel' && <PanelVisibilityFields module={module} />}
      {module.kind !== 'panel' && module.startsHidden !== undefined && (
        <StartsHiddenSwitch module={module} />
      )}
      <LinkList moduleId={module.id} />
      <FrameFields module={module} />
      <HostAddressFields module={module} />
      <HelpTextField module={module} />
    </>
  );

  return (
    <>
      <View style={chromeStyle}>
        <InspectorHeader
          icon={getKindEditor(module.kind).icon}
          hue={module.color}
          title={getModuleName(module)}
          subtitle={getModuleDefinition(module.kind).name}
        />
        {variant === 'tabs' && hasEvents && (
          <ChromeTextScale>
            <SegmentedControl
              label="Section"
              options={TAB_OPTIONS}
              value={tab}
              style={styles.tabs}
              onChange={(nextTab) => updateView({ inspectorTab: nextTab })}
            />
          </ChromeTextScale>
        )}
      </View>
      {variant === 'tabs' ? (
        <InspectorScroll key={tab} ref={scrollRef}>
          {tab === 'look' && look}
          {tab === 'look' && details}
          {tab === 'range' && range}
          {tab === 'range' && behavior}
          {tab === 'events' && events}
        </InspectorScroll>
      ) : (
        <View style={styles.columns}>
          <InspectorScroll ref={scrollRef}>
            {look}
            {range}
            {variant === 'list' && events}
            {behavior}
            {details}
          </InspectorScroll>
          {variant === 'columns' && events && <InspectorScroll>{events}</InspectorScroll>}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  collapsed: { height: spacing.sm, overflow: 'hidden', opacity: 0 },
  columns: { flex: 1, flexDirection: 'row' },
});
