import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listResolvedLines, type ResolvedInvoice} from '../../../../domain/invoices/resolveInvoice';
import {formatDecimal} from '../../../../domain/money/formatAmount';
import {useFormatters} from '../../../hooks/useFormatters';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {Column, Row} from '../../common/Stack';
import {TotalRows} from '../TotalRows';

export function InvoiceAmountsCard({invoice}: {invoice: ResolvedInvoice}) {
  const {t} = useTranslation();
  const {locale, formatAmount} = useFormatters();
  return (
    <Card gap={2}>
      {listResolvedLines(invoice).map(({description, qty, unitCents, totalCents}, index) => (
        <Row key={index} gap={12} align="flex-start" style={styles.line}>
          <Column flex={1}>
            <AppText variant="detail" numberOfLines={3} color={description ? 'text' : 'secondary'}>
              {description || t('invoices.totals.noDescription')}
            </AppText>
            {qty !== 1 && (
              <AppText variant="caption" color="secondary">
                {formatDecimal(qty, locale)} × {formatAmount(unitCents)}
              </AppText>
            )}
          </Column>
          <AppText variant="detail">{formatAmount(totalCents)}</AppText>
        </Row>
      ))}
      <TotalRows invoice={invoice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {paddingVertical: 5},
});
