import { SaxesParser } from 'saxes';

import { MAX_NESTING_DEPTH } from '../../controller/limits';
import { FileProblemError } from '../../controllerFile/FileProblemError';
import type { ImportTask } from '../importTask';
import { decodeText } from './decodeText';

/** Bounds the memory of a small file that unpacks to millions of empty elements. */
const MAX_RETAINED_ELEMENTS = 500_000;

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/**
 * Returns the root element. Only predefined and numeric entities are expanded; a reference to any
 * other is an error. When `consumeElement` returns true for a complete element, its children are
 * released.
 */
export async function parseXml(
  chunks: readonly Uint8Array[],
  task: ImportTask,
  consumeElement: (element: XmlElement) => boolean
): Promise<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const retainedCountsAtOpen: number[] = [];
  let retainedCount = 0;
  let root: XmlElement = { name: '', attributes: {}, children: [], text: '' };

  function appendText(text: string): void {
    const element = openElements[openElements.length - 1];
    if (element?.children.length === 0) element.text += text;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === MAX_NESTING_DEPTH) {
      throw new FileProblemError(`This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
    }
    if (++retainedCount > MAX_RETAINED_ELEMENTS) {
      const limit = MAX_RETAINED_ELEMENTS.toLocaleString('en-US');
      throw new FileProblemError(`This file has more than the limit of ${limit} XML elements.`);
    }
    const element = { name, attributes, children: [], text: '' };
    const parent = openElements[openElements.length - 1];
    if (parent) parent.children.push(element);
    else root = element;
    openElements.push(element);
    retainedCountsAtOpen.push(retainedCount);
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const countAtOpen = retainedCountsAtOpen.pop() ?? 0;
    if (!element || !consumeElement(element)) return;
    element.children = [];
    retainedCount = countAtOpen;
  });
  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: /, '').replace(/\.$/, '');
    throw new FileProblemError(
      `This XML file is damaged or incomplete at line ${parser.line}: ${cause.slice(0, 120)}.`
    );
  });

  // Editors leave blank lines above the XML declaration, where XML allows none.
  let hasStarted = false;
  await decodeText(chunks, task, (text) => {
    const content = hasStarted ? text : text.trimStart();
    hasStarted ||= content !== '';
    parser.write(content);
  });
  parser.close();
  return root;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** The text of each child, by the child's name. */
export function getChildTexts(element: XmlElement | undefined): Partial<Record<string, string>> {
  const texts: Partial<Record<string, string>> = {};
  for (const { name, text } of element?.children ?? []) texts[name] = text;
  return texts;
}
