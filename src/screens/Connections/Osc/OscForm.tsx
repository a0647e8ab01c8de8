import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ActionButton } from '@/components/common/ActionButton';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { getOscDestination } from '@/core/document/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { hostSchema, udpPortSchema } from '@/core/document/fieldSchemas';
import { useAppStore } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme/tokens';

const DEFAULT_SEND_PORT = 8000;
const DEFAULT_RECEIVE_PORT = 9000;
const MIN_PORT_FIELD_WIDTH = 110;

// A blank port is null, because react-hook-form replaces undefined with the default value.
const oscFormSchema = z.object({
  host: z.string().trim().pipe(hostSchema),
  sendPort: udpPortSchema,
  receivePort: udpPortSchema.nullable(),
});

interface OscFormProps {
  controller: Controller;
  isReadOnly: boolean;
}

/** Saving turns OSC on, so nothing is ever sent to a half-typed address. */
export function OscForm({ controller, isReadOnly }: OscFormProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const portStyle = [styles.port, { minWidth: MIN_PORT_FIELD_WIDTH * useFontScale() }];
  const isConfigured = getOscDestination(controller)?.oscHost !== undefined;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(oscFormSchema),
    values: {
      host: getOscDestination(controller)?.oscHost ?? '',
      sendPort: getOscDestination(controller)?.oscPort ?? DEFAULT_SEND_PORT,
      receivePort: isConfigured
        ? (getOscDestination(controller)?.oscReceivePort ?? null)
        : DEFAULT_RECEIVE_PORT,
    },
  });
  const host = useController({ control, name: 'host' });
  const sendPort = useController({ control, name: 'sendPort' });
  const receivePort = useController({ control, name: 'receivePort' });
  const submitForm = handleSubmit((values) =>
    configurePorts(controller.id, {
      oscHost: values.host,
      oscPort: values.sendPort,
      oscReceivePort: values.receivePort ?? undefined,
      isOscEnabled: true,
    })
  );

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
      {!isReadOnly && (formState.isDirty || !isConfigured) && (
        <ActionButton
          label={getOscDestination(controller)?.isOscEnabled ? 'Save changes' : 'Turn on OSC'}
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
