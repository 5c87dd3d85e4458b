import {useTranslation} from 'react-i18next';
import type {Invoice} from '../../../domain/invoices/invoice';
import type {Step} from '../../../domain/tax/calculation/calculation';
import {sumStepRecords, type StepRecord} from '../../../domain/tax/stepRecords';
import {ListTotal} from '../../components/breakdown/ListTotal';
import {StepRecordRow} from '../../components/breakdown/StepRecordRow';
import {useLabelText} from '../../components/breakdown/useLabelText';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';

interface Props {
  step: Step;
  records: readonly StepRecord[];
  invoicesById: ReadonlyMap<string, Invoice>;
  onOpenRecord: (record: StepRecord) => void;
  onBack: () => void;
}

/** The transactions or invoices behind one step, each with the part of it that counts. */
export function StepRecordsScreen({step, records, invoicesById, onOpenRecord, onBack}: Props) {
  const {t} = useTranslation();
  const getLabelText = useLabelText();
  const recordKind = step.source?.kind === 'invoices' ? 'invoices' : 'transactions';
  return (
    <StackScreen title={getLabelText(step)} layout="fill" onBack={onBack}>
      {records.length === 0 ? (
        <EmptyState icon="list" title={t('breakdown.noSteps')} />
      ) : (
        <RecordList
          data={records}
          keyExtractor={record => record.id}
          ListHeaderComponent={
            <ListTotal
              amountCents={sumStepRecords(records)}
              caption={t(`breakdown.records.${recordKind}`, {count: records.length})}
            />
          }
          renderItem={({item}) => (
            <StepRecordRow
              record={item}
              invoice={item.transaction ? undefined : invoicesById.get(item.id)}
              onPress={onOpenRecord}
            />
          )}
        />
      )}
    </StackScreen>
  );
}
