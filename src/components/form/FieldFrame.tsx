import type {PropsWithChildren} from 'react';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {ErrorMessage} from '../feedback/ErrorMessage';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: ErrorDetails | null;
}

/** The label above a control, and its error and hint below. */
export function FieldFrame({label, hint, error, children}: Props) {
  return (
    <Column gap={7}>
      <TermText variant="detailStrong">{label}</TermText>
      {children}
      <ErrorMessage error={error} />
      {hint !== undefined && (
        <TermText variant="caption" color="secondary">
          {hint}
        </TermText>
      )}
    </Column>
  );
}
