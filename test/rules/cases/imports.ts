import type {RuleCase} from '../RuleCase';

export const importCase: RuleCase = {collection: 'imports', isSingleton: false, clientValues: null};
