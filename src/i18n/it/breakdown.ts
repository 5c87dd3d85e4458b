import type {breakdown as english} from '../en/breakdown';

export const breakdown: typeof english = {};
