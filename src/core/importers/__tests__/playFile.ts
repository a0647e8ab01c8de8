import { convertFile } from '@tests/convertFile';
import { playPages } from '@tests/modularHarness';

/** Converts a file and opens its first page on a connected device. */
export async function playFile(...parameters: Parameters<typeof convertFile>) {
  const conversion = await convertFile(...parameters);
  return { ...conversion, ...playPages(conversion.document.pages) };
}
