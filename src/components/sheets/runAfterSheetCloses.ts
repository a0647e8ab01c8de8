const DISMISSAL_DELAY_MS = 80;

/** iOS cannot present a modal or a share sheet while another modal is still being dismissed. */
export function runAfterSheetCloses(action: () => void): void {
  setTimeout(action, DISMISSAL_DELAY_MS);
}
