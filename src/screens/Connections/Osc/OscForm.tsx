import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import type { DestinationSettings } from '@/core/document/destinations/destinations';
import type { OscDestination } from '@/core/document/destinations/destinationSchema';
import { useFontScale } from '@/hooks/window/useFontScale';
import { spacing } from '@/theme/tokens';
import { getOscFormValues, getOscSettings, oscFormSchema } from './oscFormValues';
import { OscSubscriptionFields } from './OscSubscriptionFields';
import { getOscDraftKey, useOscDraft } from './useOscDraft';

const MIN_PORT_FIELD_WIDTH = 110;

interface OscFormProps {
  controllerId: string;
  destination: OscDestination | undefined;
  isReadOnly: boolean;
  onSave: (settings: DestinationSettings) => void;
}

/** Saving turns OSC on, so nothing is ever sent to a half-typed address. */
export function OscForm({
  controllerId,
  destination,
  isReadOnly,
  onSave,
}: OscFormProps): ReactElement {
  const portStyle = [styles.port, { minWidth: MIN_PORT_FIELD_WIDTH * useFontScale() }];
  const isConfigured = destination?.oscHost !== undefined;
  const form = useForm({
    resolver: zodResolver(oscFormSchema),
    values: getOscFormValues(destination),
  });
  useOscDraft(getOscDraftKey(controllerId, destination), form);
  const { control, formState } = form;
  const host = useController({ control, name: 'address' });
  const sendPort = useController({ control, name: 'sendPort' });
  const receivePort = useController({ control, name: 'receivePort' });
  const submitForm = form.handleSubmit((values) => {
    const settings = getOscSettings(values);
    // Also when the typed text normalizes to what is already stored.
    form.reset(getOscFormValues(settings));
    onSave(settings);
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Host"
        placeholder="Computer’s address"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={isReadOnly}
        {...host.field}
        error={host.fieldState.error?.message}
      />
      <View style={styles.ports}>
        <NumberField
          label="Send port"
          readOnly={isReadOnly}
          style={portStyle}
          {...sendPort.field}
          error={sendPort.fieldState.error?.message}
        />
        <NumberField
          label="Receive port"
          placeholder="None"
          readOnly={isReadOnly}
          style={portStyle}
          {...receivePort.field}
          value={receivePort.field.value ?? undefined}
          error={receivePort.fieldState.error?.message}
          onChange={(port) => receivePort.field.onChange(port ?? null)}
        />
      </View>
      {(destination !== undefined || formState.isDirty) && !isReadOnly && (
        <OscSubscriptionFields form={form} />
      )}
      {!isReadOnly && (formState.isDirty || !isConfigured) && (
        <ActionButton
          label={destination?.isOscEnabled ? 'Save changes' : 'Turn on OSC'}
          variant={formState.isDirty ? 'primary' : 'tonal'}
          onPress={() => void submitForm()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, marginBottom: spacing.md },
  ports: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  port: { flex: 1 },
});
