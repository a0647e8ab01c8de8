import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mixColors } from '@/core/common/color';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { changeEventType } from '@/core/editor/edits/eventEdits';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { TRIGGER_NAMES } from '@/core/editor/eventNames';
import { palette, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import type { EventEditorScope } from './eventEditorScope';
import { EventForm } from './EventForm';
import { EVENT_TYPE_OPTIONS } from './eventTypeOptions';

interface EventCardProps {
  event: ControlEvent;
  scope: EventEditorScope;
  getWarning?: (event: ControlEvent) => string | undefined;
  onChange: (event: ControlEvent) => void;
  actions: ReactNode;
}

/** The event that is open for editing. */
export function EventCard({
  event,
  scope,
  getWarning,
  onChange,
  actions,
}: EventCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'type' | 'trigger'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const typeName = getEventDefinition(event.type).name;
  const triggerName = TRIGGER_NAMES[event.trigger];
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <SpringPressable
          aria-label={`Type: ${typeName}`}
          style={styles.menuButton}
          onPress={() => setOpenSheet('type')}
        >
          <AppText variant="button" numberOfLines={1} style={styles.menuLabel}>
            {typeName}
          </AppText>
          <Icon name="chevron-down" size={18} color={palette.textSecondary} />
        </SpringPressable>
        <SpringPressable
          aria-label={`Trigger: ${triggerName}`}
          style={styles.menuButton}
          onPress={() => setOpenSheet('trigger')}
        >
          <AppText
            variant="label"
            color={palette.textSecondary}
            numberOfLines={1}
            style={styles.menuLabel}
          >
            {triggerName}
          </AppText>
          <Icon name="chevron-down" size={16} color={palette.textTertiary} />
        </SpringPressable>
      </View>
      {/* Each type has other fields, so refused text must not outlive a change of type. */}
      <EventForm
        key={event.type}
        event={event}
        scope={scope}
        getWarning={getWarning}
        onChange={onChange}
        actions={actions}
      />
      <ChoiceSheet
        isVisible={openSheet === 'type'}
        title="Message type"
        options={EVENT_TYPE_OPTIONS}
        value={event.type}
        onChange={(type) => {
          // An action starts as a link, which cannot be saved until the user has chosen.
          const fields = { action: { kind: 'setModule' } } as const;
          if (type !== event.type) onChange(changeEventType(event, type, scope, fields));
        }}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={openSheet === 'trigger'}
        title="Trigger"
        options={scope.triggers.map((value) => ({ value, label: TRIGGER_NAMES[value] }))}
        value={event.trigger}
        onChange={(trigger) => onChange({ ...event, trigger })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: mixColors(palette.surfaceRaised, palette.accent, 0.5),
    backgroundColor: palette.surfaceRaised,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
  menuButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  menuLabel: { flexShrink: 1 },
});
