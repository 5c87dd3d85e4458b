export const INCOME_CATEGORIES = ['services', 'goods', 'otherIncome'] as const;

export const EXPENSE_CATEGORIES = [
  'general',
  'software',
  'workspace',
  'phone',
  'travel',
  'meals',
  'equipment',
  'materials',
  'professionalFees',
  'marketing',
  'training',
  'insurance',
  'bankFees',
  'homeOffice',
  'vehicle',
  'vehicleHire',
  'vehiclePurchase',
  'entertainment',
  'nonDeductible',
] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export type Category = (typeof INCOME_CATEGORIES)[number] | ExpenseCategory;

export const DEFAULT_CATEGORIES = {income: 'services', expense: 'general'} as const;
