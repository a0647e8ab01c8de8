/** The controller numbers that MIDI 1.0 assigns to bank selection and parameter transactions. */
export const CONTROLLERS = {
  bankMsb: 0,
  bankLsb: 32,
  dataEntryMsb: 6,
  dataEntryLsb: 38,
  nrpnLsb: 98,
  nrpnMsb: 99,
  rpnLsb: 100,
  rpnMsb: 101,
} as const;
