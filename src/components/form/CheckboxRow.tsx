import type {ReactNode} from 'react';
import {ListRow} from '../common/ListRow';
import {SelectionMark} from './SelectionMark';

interface Props {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({isChecked, onChange, trailing = null, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<SelectionMark shape="square" isSelected={isChecked} />}
      trailing={trailing}
      onPress={() => onChange(!isChecked)}
    />
  );
}
