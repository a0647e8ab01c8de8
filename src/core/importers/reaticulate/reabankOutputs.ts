/** The `o` attribute of a program: events such as `note@2:24,100`, separated by slashes. */

import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { SwitchMessage } from '../articulations/articulation';
import { parseNumber } from '../importText';
import type { ReabankProgram } from './parseReabank';

/** `[-][type][@channel[.bus]][:first[,second]][%program]` */
const OUTPUT_EVENT = /^(-?)([a-z][a-z-]*)?(?:@(-|\d*)(\.\d+)?)?(?::(-?\d+)(?:,(\d*))?)?(%\d+)?$/i;

export interface ProgramOutput {
  messages: SwitchMessage[];
  /** True when it moves the notes that are played afterwards to a channel or bus. */
  routesNotes: boolean;
}

const createProblem = (problem: string): SwitchMessage => ({ number: 0, value: 0, problem });

function createMessage(type: string, first: number, second?: number): SwitchMessage {
  if (type === 'program') return { type: 'programChange', number: 0, value: first };
  if (type === 'cc') return { type, number: first, value: second ?? 0 };
  if (type !== 'note' && type !== 'note-hold') return { number: 0, value: 0 };
  return { type: 'note', number: first, value: second ?? MAX_7_BIT, isHeld: type === 'note-hold' };
}

/** An `art` event stands for the output of the program that it names, which is expanded once. */
export function readProgramOutput(
  program: ReabankProgram,
  programsByNumber: ReadonlyMap<number, ReabankProgram>
): ProgramOutput {
  const output: ProgramOutput = { messages: [], routesNotes: false };
  const visitedPrograms = new Set<ReabankProgram>();

  function addEvent(text: string): void {
    const [match, sign, type, channelText, bus, first, second, filter] =
      OUTPUT_EVENT.exec(text.toLowerCase()) ?? [];
    const channel = parseNumber(channelText);
    if (sign === '' && (channel !== undefined || bus)) output.routesNotes = true;
    if (!match || (type && first === undefined)) {
      output.messages.push(createProblem('It is not written as Reaticulate’s manual describes.'));
    } else if (filter) {
      output.messages.push(createProblem('It depends on another group, which needs Reaticulate.'));
    } else if (type === 'art') {
      const target = programsByNumber.get(Number(first));
      if (target) addProgram(target);
      else output.messages.push(createProblem('It names a program that is not in the bank.'));
    } else if (type) {
      output.messages.push({ ...createMessage(type, Number(first), parseNumber(second)), channel });
    }
  }

  function addProgram(current: ReabankProgram): void {
    if (visitedPrograms.has(current) || output.messages.length > MAX_EVENTS_PER_MODULE) return;
    visitedPrograms.add(current);
    for (const text of (current.attributes.get('o') ?? '').split('/')) if (text) addEvent(text);
  }

  addProgram(program);
  return output;
}
