import { type ReactElement, useId, useLayoutEffect } from 'react';

import { useIsScreenCovered } from '@/hooks/window/useIsScreenCovered';
import { useForwardedContexts } from '@/hooks/forwardedContexts';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetStack } from './sheetStack';

export interface ModalSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

function SheetPortal(props: SheetPanelProps): null {
  const { title, onClose } = props;
  const { setSheet, removeSheet } = useSheetStack().getState();
  const id = useId();
  const content = useForwardedContexts(<SheetPanel {...props} />);
  useLayoutEffect(
    () => setSheet({ id, title, onClose, content }),
    [setSheet, id, title, onClose, content]
  );
  useLayoutEffect(() => () => removeSheet(id), [removeSheet, id]);
  return null;
}

/**
 * A bottom sheet in compactPortrait, otherwise a centered or side sheet. The window's `SheetOutlet`
 * shows it above the sheets that opened earlier, whether it is rendered inside or beside them.
 *
 * A sheet covers every screen, so it unmounts its children while another screen (such as Upgrade)
 * covers its own: keep form state above the sheet.
 */
export function ModalSheet({ isVisible, ...panelProps }: ModalSheetProps): ReactElement | null {
  const isScreenCovered = useIsScreenCovered();
  return isVisible && !isScreenCovered ? <SheetPortal {...panelProps} /> : null;
}
