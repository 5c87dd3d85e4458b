import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {confirmAssumptions} from '../../../domain/tax/notices';
import {showErrorToast} from '../../components/feedback/toasts';
import type {AddChoice} from '../../components/home/AddRecordSheet';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTaxInput, useTaxPosition} from '../../hooks/useTaxPosition';
import type {TabScreenProps} from '../../navigation/types';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {BreakdownContainer} from '../breakdown/BreakdownContainer';
import {useGuideEntry} from '../guide/useGuideProgress';
import {useUndoableSave} from '../setAside/useUndoableSave';

export function HomeContainer({navigation}: TabScreenProps<'Home'>) {
  const {t} = useTranslation();
  const position = useTaxPosition();
  const {profile, transactions, invoices} = useTaxInput();
  const refresh = usePullToRefresh();
  const guide = useGuideEntry();
  const saveProfile = useUndoableSave('taxProfile');
  const [breakdown, setBreakdown] = useState<Calculation | null>(null);

  function openNewRecord(choice: AddChoice) {
    if (choice === 'receipt') {
      navigation.navigate('ReceiptCapture');
    } else {
      navigation.navigate('TransactionForm', {type: choice});
    }
  }

  function saveAssumptions() {
    const confirmedProfile = confirmAssumptions(profile, position.notices.assumptions);
    saveProfile(confirmedProfile, profile, t('home.notices.assumptions.confirmed')).catch(
      showErrorToast,
    );
  }

  return (
    <>
      <HomeScreen
        position={position}
        hasRecords={transactions.length > 0 || invoices.length > 0}
        refresh={refresh}
        guide={guide}
        onShowBreakdown={setBreakdown}
        onAdd={openNewRecord}
        onImport={() => navigation.navigate('Import')}
        onOpenTaxes={section => navigation.navigate('Taxes', {section})}
        onOpenDeadline={entryId => navigation.navigate('Deadline', {entryId})}
        onOpenOpeningFigures={() => navigation.navigate('OpeningFigures')}
        onOpenPastDeadlines={() => navigation.navigate('TaxProfileEdit', {part: 'pastDeadlines'})}
        onConfirmRegime={() => navigation.navigate('TaxProfileEdit', {part: 'regime'})}
        onConfirmAssumptions={saveAssumptions}
      />
      <BreakdownContainer calculation={breakdown} onClose={() => setBreakdown(null)} />
    </>
  );
}
