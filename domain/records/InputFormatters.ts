/** Converts stored values to the initial text of form fields, in the interface language. */
export interface InputFormatters {
  formatAmountInput: (amountCents: number | null) => string;
  formatPercentInput: (rate: number) => string;
}
