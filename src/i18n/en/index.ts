import {account} from './account';
import {accountant} from './accountant';
import {auth} from './auth';
import {billing} from './billing';
import {breakdown} from './breakdown';
import {calendar} from './calendar';
import {common} from './common';
import {glossary} from './glossary';
import {guide} from './guide';
import {home} from './home';
import {imports} from './imports';
import {intro} from './intro';
import {invoices} from './invoices';
import {receipts} from './receipts';
import {setAside} from './setAside';
import {settings} from './settings';
import {taxProfile} from './taxProfile';
import {transactions} from './transactions';

export const en = {
  account,
  accountant,
  auth,
  billing,
  breakdown,
  calendar,
  common,
  glossary,
  guide,
  home,
  imports,
  intro,
  invoices,
  receipts,
  setAside,
  settings,
  taxProfile,
  transactions,
};
