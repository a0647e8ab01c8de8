import { z } from 'zod';

import { OSC_HOST_PROFILES, type OscHostProfile } from '@/content/oscHostProfiles';
import type { DestinationSettings } from '@/core/document/destinations/destinations';
import {
  DEFAULT_REPEAT_INTERVAL_SECONDS,
  repeatIntervalSchema,
  subscriptionMessagesSchema,
} from '@/core/document/destinations/destinationSchema';
import { udpPortSchema } from '@/core/common/fieldSchemas';
import { hostTextSchema } from '@/core/document/destinations/hostText';

const DEFAULT_SEND_PORT = 8000;
const DEFAULT_RECEIVE_PORT = 9000;

/** One message on each line. A problem of any line belongs to the whole field. */
const messageLinesSchema = z
  .string()
  .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
  .superRefine((lines, context) => {
    const message = subscriptionMessagesSchema.safeParse(lines).error?.issues[0]?.message;
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  });

// A blank port is null, because react-hook-form replaces undefined with the default value.
export const oscFormSchema = z.object({
  address: hostTextSchema,
  sendPort: udpPortSchema,
  receivePort: udpPortSchema.nullable(),
  connectText: messageLinesSchema,
  repeatText: messageLinesSchema,
  repeatIntervalSeconds: repeatIntervalSchema.nullable(),
});

export type OscFormValues = z.input<typeof oscFormSchema>;

export function getOscFormValues(destination: DestinationSettings | undefined): OscFormValues {
  const isConfigured = destination?.oscHost !== undefined;
  return {
    address: destination?.oscHost ?? '',
    sendPort: destination?.oscPort ?? DEFAULT_SEND_PORT,
    receivePort: destination?.oscReceivePort ?? (isConfigured ? null : DEFAULT_RECEIVE_PORT),
    connectText: destination?.connectMessages?.join('\n') ?? '',
    repeatText: destination?.repeatMessages?.join('\n') ?? '',
    repeatIntervalSeconds: destination?.repeatIntervalSeconds ?? DEFAULT_REPEAT_INTERVAL_SECONDS,
  };
}

/** A port that was typed after the host replaces the send port. */
export function getOscSettings(values: z.output<typeof oscFormSchema>): DestinationSettings {
  return {
    oscHost: values.address.host,
    oscPort: values.address.port ?? values.sendPort,
    oscReceivePort: values.receivePort ?? undefined,
    connectMessages: values.connectText,
    repeatMessages: values.repeatText,
    repeatIntervalSeconds: values.repeatIntervalSeconds ?? undefined,
    isOscEnabled: true,
  };
}

export function getProfileValues(profile: OscHostProfile): Omit<OscFormValues, 'address'> {
  return {
    sendPort: profile.sendPort,
    receivePort: profile.receivePort ?? null,
    connectText: profile.connectMessages.join('\n'),
    repeatText: profile.repeatMessages.join('\n'),
    repeatIntervalSeconds: DEFAULT_REPEAT_INTERVAL_SECONDS,
  };
}

/** The profile with the messages of `values`. Of two such profiles, the send port decides. */
export function findProfile(values: Partial<OscFormValues>): OscHostProfile | undefined {
  const matches = OSC_HOST_PROFILES.filter((profile) => {
    const { connectText, repeatText } = getProfileValues(profile);
    return connectText === values.connectText && repeatText === values.repeatText;
  });
  return matches.find(({ sendPort }) => sendPort === values.sendPort) ?? matches[0];
}
