import type { ReactElement } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { ModalSheet } from '../../components/common/ModalSheet';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { StepList } from '../../components/common/StepList';
import { type DawSettings, getHostName, listSetupSteps } from '../../core/mackie/dawSettings';

interface SetupSheetProps {
  isVisible: boolean;

  settings: DawSettings;
  isHostOnline: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/** The template's set-up steps, ending in the live state of the connection. */
export function SetupSheet(props: SetupSheetProps): ReactElement {
  const { isVisible, settings, isHostOnline, onRetry, onClose } = props;

  return (
    <ModalSheet
      isVisible={isVisible}
      title={`Set up ${getHostName(settings)}`}
      onClose={onClose}
      footer={
        <ActionButton
          label="Done"
          variant={isHostOnline ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }
    >
      <StepList steps={listSetupSteps(settings)} />
      {isHostOnline ? (
        <NoticeBanner tone="success" title="Connected" message="You are ready to mix." />
      ) : (
        <NoticeBanner
          icon="timer-sand"
          tone="warning"
          title="No answer yet"
          message="Already set up? Move a fader in your DAW, or try again."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
    </ModalSheet>
  );
}
