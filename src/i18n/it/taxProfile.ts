import type {taxProfile as english} from '../en/taxProfile';

export const taxProfile: typeof english = {};
