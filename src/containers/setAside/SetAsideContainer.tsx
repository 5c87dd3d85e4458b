import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildCreditClaim} from '../../../domain/calendar/overrides';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import type {CreditToClaim} from '../../../domain/tax/schedule/credits';
import {showErrorToast} from '../../components/feedback/toasts';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {SectionProps} from '../../navigation/types';
import {SetAsideScreen} from '../../screens/setAside/SetAsideScreen';
import {BreakdownContainer} from '../breakdown/BreakdownContainer';
import {useSetAsideHistory} from './useSetAsideHistory';
import {useUndoableSave} from './useUndoableSave';

export function SetAsideContainer({sectionTabs}: SectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const position = useTaxPosition();
  const history = useSetAsideHistory();
  const refresh = usePullToRefresh();
  const saveDeadline = useUndoableSave('deadlines');
  const [breakdown, setBreakdown] = useState<Calculation | null>(null);

  function claimCredit(credit: CreditToClaim) {
    const override = buildCreditClaim(position, credit);
    const previousOverride =
      position.context.deadlines.overrides.find(({id}) => id === override.id) ?? null;
    saveDeadline(override, previousOverride, t('setAside.credits.claimed')).catch(showErrorToast);
  }

  return (
    <>
      <SetAsideScreen
        sectionTabs={sectionTabs}
        position={position}
        history={history}
        refresh={refresh}
        onShowBreakdown={setBreakdown}
        onOpen={route => navigation.navigate(route)}
        onConfirmRegime={() => navigation.navigate('TaxProfileEdit', {part: 'regime'})}
        onAddIncome={() => navigation.navigate('TransactionForm', {type: 'income'})}
        onClaimCredit={claimCredit}
      />
      <BreakdownContainer calculation={breakdown} onClose={() => setBreakdown(null)} />
    </>
  );
}
