import type {TFunction} from 'i18next';
import type {ClientDetails} from '../../../domain/invoices/client';
import {isClientFieldUsed, type ClientFormValues} from '../../../domain/invoices/validClient';
import type {IssuerFormValues} from '../../../domain/invoices/validIssuer';
import type {SequenceField} from './TextFieldSequence';

type ClientField = SequenceField<ClientDetails>;

function listPersonNameFields(t: TFunction) {
  return [
    {name: 'firstName', label: t('invoices.fields.firstName'), kind: 'name', width: 'half'},
    {name: 'lastName', label: t('invoices.fields.lastName'), kind: 'name', width: 'half'},
  ] satisfies ClientField[];
}

function listAddressFields(t: TFunction, country: string) {
  return [
    {name: 'street', label: t('invoices.fields.street'), kind: 'name'},
    {name: 'city', label: t('invoices.fields.city'), kind: 'name'},
    {
      name: 'postalCode',
      label: t('invoices.fields.postalCode'),
      kind: country === 'IT' ? 'digits' : 'code',
      width: 'half',
    },
    {
      name: 'province',
      label: t('invoices.fields.province'),
      kind: 'code',
      maxLength: 2,
      width: 'half',
    },
  ] satisfies ClientField[];
}

function describeTaxNumber(
  t: TFunction,
  {type, country}: ClientDetails,
): Omit<ClientField, 'name'> {
  if (country !== 'IT') {
    return {
      label: t('invoices.fields.foreignTaxNumber'),
      hint: t('invoices.fields.foreignTaxNumberHint'),
      kind: 'code',
    };
  }
  return type === 'person'
    ? {label: t('invoices.fields.codiceFiscale'), kind: 'code'}
    : {label: t('invoices.fields.partitaIva'), kind: 'digits'};
}

/** Returns the fields that the type and country of `client` call for. */
export function listClientFields(
  t: TFunction,
  client: ClientDetails,
): SequenceField<ClientFormValues>[] {
  const fields: ClientField[] = [
    {name: 'name', label: t('invoices.fields.name'), kind: 'name'},
    ...listPersonNameFields(t),
    {name: 'vatOrCf', ...describeTaxNumber(t, client)},
    {
      name: 'sdiCode',
      label: t('invoices.fields.sdiCode'),
      hint: t('invoices.fields.sdiCodeHint'),
      kind: 'code',
    },
    {name: 'pec', label: t('invoices.fields.pec'), kind: 'email'},
    ...listAddressFields(t, client.country),
    {
      name: 'codiceFiscale',
      label: t('invoices.fields.optionalCodiceFiscale'),
      hint: t('invoices.fields.optionalCodiceFiscaleHint'),
      kind: 'code',
    },
  ];
  return fields
    .filter(({name}) => isClientFieldUsed(client, name))
    .map(field => ({...field, name: `client.${field.name}`}));
}

export function listIssuerFields(t: TFunction, year: number): SequenceField<IssuerFormValues>[] {
  return [
    ...listPersonNameFields(t),
    {name: 'codiceFiscale', label: t('invoices.fields.codiceFiscale'), kind: 'code'},
    ...listAddressFields(t, 'IT'),
    {
      name: 'iban',
      label: t('invoices.fields.iban'),
      hint: t('invoices.issuer.ibanHint'),
      kind: 'code',
    },
    {
      name: 'lastUsedNumber',
      label: t('invoices.issuer.lastUsedNumber', {year}),
      hint: t('invoices.issuer.lastUsedNumberHint'),
      placeholder: '0',
      kind: 'digits',
    },
  ];
}
