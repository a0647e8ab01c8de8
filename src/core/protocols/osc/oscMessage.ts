/**
 * `type` is the OSC type tag. `T` is a boolean with the value 0 or 1. `other` stands for a received
 * type without a usable value, such as a blob.
 */
export type OscValue =
  | { type: 'f' | 'i' | 'T' | 'h' | 'd'; value: number }
  | { type: 's'; value: string }
  | { type: 'other'; value: undefined };

export interface OscMessage {
  address: string;
  args: OscValue[];
}
