import { palette } from '@/theme/tokens';

/** The parts of react-native-web's Switch, in order: track, thumb and checkbox. */
const SWITCH = '[role="switch"] div:has(> input[role="switch"])';

const PREVIEW_STYLES = `
  /* A phone draws no focus ring in a text input; the field's border shows the focus. */
  input, textarea { outline: none; }

  /* A browser would scroll the list and cancel the pointer that drags a row. */
  [data-testid^="drag-handle-"] { touch-action: none; }

  /* The browser's Switch ignores thumbColor while it is on, and adds a second focusable control. */
  ${SWITCH} { width: 48px !important; height: 28px !important; justify-content: center; }
  ${SWITCH} > :nth-child(1) { height: 100%; border-radius: 14px !important; }
  ${SWITCH} > :nth-child(2) { background-color: ${palette.textPrimary} !important; translate: 4px; }
  [aria-checked="true"]${SWITCH} > :nth-child(2) { translate: -4px; }
  ${SWITCH} > input { display: none; }
`;

/** Corrects the controls that a browser draws or handles unlike a phone. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_STYLES;
  document.head.append(style);
}
