import { Unzip, UnzipInflate, Unzlib } from 'fflate';

import { MAX_DECOMPRESSED_BYTES } from '@/core/common/limits';
import { FileProblemError, formatMegabytes } from '@/core/document/file/FileProblemError';
import { createSubtask, type SlicedTask } from '@/core/common/slicedTask';

/** Deflate expands at most 1,032 times, so one step overshoots the limit by at most 1 MB. */
const INPUT_STEP_BYTES = 1024;
const ADLER_MODULUS = 65_521;
/** The sums stay small integers over this many bytes, so they are reduced once per step. */
const ADLER_STEP_BYTES = 2048;
const DAMAGED_MESSAGE = 'This compressed file is damaged or incomplete. Save or copy it again.';

interface Decompressor {
  push: (chunk: Uint8Array, isFinal: boolean) => void;
}

export function isZlibStream([method = 0, flags = 0]: Uint8Array): boolean {
  const hasPresetDictionary = (flags & 0x20) !== 0;
  return method === 0x78 && (method * 256 + flags) % 31 === 0 && !hasPresetDictionary;
}

export function isZipArchive([first, second, third]: Uint8Array): boolean {
  return first === 0x50 && second === 0x4b && (third === 3 || third === 5);
}

async function collectOutput(
  bytes: Uint8Array,
  task: SlicedTask,
  createDecompressor: (onOutput: (chunk: Uint8Array) => void) => Decompressor
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const decompressor = createDecompressor((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
    const end = offset + INPUT_STEP_BYTES;
    try {
      decompressor.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch {
      throw new FileProblemError(DAMAGED_MESSAGE);
    }
    if (byteCount > MAX_DECOMPRESSED_BYTES) {
      throw new FileProblemError(
        `This file unpacks to more than the limit of ${formatMegabytes(MAX_DECOMPRESSED_BYTES)}.`
      );
    }
    await task.reportProgress(offset / bytes.length);
  }
  return chunks;
}

/** fflate skips the checksum, and damage can otherwise change a number unnoticed. */
async function computeAdler32(chunks: readonly Uint8Array[], task: SlicedTask): Promise<number> {
  let byteSum = 1;
  let runningSum = 0;
  for (const [chunkIndex, chunk] of chunks.entries()) {
    for (let offset = 0; offset < chunk.length; offset += ADLER_STEP_BYTES) {
      const end = Math.min(chunk.length, offset + ADLER_STEP_BYTES);
      for (let index = offset; index < end; index++) {
        byteSum += chunk[index] ?? 0;
        runningSum += byteSum;
      }
      byteSum %= ADLER_MODULUS;
      runningSum %= ADLER_MODULUS;
      await task.reportProgress(chunkIndex / chunks.length);
    }
  }
  return runningSum * 0x10000 + byteSum;
}

export async function inflateZlib(bytes: Uint8Array, task: SlicedTask): Promise<Uint8Array[]> {
  const chunks = await collectOutput(
    bytes,
    createSubtask(task, 0, 0.5),
    (onOutput) => new Unzlib(onOutput)
  );
  const storedChecksum = bytes.subarray(-4).reduce((value, byte) => value * 256 + byte, 0);
  if ((await computeAdler32(chunks, createSubtask(task, 0.5, 1))) !== storedChecksum) {
    throw new FileProblemError(DAMAGED_MESSAGE);
  }
  return chunks;
}

export interface ZipEntry {
  path: string;
  /** Absent for an entry that was not extracted. */
  chunks?: Uint8Array[];
}

/** Every entry of the archive, with the content of those whose path `isExtracted` accepts. */
export async function listZipEntries(
  bytes: Uint8Array,
  isExtracted: (path: string) => boolean,
  task: SlicedTask
): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  await collectOutput(bytes, task, (onOutput) => {
    const archive = new Unzip((entry) => {
      const chunks: Uint8Array[] | undefined = isExtracted(entry.name) ? [] : undefined;
      entries.push({ path: entry.name, chunks });
      if (!chunks) return;
      entry.ondata = (error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
        onOutput(chunk);
      };
      entry.start();
    });
    archive.register(UnzipInflate);
    return archive;
  });
  return entries;
}
