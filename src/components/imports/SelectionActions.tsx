import {useTranslation} from 'react-i18next';
import {setAction} from '../../../domain/imports/plan/itemActions';
import {listEditableFields} from '../../../domain/imports/plan/reviewList';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import type {EditRequest, ImportReview} from './ImportReview';

interface Props {
  review: ImportReview;
  ids: ReadonlySet<string>;
  onEdit: (request: EditRequest) => void;
}

export function SelectionActions({review: {items, setItems, preview}, ids, onEdit}: Props) {
  const {t} = useTranslation();
  const selectedItems = items.filter(({id}) => ids.has(id));
  const excludedIds = new Set(
    selectedItems.filter(({action}) => action === 'exclude').map(({id}) => id),
  );
  const hasOtherFields = listEditableFields(selectedItems, preview).length > 1;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('imports.item.actions.add')}
        disabled={excludedIds.size === 0}
        onPress={() => setItems(setAction(items, excludedIds, 'link'))}
      />
      <Button
        variant="secondary"
        label={t('imports.item.actions.exclude')}
        disabled={excludedIds.size === ids.size}
        onPress={() => setItems(setAction(items, ids, 'exclude'))}
      />
      <Button
        label={t(hasOtherFields ? 'common.edit' : 'imports.item.category')}
        disabled={excludedIds.size === ids.size}
        onPress={() => onEdit({sheet: hasOtherFields ? 'fields' : 'category', ids})}
      />
    </ButtonRow>
  );
}
