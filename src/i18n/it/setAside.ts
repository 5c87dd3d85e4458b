import type {setAside as english} from '../en/setAside';

export const setAside: typeof english = {};
