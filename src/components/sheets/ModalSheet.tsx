import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { FontScaleLimitContext } from '@/hooks/useFontScale';
import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';
import { fontScaleLimits } from '@/theme/tokens';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetToastLayer } from '@/components/notices/ToastLayer';

export interface ModalSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

const ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape-left',
  'landscape-right',
] as const;

/**
 * A bottom sheet in compactPortrait, otherwise a centered or side sheet.
 *
 * A modal covers every screen, so the sheet unmounts its children while another screen (such as
 * Upgrade) covers its own: keep form state above the sheet. iOS presents one sibling modal at a
 * time, so a sheet that opens over another must be rendered inside it.
 */
export function ModalSheet({ isVisible, ...panelProps }: ModalSheetProps): ReactElement | null {
  const isScreenCovered = useIsScreenCovered();
  if (!isVisible || isScreenCovered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={panelProps.onClose}
    >
      {/* A sheet that a header's button opens must not inherit the header's limit. */}
      <FontScaleLimitContext value={fontScaleLimits.content}>
        <SheetPanel {...panelProps} />
      </FontScaleLimitContext>
      <SheetToastLayer />
    </Modal>
  );
}
