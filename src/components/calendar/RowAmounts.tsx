import type {F24Row} from '../../../domain/calendar/f24Rows';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Column} from '../common/Stack';

interface Props {
  rows: readonly F24Row[];
  onExplain: (calculation: Calculation) => void;
}

/** F24 rows that are not for copying. */
export function RowAmounts({rows, onExplain}: Props) {
  const {formatAmount} = useFormatters();
  const {getRowName} = useDeadlineNames();
  return (
    <Column>
      {rows.map(({id, key, amount, fields}) => (
        <AmountRow
          key={id}
          label={getRowName(key)}
          caption={fields?.code}
          value={formatAmount(amount.amountCents)}
          onPress={() => onExplain(amount)}
        />
      ))}
    </Column>
  );
}
