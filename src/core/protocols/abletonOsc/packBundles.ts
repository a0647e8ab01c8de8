/** A larger UDP payload is fragmented on Ethernet and Wi-Fi. */
export const MAX_REQUEST_BYTES = 1_472;

/** `#bundle`, and the time tag that means "immediately". */
const BUNDLE_HEADER = Uint8Array.from('#bundle\0\0\0\0\0\0\0\0\x01', (text) => text.charCodeAt(0));
const ELEMENT_SIZE_BYTES = 4;

/** Packs encoded `messages`, in order, into bundles of at most MAX_REQUEST_BYTES. */
export function packBundles(messages: readonly Uint8Array[]): Uint8Array[] {
  const buffer = new Uint8Array(MAX_REQUEST_BYTES);
  const view = new DataView(buffer.buffer);
  buffer.set(BUNDLE_HEADER);
  const bundles: Uint8Array[] = [];
  let length = BUNDLE_HEADER.length;
  for (const message of messages) {
    if (length + ELEMENT_SIZE_BYTES + message.length > MAX_REQUEST_BYTES) {
      bundles.push(buffer.slice(0, length));
      length = BUNDLE_HEADER.length;
    }
    view.setUint32(length, message.length);
    buffer.set(message, length + ELEMENT_SIZE_BYTES);
    length += ELEMENT_SIZE_BYTES + message.length;
  }
  return messages.length > 0 ? [...bundles, buffer.slice(0, length)] : [];
}
