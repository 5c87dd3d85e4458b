import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import {formatCount} from '../../../domain/money/formatAmount';
import {AmountRow} from '../../components/common/AmountRow';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {Column} from '../../components/common/Stack';
import {Illustration} from '../../components/feedback/Illustration';
import {ImportSummaryCard} from '../../components/imports/ImportSummaryCard';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';

const COUNT_ROWS = [
  {labelKey: 'imports.success.transactions', field: 'transactionCount'},
  {labelKey: 'imports.success.invoices', field: 'invoiceCount'},
  {labelKey: 'imports.success.updated', field: 'updatedCount'},
  {labelKey: 'imports.success.deadlines', field: 'paidDeadlineCount'},
] as const;

interface Props {
  result: ImportPreview;
  onOpenSetAside: () => void;
  onClose: () => void;
}

export function ImportSuccessScreen({result, onOpenSetAside, onClose}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  return (
    <StackScreen
      title={null}
      backIcon="x"
      onBack={onClose}
      footer={
        <>
          <Button label={t('imports.success.action')} onPress={onOpenSetAside} />
          <Button variant="link" label={t('imports.success.importMore')} onPress={onClose} />
        </>
      }>
      <Column gap={8} align="center">
        <Illustration icon="check" />
        <AppText role="heading" aria-live="polite" variant="headline" align="center">
          {t('imports.success.title')}
        </AppText>
      </Column>
      <ImportSummaryCard label={t('imports.summary.target')} preview={result} />
      <Card gap={0}>
        {COUNT_ROWS.filter(({field}) => result[field] > 0).map(({labelKey, field}) => (
          <AmountRow key={field} label={t(labelKey)} value={formatCount(result[field], locale)} />
        ))}
      </Card>
    </StackScreen>
  );
}
