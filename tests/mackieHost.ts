import { readFileSync } from 'node:fs';

import { createControllerDocument } from '@/core/document/createDocument';
import type { DawState, DawTemplateId } from '@/core/document/dawStateSchema';
import { createDawModel } from '@/core/controllers/daw/dawModel';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createStreamParser } from '@/core/protocols/midi/streamParser';
import { createTestContext } from './modelContext';

export const TRACE_DIRECTORY = 'src/core/controllers/daw/__tests__/fixtures';

export interface TraceEntry {
  timeMs: number;
  direction: 'host' | 'surface';
  hex: string;
}

/** Reads a recording of Ardour 7.3 and a surface. */
export function readTrace(name: string): TraceEntry[] {
  const lines = readFileSync(`${TRACE_DIRECTORY}/${name}.jsonl`, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

export function createDawDocument(templateId: DawTemplateId, daw: Partial<DawState> = {}) {
  const document = createControllerDocument({
    name: 'Mix',
    type: 'daw',
    themeId: 'default',
    templateId,
    createId: () => 'mix-0001',
    timestamp: '2027-01-01T00:00:00.000Z',
  });
  return { ...document, daw: { customButtons: {}, ...daw } };
}

/** A connected model on a manual clock. `receive` takes one message per hex string, `receiveStream` any bytes. */
export function createTestDaw(templateId: DawTemplateId = 'generic', daw?: Partial<DawState>) {
  const testContext = createTestContext();
  const model = createDawModel(createDawDocument(templateId, daw), testContext.context);
  const parser = createStreamParser(model.receiveMidi);
  const receive = (...messages: string[]) =>
    messages.forEach((hex) => model.receiveMidi(parseHex(hex)));
  const receiveStream = (hex: string) => parser.parse(parseHex(hex));
  return { ...testContext, model, receive, receiveStream };
}

export function formatDisplayWrite(offset: number, text: string) {
  return `F0 00 00 66 14 12 ${formatHex([offset, ...Buffer.from(text)])} F7`;
}
