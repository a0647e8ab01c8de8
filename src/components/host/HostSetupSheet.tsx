import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import type { LabeledAction } from '@/theme/noticeTones';
import { formStyles } from '@/components/liveForm/FieldRow';

interface HostSetupSheetProps extends PropsWithChildren {
  isVisible: boolean;
  hostName: string;
  isConnected: boolean;
  /** What to try when the steps are done and the host has not answered. */
  retryMessage: string;
  retryAction?: LabeledAction;
  onClose: () => void;
}

/** The set-up steps in `children`, ending in the live state of the connection. */
export function HostSetupSheet(props: HostSetupSheetProps): ReactElement {
  const { isVisible, hostName, isConnected, retryMessage, retryAction, onClose, children } = props;
  return (
    <ModalSheet
      isVisible={isVisible}
      title={`Set up ${hostName}`}
      onClose={onClose}
      footer={
        <ActionButton
          label="Done"
          variant={isConnected ? 'primary' : 'secondary'}
          style={formStyles.cell}
          onPress={onClose}
        />
      }
    >
      {children}
      {isConnected ? (
        <NoticeBanner tone="success" title="Connected" message="Your DAW is answering." />
      ) : (
        <NoticeBanner
          icon="timer-sand"
          tone="warning"
          title="No answer yet"
          message={retryMessage}
          action={retryAction}
        />
      )}
    </ModalSheet>
  );
}
