// saxen ships no types. These cover the part of its API that parseXml uses.
declare module 'saxen' {
  /** `data` is the current tag. `line` is zero-based and counts from the start of the buffered input. */
  export type GetContext = () => { data: string; line: number };
  export type Attributes = Record<string, string>;

  type OpenTagListener = (name: string, getAttributes: () => Attributes) => void;
  type ProblemListener = (error: Error, getContext: GetContext) => void;

  export class Parser {
    on(event: 'openTag', listener: OpenTagListener): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    on(event: 'error' | 'warn', listener: ProblemListener): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
