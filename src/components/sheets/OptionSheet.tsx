import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import type {Option} from '../form/Option';
import {GuideTarget} from '../guide/GuideTarget';
import {Sheet} from './Sheet';

interface Props<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** Omit it for a menu of actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A short list of choices or actions. Selecting one closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Column>
        {options.map(({value, label, description, icon, tone, guideTargetId}) => (
          <GuideTarget key={label} id={guideTargetId}>
            <ListRow
              {...(selectedValue !== undefined && {
                role: 'radio',
                'aria-checked': value === selectedValue,
              })}
              title={label}
              subtitle={description}
              icon={icon}
              tone={tone}
              trailing={value === selectedValue && <Icon name="check" color="accent" />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(value);
              }}
            />
          </GuideTarget>
        ))}
      </Column>
    </Sheet>
  );
}
