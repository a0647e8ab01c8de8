import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { MAX_RULES_PER_PAGE } from '@/core/common/limits';
import type { PageRule } from '@/core/document/pageRuleSchema';
import { removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { updatePageBehavior } from '@/core/editor/edits/pageRuleEdits';
import { palette, radii, spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { MidiRuleFields } from './MidiRuleFields';
import { OscRuleFields } from './OscRuleFields';
import { TrackRuleFields } from './TrackRuleFields';

const NEW_RULE_OPTIONS: ChoiceOption<PageRule>[] = [
  {
    value: { kind: 'track' },
    label: 'A track is selected',
    description: 'By its name on your DAW surface',
    icon: 'tune-vertical',
  },
  {
    value: { kind: 'midi', messageType: 'cc', number: 119, value: 1 },
    label: 'A MIDI message arrives',
    description: 'A CC, note or Program Change',
    icon: 'midi-port',
  },
  {
    value: { kind: 'osc', address: '/track/name' },
    label: 'An OSC text arrives',
    description: 'Such as the name of the track',
    icon: 'lan',
  },
];

/** The rules that show the current page, and the events that it sends when it opens. */
export function PageRulesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { controllerId, runEdit } = useWorkspace();
  const { id, name, rules = [], events = [] } = useWorkspaceState(({ page }) => page);
  const baseChannel = useWorkspaceState(({ layout }) => layout.baseChannel);
  const [isAdding, setIsAdding] = useState(false);
  const setRules = (nextRules: PageRule[]): void =>
    runEdit(updatePageBehavior(id, { rules: nextRules }));

  function renderRule(rule: PageRule, index: number): ReactElement {
    const fieldProps = {
      pageName: name,
      onChange: (changed: PageRule) => setRules(replaceItem(rules, index, changed)),
    };
    return (
      <View key={`${index} ${rules.length}`} style={styles.card}>
        <View style={styles.cardHeader}>
          <AppText variant="button" style={styles.cardTitle}>
            {NEW_RULE_OPTIONS.find(({ value }) => value.kind === rule.kind)?.label}
          </AppText>
          <IconButton
            icon="trash-can-outline"
            label={`Delete rule ${index + 1}`}
            variant="plain"
            isDestructive
            onPress={() => setRules(removeItem(rules, index))}
          />
        </View>
        {rule.kind === 'track' && <TrackRuleFields rule={rule} {...fieldProps} />}
        {rule.kind === 'midi' && <MidiRuleFields rule={rule} {...fieldProps} />}
        {rule.kind === 'osc' && <OscRuleFields rule={rule} {...fieldProps} />}
      </View>
    );
  }

  return (
    <ModalSheet isVisible title={name} placement="side" maxWidth={380} onClose={onClose}>
      <SectionHeader
        title={`Show when · ${rules.length}`}
        accessory={
          <ActionButton
            label="Add rule"
            icon="plus"
            variant="text"
            isDisabled={rules.length >= MAX_RULES_PER_PAGE}
            style={styles.addButton}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {rules.map(renderRule)}
      <AppText variant="label" color={palette.textTertiary}>
        {rules.length === 0
          ? 'Add a rule, and this page appears by itself.'
          : 'Any rule shows this page, once your fingers are off the controls. If another page matches too, the page stays.'}
      </AppText>
      <EventListEditor
        title="Send when it opens"
        emptyText="Nothing is sent when this page opens."
        triggers={['press']}
        {...{ controllerId, baseChannel, events }}
        onChange={(nextEvents) => runEdit(updatePageBehavior(id, { events: nextEvents }))}
      />
      <ChoiceSheet
        isVisible={isAdding}
        title="Show this page when"
        options={NEW_RULE_OPTIONS}
        value={undefined}
        onChange={(rule) => setRules([...rules, rule])}
        onClose={() => setIsAdding(false)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  addButton: { marginVertical: -6, marginRight: -8 },
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: palette.surfaceRaised,
  },
  cardHeader: { flexDirection: 'row', alignItems: 'center', marginVertical: -6, paddingLeft: 6 },
  cardTitle: { flex: 1 },
});
