// saxen ships no types. These cover the part of its API that parseXml uses.
declare module 'saxen' {
  /** `line` is zero-based and counts from the start of the buffered input. */
  type ProblemListener = (error: Error, getContext: () => { line: number }) => void;

  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Attributes) => void): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    on(event: 'error' | 'warn', listener: ProblemListener): this;
    write(xml: string): this;
    end(): Error | null;
  }

  type Attributes = Record<string, string>;
}
