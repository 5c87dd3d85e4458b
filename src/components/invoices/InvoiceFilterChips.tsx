import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {INVOICE_FILTERS, type InvoiceFilter} from '../../../domain/invoices/invoiceList';
import {SIZE} from '../../styles/metrics';
import {ChoiceChips} from '../form/ChoiceChips';

interface Props {
  filter: InvoiceFilter;
  onChange: (filter: InvoiceFilter) => void;
}

export function InvoiceFilterChips({filter, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <ChoiceChips
        label={t('invoices.list.filter')}
        options={INVOICE_FILTERS.map(value => ({
          value,
          label: t(`invoices.list.filters.${value}`),
        }))}
        value={filter}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SIZE.gutter},
  content: {paddingHorizontal: SIZE.gutter},
});
