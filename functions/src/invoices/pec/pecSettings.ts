import {getSetting} from '../../core/settings';

export interface PecSettings {
  /** The operator's certified mailbox. */
  address: string;
  auth: {user: string; pass: string};
  smtp: {host: string; port: number; requireTLS: boolean};
  imap: {host: string; port: number; secure: boolean};
  /** Receives the first submission. SdI's reply assigns the address for later ones. */
  initialSdiAddress: string;
  /** The operator's codice fiscale. */
  transmitterId: string;
}

/** No setting has a default, so an unconfigured deployment cannot reach the real SdI. */
export function readPecSettings(): PecSettings {
  return {
    address: getSetting('PEC_ADDRESS'),
    auth: {user: getSetting('PEC_USER'), pass: getSetting('PEC_PASSWORD')},
    smtp: {
      host: getSetting('PEC_SMTP_HOST'),
      port: Number(getSetting('PEC_SMTP_PORT')),
      requireTLS: true,
    },
    imap: {
      host: getSetting('PEC_IMAP_HOST'),
      port: Number(getSetting('PEC_IMAP_PORT')),
      secure: true,
    },
    initialSdiAddress: getSetting('SDI_ADDRESS'),
    transmitterId: getSetting('SDI_TRANSMITTER_ID'),
  };
}
