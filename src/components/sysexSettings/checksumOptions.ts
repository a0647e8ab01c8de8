import type { ChoiceOption } from '@/components/fields/choiceOption';
import type { ChecksumAlgorithm } from '@/core/protocols/sysex/checksums';

export const CHECKSUM_OPTIONS: ChoiceOption<ChecksumAlgorithm>[] = [
  {
    value: 'negsum',
    label: 'Roland or Yamaha',
    description: 'The bytes and the checksum add up to 0',
  },
  { value: 'sum', label: 'Sum', description: 'Waldorf, Kawai and others' },
  { value: 'xor', label: 'XOR', description: 'Fractal and others' },
];
