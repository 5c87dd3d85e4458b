import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {RequestDocument} from '../../../domain/accountant/documents';
import {useFormatters} from '../../hooks/useFormatters';
import {joinCaption} from '../../utils/joinCaption';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Stack';
import {CheckboxRow} from '../form/CheckboxRow';

/** The amount is in the subtitle, so that a long name and a large amount both have room. */
function useRowText({kind, name, date, invoiceNumber, amountCents}: RequestDocument) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const numberText =
    invoiceNumber && t('accountant.selection.invoiceNumber', {number: invoiceNumber});
  return {
    title: name || t(`accountant.kinds.${kind}.untitled`),
    subtitle: (
      <Row justify="space-between" gap={2} wrap>
        <AppText variant="caption" color="secondary">
          {joinCaption([formatDate(date, 'medium'), numberText])}
        </AppText>
        <AppText variant="detailStrong">
          {formatAmount(amountCents, {hasPlusSign: kind === 'transaction'})}
        </AppText>
      </Row>
    ),
  };
}

interface SelectableProps {
  item: RequestDocument;
  isSelected: boolean;
  onChange: (documentId: string, isSelected: boolean) => void;
}

function SelectableRow({item, isSelected, onChange}: SelectableProps) {
  const text = useRowText(item);
  return (
    <ListCard>
      <CheckboxRow
        {...text}
        isChecked={isSelected}
        onChange={isChecked => onChange(item.id, isChecked)}
      />
    </ListCard>
  );
}

interface ExpenseProps {
  item: RequestDocument;
  onOpen: (transactionId: string) => void;
}

function ExpenseRow({item, onOpen}: ExpenseProps) {
  const text = useRowText(item);
  return (
    <ListCard>
      <ListRow {...text} icon="paperclip" tone="pink" onPress={() => onOpen(item.recordId)} />
    </ListCard>
  );
}

export const SelectableDocumentRow = memo(SelectableRow);

export const MissingReceiptRow = memo(ExpenseRow);
