import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { createTextSchema } from '@/core/common/fieldSchemas';
import { hostTextSchema } from '@/core/document/destinations/hostText';
import {
  controlPortSchema,
  createPeerName,
  MAX_PEER_NAME_LENGTH,
} from '@/core/runtime/network/peers';
import { DEFAULT_CONTROL_PORT } from '@/core/runtime/network/rtpMidi/socketPair';
import type { PortSelection } from '../Ports/usePortSelection';
import { useJoinSession } from './useJoinSession';

const sessionFormSchema = z.object({
  address: hostTextSchema.superRefine(({ port }, context) => {
    const message = controlPortSchema.optional().safeParse(port).error?.issues[0]?.message;
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  }),
  port: controlPortSchema,
  name: createTextSchema(MAX_PEER_NAME_LENGTH),
});

interface AddSessionDialogProps {
  selection?: PortSelection;
  onClose: () => void;
}

/** Joins a session that Bonjour does not find. Mount it to show it. */
export function AddSessionDialog({ selection, onClose }: AddSessionDialogProps): ReactElement {
  const { addSession } = useJoinSession(selection);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sessionFormSchema),
    defaultValues: { address: '', port: DEFAULT_CONTROL_PORT, name: '' },
  });
  const host = useController({ control, name: 'address' });
  const port = useController({ control, name: 'port' });
  const name = useController({ control, name: 'name' });
  const submitForm = handleSubmit((values) => {
    // A port that was typed after the host replaces that of the Port field.
    const address = { host: values.address.host, port: values.address.port ?? values.port };
    void addSession({ ...address, name: createPeerName(values.name, address) });
    onClose();
  });

  return (
    <ConfirmDialog
      isVisible
      title="Add a computer"
      message="Its address and port are shown in Audio MIDI Setup on a Mac and in rtpMIDI on Windows."
      confirmLabel="Add and join"
      onConfirm={() => void submitForm()}
      onCancel={onClose}
    >
      <TextField
        label="Address"
        placeholder="192.168.1.20"
        keyboardType="url"
        isMonospace
        {...host.field}
        error={host.fieldState.error?.message}
      />
      <NumberField label="Port" {...port.field} error={port.fieldState.error?.message} />
      <TextField label="Name (optional)" {...name.field} error={name.fieldState.error?.message} />
    </ConfirmDialog>
  );
}
