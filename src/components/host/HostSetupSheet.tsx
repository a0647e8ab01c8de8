import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from '../common/ActionButton';
import { ModalSheet } from '../common/ModalSheet';
import { NoticeBanner } from '../common/NoticeBanner';
import type { LabeledAction } from '../common/noticeTones';
import { formStyles } from '../liveForm/FieldRow';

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
