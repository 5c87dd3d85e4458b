import type {F24Row} from '../../../domain/calendar/f24Rows';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {Column} from '../common/Stack';

interface Props {
  rows: readonly F24Row[];
  onShowBreakdown: ShowBreakdown;
}

/** F24 rows that are not for copying. */
export function RowAmounts({rows, onShowBreakdown}: Props) {
  const {getRowName} = useDeadlineNames();
  return (
    <Column>
      {rows.map(({id, key, amount, fields}) => (
        <FigureRow
          key={id}
          label={getRowName(key)}
          caption={fields?.code}
          calculation={amount}
          onShowBreakdown={onShowBreakdown}
        />
      ))}
    </Column>
  );
}
