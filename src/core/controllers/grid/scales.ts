import { type Scale, SCALES } from '@/core/common/scales';
import type { NoteSettings } from '@/core/document/gridStateSchema';

export function getScale({ customScale, scaleIndex }: NoteSettings): Scale {
  const preset = SCALES[scaleIndex];
  if (preset && !customScale) return preset;
  const intervals = (customScale ?? []).flatMap((isIncluded, index) =>
    isIncluded ? [index + 1] : []
  );
  return { name: 'Custom', intervals: [0, ...intervals] };
}
