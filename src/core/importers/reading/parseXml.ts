import { type Attributes, type GetContext, Parser } from 'saxen';

import { MAX_NESTING_DEPTH } from '@/core/common/limits';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { SlicedTask } from '@/core/common/slicedTask';
import { decodeText } from './decodeText';
import { expandEntities } from './expandEntities';

/** Bounds the memory of a small file that unpacks to millions of empty elements. */
const MAX_RETAINED_ELEMENTS = 500_000;
const ATTRIBUTE_ASSIGNMENT = /(\S)\s*=\s*("[^"]*"|'[^']*')/g;

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

function createDamageError(detail: string): FileProblemError {
  return new FileProblemError(`This XML file is damaged or incomplete${detail.slice(0, 120)}.`);
}

function refuseEntity(reference: string): never {
  throw createDamageError(`: undefined entity “${reference}”`);
}

function checkLimits(depth: number, retainedCount: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new FileProblemError(`This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  if (retainedCount > MAX_RETAINED_ELEMENTS) {
    const limit = MAX_RETAINED_ELEMENTS.toLocaleString('en-US');
    throw new FileProblemError(`This file has more than the limit of ${limit} XML elements.`);
  }
}

/** Parses `tag` again without white space around "=", which XML allows and saxen does not. */
function reparseAttributes(tag: string, onMalformed: (warning: Error) => never): Attributes {
  let attributes: Attributes = {};
  new Parser()
    .on('warn', onMalformed)
    .on('openTag', (_name, getAttributes) => (attributes = getAttributes()))
    .write(tag.replace(ATTRIBUTE_ASSIGNMENT, '$1=$2'));
  return attributes;
}

/**
 * Returns the root element. Only predefined and numeric entities are expanded; a reference to any
 * other is an error. When `consumeElement` returns true for a complete element, its children are
 * released.
 */
export async function parseXml(
  chunks: readonly Uint8Array[],
  task: SlicedTask,
  consumeElement: (element: XmlElement) => boolean
): Promise<XmlElement> {
  const parser = new Parser();
  const openElements: XmlElement[] = [];
  const retainedCountsAtOpen: number[] = [];
  let retainedCount = 0;
  let root: XmlElement | undefined;
  let parsedLineCount = 0;
  let reparsedAttributes: Attributes | undefined;
  let lengthSinceOpenTag = 0;

  function reportSyntaxError({ message }: Error, getContext: GetContext): never {
    throw createDamageError(` near line ${parsedLineCount + getContext().line + 1}: ${message}`);
  }

  function readAttributes(getAttributes: () => Attributes): Attributes {
    // `getAttributes` emits the warnings that set `reparsedAttributes`.
    const parsedAttributes = getAttributes();
    const attributes = reparsedAttributes ?? parsedAttributes;
    reparsedAttributes = undefined;
    return attributes;
  }

  function appendText(text: string): void {
    const element = openElements[openElements.length - 1];
    if (element?.children.length === 0) element.text += text;
  }

  parser.on('text', (text) => appendText(expandEntities(text, refuseEntity)));
  parser.on('cdata', appendText);
  parser.on('openTag', (name, getAttributes) => {
    checkLimits(openElements.length + 1, ++retainedCount);
    lengthSinceOpenTag = 0;
    const attributes = readAttributes(getAttributes);
    for (const key in attributes) {
      attributes[key] = expandEntities(attributes[key] ?? '', refuseEntity);
    }
    const element: XmlElement = { name, attributes, children: [], text: '' };
    const parent = openElements[openElements.length - 1];
    if (parent) parent.children.push(element);
    else if (root) throw createDamageError(': more than one root element');
    else root = element;
    openElements.push(element);
    retainedCountsAtOpen.push(retainedCount);
  });
  parser.on('closeTag', () => {
    const element = openElements.pop();
    const countAtOpen = retainedCountsAtOpen.pop() ?? 0;
    if (!element || !consumeElement(element)) return;
    element.children = [];
    retainedCount = countAtOpen;
  });
  parser.on('error', reportSyntaxError);
  // A warning is a malformed attribute, or text outside the root such as the end of a DOCTYPE.
  parser.on('warn', (warning, getContext) => {
    if (warning.message.includes('outside of root')) return;
    reparsedAttributes ??= reparseAttributes(getContext().data, (cause) =>
      reportSyntaxError(cause, getContext)
    );
  });

  // Each write ends with "<", which no attribute value contains. saxen would end a tag at a ">" in
  // a value whose closing quote it has not yet received.
  let pendingText = '';
  await decodeText(chunks, task, (text) => {
    const end = text.lastIndexOf('<') + 1;
    // saxen rescans an unfinished tag or section on each write, so writes double while one lasts.
    if (end > 0 && pendingText.length + end >= lengthSinceOpenTag) {
      const content = pendingText + text.slice(0, end);
      lengthSinceOpenTag += content.length;
      parser.write(content);
      parsedLineCount += content.split('\n').length - 1;
      pendingText = text.slice(end);
    } else {
      pendingText += text;
    }
  });
  parser.write(pendingText).end();
  if (!root) throw createDamageError(': no root element');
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
