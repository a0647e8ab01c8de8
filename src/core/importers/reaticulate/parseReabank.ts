/** The syntax of a `.reabank` file: banks, programs, and the `//!` attributes above each. */

import type { SlicedTask } from '@/core/common/slicedTask';
import type { ReportEntry } from '../importReport';
import { cleanText } from '../importText';

export type Attributes = ReadonlyMap<string, string>;

export interface ReabankProgram {
  number: number;
  name: string;
  attributes: Attributes;
}

export interface ReabankBank {
  name: string;
  attributes: Attributes;
  programs: ReabankProgram[];
}

const BANK_LINE = /^bank\s+[\d*]+\s+[\d*]+(?:\s+|$)/i;
const PROGRAM_LINE = /^(\d+)(?:\s+|$)/;
/** A value is in quotes, or ends at a space. */
const ATTRIBUTE = /\b(\w+)=(?:"([^"]*)"?|(\S*))/g;
const LINES_PER_STEP = 64;

/** `head` is the start of a text file, which a long comment can fill. */
export function isReabankText(head: string): boolean {
  const lines = head.split(/[\r\n]+/).map((line) => line.trim());
  const isComment = (line: string): boolean => line.startsWith('//');
  const firstStatement = lines.find((line) => line !== '' && !isComment(line));
  if (firstStatement === undefined) return lines.some(isComment);
  return BANK_LINE.test(firstStatement) || lines.some((line) => line.startsWith('//!'));
}

export async function parseReabank(
  text: string,
  task: SlicedTask
): Promise<{ banks: ReabankBank[]; notes: ReportEntry[] }> {
  const banks: ReabankBank[] = [];
  const notes: ReportEntry[] = [];
  let attributes = new Map<string, string>();

  function parseLine(line: string): void {
    if (line.startsWith('//!')) {
      for (const [, key = '', quoted, plain = ''] of line.matchAll(ATTRIBUTE))
        attributes.set(key.toLowerCase(), quoted ?? plain);
    }
    if (line === '' || line.startsWith('//')) return;
    const [programPrefix, number] = PROGRAM_LINE.exec(line) ?? [];
    const bank = banks.at(-1);
    if (BANK_LINE.test(line)) {
      banks.push({ name: cleanText(line.replace(BANK_LINE, '')), attributes, programs: [] });
    } else if (bank && programPrefix) {
      const name = cleanText(line.slice(programPrefix.length));
      bank.programs.push({ number: Number(number), name, attributes });
    } else if (/^bank\s/i.test(line)) {
      // Its programs must not join the bank before it.
      banks.push({ name: cleanText(line.slice('bank'.length)), attributes, programs: [] });
    } else {
      const reason = 'It is neither a bank nor a program below one.';
      notes.push({ category: 'line', name: cleanText(line), reason });
      return;
    }
    attributes = new Map();
  }

  const lines = text.split(/[\r\n]+/);
  for (const [index, line] of lines.entries()) {
    parseLine(line.trim());
    if (index % LINES_PER_STEP === 0) await task.reportProgress(index / lines.length);
  }
  return { banks, notes };
}
