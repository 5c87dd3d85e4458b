import type {accountant as english} from '../en/accountant';

export const accountant: typeof english = {};
