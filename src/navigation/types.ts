import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {ReactNode} from 'react';
import type {AccountParams} from './routes/accountRoutes';
import type {AccountantParams} from './routes/accountantRoutes';
import type {AuthParams} from './routes/authRoutes';
import type {BillingParams} from './routes/billingRoutes';
import type {CalendarParams} from './routes/calendarRoutes';
import type {ImportParams} from './routes/importRoutes';
import type {InvoiceParams} from './routes/invoiceRoutes';
import type {ReceiptParams} from './routes/receiptRoutes';
import type {SetAsideParams} from './routes/setAsideRoutes';
import type {TaxProfileParams} from './routes/taxProfileRoutes';
import type {TransactionListParams, TransactionParams} from './routes/transactionRoutes';

export type TabParams = {
  Home: undefined;
  Transactions: TransactionListParams | undefined;
  Invoices: {section: 'invoices' | 'clients'};
  Taxes: {section: 'setAside' | 'calendar' | 'accountant'};
  Account: {section: 'subscription' | 'settings'};
};

export type RootParams = {
  Intro: undefined;
  FirstLoad: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Glossary: undefined;
} & AccountParams &
  AccountantParams &
  AuthParams &
  BillingParams &
  CalendarParams &
  ImportParams &
  InvoiceParams &
  ReceiptParams &
  SetAsideParams &
  TaxProfileParams &
  TransactionParams;

export type RootScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

/** The props of a container inside a sectioned tab. */
export interface SectionProps {
  /** The segmented control that goes first in the screen's header. */
  sectionTabs: ReactNode;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
