import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usesPaidDate} from '../../../domain/imports/plan/itemActions';
import {Button} from '../../components/common/Button';
import {PageTitle} from '../../components/common/PageTitle';
import {SectionHeader} from '../../components/common/SectionHeader';
import {Column} from '../../components/common/Stack';
import {Notice} from '../../components/feedback/Notice';
import type {EditRequest, ImportReview} from '../../components/imports/ImportReview';
import {PaidDateSheets} from '../../components/imports/PaidDateSheets';
import {PlanItemRow} from '../../components/imports/PlanItemRow';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';

interface Props {
  review: ImportReview;
  /** Whether a bank statement is part of this import or of an earlier one. */
  hasStatement: boolean;
  onContinue: () => void;
  onClose: () => void;
}

/** Asks when the issued invoices were paid, for those whose payment was not found. */
export function PaidDatesScreen({review, hasStatement, onContinue, onClose}: Props) {
  const {t} = useTranslation();
  const [request, setRequest] = useState<EditRequest | null>(null);
  const invoices = useMemo(() => review.items.filter(usesPaidDate), [review.items]);
  const editInvoice = useCallback(
    (id: string) => setRequest({sheet: 'paidDate', ids: new Set([id])}),
    [],
  );
  const editAll = () => setRequest({sheet: 'paidDate', ids: new Set(invoices.map(({id}) => id))});
  return (
    <StackScreen
      layout="fill"
      title={t('imports.title')}
      backIcon="x"
      onBack={onClose}
      footer={<Button label={t('imports.paidDate.action')} onPress={onContinue} />}>
      <RecordList
        data={invoices}
        keyExtractor={({id}) => id}
        ListHeaderComponent={
          <Column gap={14} style={styles.header}>
            <PageTitle
              title={t('imports.paidDate.title')}
              subtitle={t('imports.paidDate.subtitle')}
            />
            {hasStatement ? (
              <Notice tone="warning" message={t('imports.paidDate.notInStatement')} />
            ) : (
              <Notice message={t('imports.paidDate.hint')} />
            )}
            <SectionHeader
              title={t('imports.counts.invoices', {count: invoices.length})}
              action={
                invoices.length > 1
                  ? {label: t('imports.paidDate.changeAll'), onPress: editAll}
                  : undefined
              }
            />
          </Column>
        }
        renderItem={({item}) => <PlanItemRow item={item} onPress={editInvoice} />}
      />
      <PaidDateSheets review={review} request={request} onRequestChange={setRequest} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 12},
});
