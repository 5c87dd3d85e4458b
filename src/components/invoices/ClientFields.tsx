import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CLIENT_TYPES} from '../../../domain/invoices/client';
import {toClientDetails} from '../../../domain/invoices/clients';
import type {ClientFormValues} from '../../../domain/invoices/validClient';
import {SegmentedControl} from '../common/SegmentedControl';
import {CountryField} from './CountryField';
import {listClientFields} from './listPartyFields';
import {TextFieldSequence} from './TextFieldSequence';

/** Edits the `client` value of the enclosing FormProvider. */
export function ClientFields() {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<ClientFormValues>();
  const [type, country] = useWatch({control, name: ['client.type', 'client.country']});
  return (
    <>
      <SegmentedControl
        options={CLIENT_TYPES.map(value => ({value, label: t(`invoices.clients.types.${value}`)}))}
        value={type}
        onChange={value => setValue('client.type', value, {shouldDirty: true})}
      />
      <CountryField />
      <TextFieldSequence fields={listClientFields(t, toClientDetails({type, country}))} />
    </>
  );
}
