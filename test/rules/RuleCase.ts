import type {CollectionName, RecordOf} from '../../domain/records/collections';

interface RuleCaseOf<Name extends CollectionName> {
  collection: Name;
  /** True when the only valid record id is `SINGLETON_ID`. */
  isSingleton: boolean;
  /** A valid, non-null value for each client field. Null when only functions write the collection. */
  clientValues: Partial<RecordOf<Name>> | null;
}

/** Describes a synchronized collection to the table-driven rules tests. */
export type RuleCase = {[Name in CollectionName]: RuleCaseOf<Name>}[CollectionName];
