import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ModalSheet } from './ModalSheet';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller hides the dialog. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<ConfirmDialogProps>): ReactElement {
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      maxWidth={420}
      onClose={onCancel}
      footer={
        <>
          <ActionButton label={cancelLabel} style={styles.button} onPress={onCancel} />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            style={styles.button}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message ? <AppText color={palette.textSecondary}>{message}</AppText> : null}
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
