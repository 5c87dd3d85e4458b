/** Both texts may contain `{{name}}` placeholders, filled from the error's `params`. */
export interface ErrorText {
  /** Italian, whatever the interface language. */
  message: string;
  /** The English explanation that the help control beside the message opens. */
  gloss: string;
}

export type ErrorTable<Code extends string> = Record<Code, ErrorText>;
