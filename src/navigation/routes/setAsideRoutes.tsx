import type {Step} from '../../../domain/tax/calculation/calculation';
import {StepRecordsContainer} from '../../containers/breakdown/StepRecordsContainer';
import {SetAsideHistoryContainer} from '../../containers/setAside/SetAsideHistoryContainer';
import {TransferFormContainer} from '../../containers/setAside/TransferFormContainer';
import {WhatIfContainer} from '../../containers/setAside/WhatIfContainer';
import {RootStack} from '../RootStack';

export type SetAsideParams = {
  TransferForm: {setAsideId?: string} | undefined;
  SetAsideHistory: undefined;
  WhatIf: undefined;
  /** `step` has a source of kind `transactions` or `invoices`. */
  StepRecords: {step: Step};
};

export const setAsideRoutes = (
  <>
    <RootStack.Screen name="TransferForm" component={TransferFormContainer} />
    <RootStack.Screen name="SetAsideHistory" component={SetAsideHistoryContainer} />
    <RootStack.Screen name="WhatIf" component={WhatIfContainer} />
    <RootStack.Screen name="StepRecords" component={StepRecordsContainer} />
  </>
);
