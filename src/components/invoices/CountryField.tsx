import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getCountryName, searchCountries} from '../../../domain/invoices/countries';
import type {ClientFormValues} from '../../../domain/invoices/validClient';
import {useFormatters} from '../../hooks/useFormatters';
import {Icon} from '../common/Icon';
import {FieldFrame} from '../form/FieldFrame';
import {PickerBox} from '../form/InputBox';
import {useField} from '../form/useField';
import {SearchPicker} from './SearchPicker';

export function CountryField() {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {control} = useFormContext<ClientFormValues>();
  const value = useWatch({control, name: 'client.country'});
  const {onChange, error} = useField({control, name: 'client.country'});
  const [isOpen, setIsOpen] = useState(false);
  const label = t('invoices.fields.country');
  return (
    <FieldFrame label={label} error={error}>
      <PickerBox
        label={label}
        icon="globe"
        valueText={getCountryName(value, locale)}
        placeholder={t('common.choose')}
        isInvalid={error !== null}
        onPress={() => setIsOpen(true)}
      />
      <SearchPicker
        isOpen={isOpen}
        title={label}
        searchLabel={t('invoices.fields.searchCountries')}
        searchItems={query => searchCountries(locale, query)}
        describeItem={({code, name}) => ({
          title: name,
          trailing: code === value && <Icon name="check" color="accent" />,
        })}
        onSelect={({code}) => onChange(code)}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
