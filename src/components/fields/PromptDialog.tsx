import { type ReactElement, useState } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import type { z } from 'zod';

import { ConfirmDialog, type ConfirmDialogProps } from '@/components/sheets/ConfirmDialog';
import { TextField } from './TextField';

interface PromptDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'isDestructive'> {
  /** The field's label. */
  label: string;
  initialValue?: string;
  placeholder?: string;
  keyboardType?: KeyboardTypeOptions;
  /** Validates the trimmed text. Its first issue is shown below the field. */
  schema: z.ZodType<unknown, string>;
  /** Receives the trimmed, valid text. The caller hides the dialog. */
  onSubmit: (text: string) => void;
}

/** Asks for one line of text. Each time it opens, it starts from `initialValue`. */
export function PromptDialog(props: PromptDialogProps): ReactElement | null {
  return props.isVisible ? <PromptForm {...props} /> : null;
}

function PromptForm({
  label,
  initialValue = '',
  placeholder,
  keyboardType,
  schema,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = schema.safeParse(text.trim()).error?.issues[0]?.message;

  function submitText(): void {
    setWasSubmitted(true);
    if (error === undefined) onSubmit(text.trim());
  }

  return (
    <ConfirmDialog {...dialogProps} onConfirm={submitText}>
      <TextField
        label={label}
        value={text}
        error={wasSubmitted ? error : undefined}
        placeholder={placeholder}
        keyboardType={keyboardType}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChange={setText}
        onSubmitEditing={submitText}
      />
    </ConfirmDialog>
  );
}
