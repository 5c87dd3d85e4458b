import type {TFunction} from 'i18next';
import type {Category} from '../../../domain/transactions/categories';
import type {Tone} from '../../styles/theme';
import type {IconName} from '../common/Icon';

const CATEGORY_ICONS: Record<Category, {icon: IconName; tone: Tone}> = {
  services: {icon: 'arrow-down-left', tone: 'success'},
  goods: {icon: 'shopping-bag', tone: 'success'},
  otherIncome: {icon: 'plus-circle', tone: 'success'},
  general: {icon: 'tag', tone: 'pink'},
  software: {icon: 'cloud', tone: 'blue'},
  workspace: {icon: 'briefcase', tone: 'pink'},
  phone: {icon: 'smartphone', tone: 'accent'},
  travel: {icon: 'map', tone: 'blue'},
  meals: {icon: 'coffee', tone: 'warning'},
  equipment: {icon: 'monitor', tone: 'accent'},
  materials: {icon: 'package', tone: 'warning'},
  professionalFees: {icon: 'users', tone: 'accent'},
  marketing: {icon: 'volume-2', tone: 'pink'},
  training: {icon: 'book-open', tone: 'warning'},
  insurance: {icon: 'umbrella', tone: 'blue'},
  bankFees: {icon: 'credit-card', tone: 'accent'},
  homeOffice: {icon: 'home', tone: 'pink'},
  vehicle: {icon: 'droplet', tone: 'blue'},
  vehicleHire: {icon: 'key', tone: 'blue'},
  vehiclePurchase: {icon: 'truck', tone: 'blue'},
  entertainment: {icon: 'gift', tone: 'pink'},
  nonDeductible: {icon: 'slash', tone: 'neutral'},
};

/** Returns the label, icon and tone of `category`, for a row or a picker. */
export function getCategoryOption<Value extends Category>(category: Value, t: TFunction) {
  const key: Category = category;
  return {value: category, label: t(`transactions.categories.${key}`), ...CATEGORY_ICONS[key]};
}
