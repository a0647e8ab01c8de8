import { truncateText } from '@/core/document/controllerNames';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';

const KNOWN_EXTENSION = /\.(tosc|touchosc|expressionmap|plist|reabank|csv|tsv|txt|xml|zip)$/i;
/** ASCII words between single spaces, which most names are. */
const PLAIN_LINE = /^(?:[!-~]+(?: [!-~]+)*)?$/;

/** One line of at most `maxLength` UTF-16 units, with composed accents and single spaces. */
export function cleanText(text: string, maxLength = MAX_LABEL_LENGTH): string {
  if (text.length <= maxLength && PLAIN_LINE.test(text)) return text;
  const line = text.replace(/[\s\u200B\p{Cc}]+/gu, ' ').trim();
  return truncateText(line.normalize('NFC'), maxLength).trim();
}

export function removeExtension(name: string): string {
  return name.replace(KNOWN_EXTENSION, '').trim();
}

/** The name of the file at `path`, with spaces for underscores. Empty for an unknown extension. */
export function getFileStem(path: string): string {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return KNOWN_EXTENSION.test(fileName) ? removeExtension(fileName).replace(/_/g, ' ') : '';
}

/** Undefined for text that is absent, blank or not a finite number. */
export function parseNumber(text: string | undefined): number | undefined {
  const number = text?.trim() ? Number(text) : Number.NaN;
  return Number.isFinite(number) ? number : undefined;
}

export function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
