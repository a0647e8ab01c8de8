/** The byte after F0. */

export const ROLAND_ID = 0x41;
export const YAMAHA_ID = 0x43;
