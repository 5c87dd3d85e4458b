import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DOCUMENT_KINDS, type DocumentKind} from '../../../domain/accountant/accountantRequest';
import {ListCard} from '../common/Card';
import {CheckboxRow} from '../form/CheckboxRow';
import {FieldFrame} from '../form/FieldFrame';
import {useField, type FieldProps} from '../form/useField';

export function NeededKindsField<Values extends FieldValues, Output>({
  label,
  ...binding
}: FieldProps<Values, Output>) {
  const {t} = useTranslation();
  const {value, onChange, error} = useField(binding);
  const neededKinds: DocumentKind[] = value;
  return (
    <FieldFrame label={label} error={error}>
      <ListCard>
        {DOCUMENT_KINDS.map(kind => (
          <CheckboxRow
            key={kind}
            title={t(`accountant.kinds.${kind}.name`)}
            subtitle={t(`accountant.kinds.${kind}.hint`)}
            isChecked={neededKinds.includes(kind)}
            onChange={isChecked =>
              onChange(
                isChecked ? [...neededKinds, kind] : neededKinds.filter(other => other !== kind),
              )
            }
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}
