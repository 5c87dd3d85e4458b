import {accountCase} from './account';
import {accountantRequestCase, taxPracticeCase} from './accountant';
import {transferSettingsCase} from './billing';
import {deadlineCase} from './calendar';
import {guideProgressCase} from './guide';
import {importCase} from './imports';
import {clientCase, invoiceCase, issuerCase} from './invoices';
import {receiptCase} from './receipts';
import {setAsideCase} from './setAside';
import {taxProfileCase} from './taxProfile';
import {transactionCase} from './transactions';

export const RULE_CASES = [
  accountCase,
  accountantRequestCase,
  clientCase,
  deadlineCase,
  guideProgressCase,
  importCase,
  invoiceCase,
  issuerCase,
  receiptCase,
  setAsideCase,
  taxPracticeCase,
  taxProfileCase,
  transactionCase,
  transferSettingsCase,
];

export const WRITABLE_CASES = RULE_CASES.filter(ruleCase => ruleCase.clientValues !== null);

export const READ_ONLY_CASES = RULE_CASES.filter(ruleCase => ruleCase.clientValues === null);
