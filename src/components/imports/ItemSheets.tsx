import {useTranslation} from 'react-i18next';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import {
  setAction,
  setCategory,
  setRates,
  setRefund,
} from '../../../domain/imports/plan/itemActions';
import {listCategories, listEditableFields} from '../../../domain/imports/plan/reviewList';
import {OptionSheet} from '../sheets/OptionSheet';
import {Sheet} from '../sheets/Sheet';
import {getCategoryOption} from '../transactions/categoryOptions';
import {ItemDetails} from './ItemDetails';
import {PaidDateSheets, type EditSheetsProps} from './PaidDateSheets';
import {RatesPicker} from './RatesPicker';
import {useItemText} from './useItemText';

const FIELD_OPTIONS = {
  category: {icon: 'tag', labelKey: 'imports.item.category'},
  rates: {icon: 'percent', labelKey: 'imports.rates.title'},
  paidDate: {icon: 'calendar', labelKey: 'imports.paidDate.label'},
} as const;

interface Props extends EditSheetsProps {
  onSelectSimilar: (item: PlanItem) => void;
}

/** The sheets that change one item or a selection. */
export function ItemSheets({review, request, onRequestChange, onSelectSimilar}: Props) {
  const {t} = useTranslation();
  const {describeKind} = useItemText();
  const {items, setItems, preview} = review;
  const ids = request?.ids ?? new Set<string>();
  const targets = request ? items.filter(({id}) => ids.has(id)) : [];
  const item = targets.length === 1 ? targets[0] : undefined;
  const closeSheet = () => onRequestChange(null);
  return (
    <>
      <Sheet
        isOpen={request?.sheet === 'details'}
        title={item ? describeKind(item) : ''}
        onClose={closeSheet}>
        {item && (
          <ItemDetails
            item={item}
            usesRates={preview.idsUsingRates.has(item.id)}
            onActionChange={action => setItems(setAction(items, ids, action))}
            onRefundChange={isRefunded => setItems(setRefund(items, ids, isRefunded))}
            onEdit={sheet => onRequestChange({sheet, ids})}
            onSelectSimilar={() => {
              closeSheet();
              onSelectSimilar(item);
            }}
          />
        )}
      </Sheet>
      <OptionSheet
        isOpen={request?.sheet === 'fields'}
        title={t('common.edit')}
        options={listEditableFields(targets, preview).map(value => ({
          value,
          icon: FIELD_OPTIONS[value].icon,
          label: t(FIELD_OPTIONS[value].labelKey),
        }))}
        onSelect={sheet => onRequestChange({sheet, ids})}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={request?.sheet === 'category'}
        title={t('imports.item.category')}
        options={listCategories(targets).map(category => getCategoryOption(category, t))}
        selectedValue={item?.category}
        onSelect={category => setItems(setCategory(items, ids, category))}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={request?.sheet === 'rates'}
        title={t('imports.rates.title')}
        onClose={closeSheet}>
        <RatesPicker
          credits={targets.filter(({id}) => preview.idsUsingRates.has(id))}
          onApply={rates => {
            closeSheet();
            setItems(setRates(items, ids, rates));
          }}
        />
      </Sheet>
      <PaidDateSheets review={review} request={request} onRequestChange={onRequestChange} />
    </>
  );
}
