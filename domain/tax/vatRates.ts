export const STANDARD_VAT_RATE = 0.22;

/** Zero is an exempt supply. */
export const VAT_RATES = [STANDARD_VAT_RATE, 0.1, 0.05, 0.04, 0];

/** The presets of the transaction form, where any other VAT is typed as an amount. */
export const COMMON_VAT_RATES = [STANDARD_VAT_RATE, 0.1, 0.04, 0] as const;
