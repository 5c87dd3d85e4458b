import {friendlyFormatIBAN} from 'ibantools';

/** Returns `iban` in groups of four characters. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}

/** Returns the first and last four characters, as in "IT60 •••• 3456". */
export function abbreviateIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}
