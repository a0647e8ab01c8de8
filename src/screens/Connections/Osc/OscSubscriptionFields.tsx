import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { NumberField } from '@/components/fields/NumberField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { OSC_HOST_PROFILES, type OscHostProfile } from '@/content/oscHostProfiles';
import { DEFAULT_REPEAT_INTERVAL_SECONDS } from '@/core/document/destinations/destinationSchema';
import {
  findProfile,
  getProfileValues,
  type oscFormSchema,
  type OscFormValues,
} from './oscFormValues';

type Choice = OscHostProfile | 'none' | 'custom';

const OPTIONS: readonly ChoiceOption<Choice>[] = [
  { value: 'none', label: 'None', description: 'It sends feedback without being asked' },
  ...OSC_HOST_PROFILES.map((value) => ({
    value,
    label: value.name,
    description: value.description,
  })),
  { value: 'custom', label: 'My own messages', description: 'Sent on connection, or repeated' },
];
const MESSAGE_FIELD_PROPS = { multiline: true, isMonospace: true, minInputHeight: 44 };

interface OscSubscriptionFieldsProps {
  form: UseFormReturn<OscFormValues, unknown, z.output<typeof oscFormSchema>>;
}

/** The messages that ask a host for feedback. A ready choice also fills in the ports. */
export function OscSubscriptionFields({ form }: OscSubscriptionFieldsProps): ReactElement {
  const { control } = form;
  const values = useWatch({ control });
  const connectText = useController({ control, name: 'connectText' });
  const repeatText = useController({ control, name: 'repeatText' });
  const interval = useController({ control, name: 'repeatIntervalSeconds' });
  const [isCustom, setIsCustom] = useState(false);
  const hasMessages = Boolean(values.connectText) || Boolean(values.repeatText);
  const choice = isCustom ? 'custom' : (findProfile(values) ?? (hasMessages ? 'custom' : 'none'));

  function choose(chosen: Choice): void {
    setIsCustom(chosen === 'custom');
    if (chosen === 'custom') return;
    const changes =
      chosen === 'none'
        ? {
            connectText: '',
            repeatText: '',
            repeatIntervalSeconds: DEFAULT_REPEAT_INTERVAL_SECONDS,
          }
        : getProfileValues(chosen);
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  return (
    <>
      <SelectField
        label="Feedback request"
        hint={hasMessages ? 'Sent while the controller is open for playing.' : undefined}
        options={OPTIONS}
        value={choice}
        onChange={choose}
      />
      {choice === 'custom' && (
        <>
          <TextField
            label="Send on connection"
            placeholder="/updates 1"
            hint="One message on each line. 1 is an integer, 1.0 a float."
            {...MESSAGE_FIELD_PROPS}
            {...connectText.field}
            error={connectText.fieldState.error?.message}
            onFocus={() => setIsCustom(true)}
          />
          <TextField
            label="Repeat"
            placeholder="/xremote"
            {...MESSAGE_FIELD_PROPS}
            {...repeatText.field}
            error={repeatText.fieldState.error?.message}
            onFocus={() => setIsCustom(true)}
          />
          <NumberField
            label="Repeat every (seconds)"
            placeholder={`${DEFAULT_REPEAT_INTERVAL_SECONDS}`}
            {...interval.field}
            value={interval.field.value ?? undefined}
            error={interval.fieldState.error?.message}
            onFocus={() => setIsCustom(true)}
            onChange={(seconds) => interval.field.onChange(seconds ?? null)}
          />
        </>
      )}
    </>
  );
}
