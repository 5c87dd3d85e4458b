import {useState} from 'react';
import {startTransferContract} from '../../../domain/billing/contracts';
import {
  getMonthlyTransferCents,
  getTransferLimitCents,
} from '../../../domain/billing/transferLimit';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useRepository} from '../../contexts/SessionContext';
import {useIsOnline, useSingleton} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {StartTransferScreen} from '../../screens/billing/StartTransferScreen';
import {createId} from '../../utils/createId';

export function StartTransferContainer({navigation}: RootScreenProps<'StartTransfer'>) {
  const {callFunction} = useRepository();
  const settings = useSingleton('transferSettings');
  const position = useTaxPosition();
  const isOnline = useIsOnline();
  const reportGuideAction = useReportGuideAction();
  // Every attempt uses one id, so that a retry after a lost response creates no second transfer.
  const [setAsideId] = useState(createId);

  async function startTransfer(amountCents: number) {
    const {status} = await callFunction(startTransferContract, {setAsideId, amountCents});
    if (status === 'done') {
      reportGuideAction('saveTransfer');
    }
    if (navigation.isFocused()) {
      navigation.replace('AutomaticTransfer', {setAsideId});
    }
  }

  return (
    <StartTransferScreen
      limitCents={getTransferLimitCents(position.setAside)}
      monthlyCents={getMonthlyTransferCents(position.setAside)}
      savingsIban={settings?.savingsIban}
      isOnline={isOnline}
      onSubmit={startTransfer}
      onEditAccount={() => navigation.navigate('SavingsAccount')}
      onBack={navigation.goBack}
    />
  );
}
