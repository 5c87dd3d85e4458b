import type {ComponentProps} from 'react';
import {parseAmount} from '../../../domain/money/parseAmount';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';

const THOUSANDS_GROUP_PATTERN = /[.,]\d{3}/;

type Props = {text: string} & Pick<ComponentProps<typeof AppText>, 'align'>;

/** Shows how `text` was read if it has a thousands separator, which could be taken for a decimal one. */
export function ParsedAmountCaption({text, align}: Props) {
  const {formatAmount} = useFormatters();
  const parsed = THOUSANDS_GROUP_PATTERN.test(text) ? parseAmount(text) : null;
  return (
    parsed?.isValid && (
      <AppText aria-live="polite" variant="captionStrong" color="accent" align={align}>
        = {formatAmount(parsed.amountCents)}
      </AppText>
    )
  );
}
