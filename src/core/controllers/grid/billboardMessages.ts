import { type BillboardMessage, MAX_BILLBOARD_MESSAGES } from '@/core/document/gridStateSchema';

/**
 * Replaces the message that has the id of `message`, or else inserts it at `insertIndex`. Another
 * message with the same text is removed. Returns undefined when the list is full.
 */
export function putBillboardMessage(
  messages: readonly BillboardMessage[],
  message: BillboardMessage,
  insertIndex = 0
): BillboardMessage[] | undefined {
  const result = messages.filter(({ id, text }) => id === message.id || text !== message.text);
  const index = result.findIndex(({ id }) => id === message.id);
  if (index >= 0) result[index] = message;
  else result.splice(insertIndex, 0, message);
  return result.length <= MAX_BILLBOARD_MESSAGES ? result : undefined;
}
