import type { PatchDump } from '@/core/document/patchDumpSchema';

export const DX7_DUMP: PatchDump = {
  requests: ['F0 43 {20+id} 00 F7'],
  replies: [
    {
      id: 'voice',
      header: 'F0 43 {id} 00 01 1B',
      dataLength: 155,
      checksum: { algorithm: 'negsum', startIndex: 6 },
    },
  ],
};

export const GS_DUMP: PatchDump = {
  requests: ['F0 41 {id} 42 11 [40 01 10 00 00 10] {negsum} F7'],
  replies: [
    {
      id: 'data-set',
      header: 'F0 41 {id} 42 12',
      addressLength: 3,
      checksum: { algorithm: 'negsum', startIndex: 5 },
    },
  ],
};

export const XG_DUMP: PatchDump = {
  requests: ['F0 43 {20+id} 4C 02 01 00 F7'],
  replies: [
    {
      id: 'bulk',
      header: 'F0 43 {id} 4C',
      addressLength: 3,
      hasByteCount: true,
      checksum: { algorithm: 'negsum', startIndex: 4 },
    },
  ],
};

export const PROPHET_08_DUMP: PatchDump = {
  requests: ['F0 01 23 06 F7'],
  replies: [{ id: 'edit-buffer', header: 'F0 01 23 03', dataLength: 439, packing: '7in8' }],
};

/** Formats to start from. The user changes the bytes that differ for their model. */
export const DUMP_EXAMPLES = [
  { name: 'Yamaha DX7', description: 'One reply of a fixed length', patchDump: DX7_DUMP },
  { name: 'Roland GS', description: 'Replies that start with an address', patchDump: GS_DUMP },
  {
    name: 'Yamaha XG',
    description: 'Replies with a byte count and an address',
    patchDump: XG_DUMP,
  },
  {
    name: 'Prophet ’08',
    description: 'Seven bytes packed in eight, as Korg does too',
    patchDump: PROPHET_08_DUMP,
  },
];
