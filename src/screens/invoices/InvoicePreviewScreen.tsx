import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {renderInvoiceHtml} from '../../../domain/invoices/document/renderHtml';
import {isEditable} from '../../../domain/invoices/invoiceStatus';
import type {ResolvedInvoice} from '../../../domain/invoices/resolveInvoice';
import {LOCALES, type Locale} from '../../../domain/locale';
import {Button} from '../../components/common/Button';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {Column} from '../../components/common/Stack';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {HeaderAmount} from '../../components/invoices/HeaderAmount';
import {StackScreen} from '../../components/layout/StackScreen';
import {LANGUAGE_NAMES} from '../../components/settings/LanguageSheet';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';

interface Props {
  invoice: ResolvedInvoice;
  /** The footer of an invoice that is still editable. */
  sendFooter: ReactNode;
  onSharePdf: (locale: Locale) => Promise<void>;
  onBack: () => void;
}

export function InvoicePreviewScreen({invoice, sendFooter, onSharePdf, onBack}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {HtmlView} = useServices();
  const [locale, setLocale] = useState(useFormatters().locale);
  const html = useMemo(() => renderInvoiceHtml(invoice, locale), [invoice, locale]);
  const share = useAsyncAction(() => onSharePdf(locale));
  const shareFooter = (
    <>
      <ErrorMessage error={share.error} />
      <Button
        icon="share"
        label={t('invoices.detail.sharePdf')}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </>
  );
  return (
    <StackScreen
      title={t('invoices.preview.title')}
      layout="fill"
      onBack={onBack}
      actions={<HeaderAmount amountCents={invoice.totals.payableCents} />}
      footer={isEditable(invoice) ? sendFooter : shareFooter}>
      <Column flex={1} gap={SIZE.cardGap} style={styles.content}>
        <SegmentedControl
          options={LOCALES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
          value={locale}
          onChange={setLocale}
        />
        <View style={styles.document}>
          <HtmlView html={html} title={t('invoices.preview.document')} />
        </View>
      </Column>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    content: {paddingHorizontal: SIZE.gutter, paddingBottom: 10},
    document: {
      flex: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
    },
  }),
);
