import type {Category} from './categories';

/** Shared by the Italian interface and the files that an accountant receives. */
export const ITALIAN_CATEGORY_NAMES: Record<Category, string> = {
  services: 'Servizi',
  goods: 'Beni',
  otherIncome: 'Altro',
  general: 'Spese generali',
  software: 'Software',
  workspace: 'Ufficio',
  phone: 'Telefono e internet',
  travel: 'Viaggi',
  meals: 'Pasti e alberghi',
  equipment: 'Attrezzatura',
  materials: 'Materiali e merci',
  professionalFees: 'Consulenze',
  marketing: 'Pubblicità',
  training: 'Formazione',
  insurance: 'Assicurazioni',
  bankFees: 'Spese bancarie',
  homeOffice: 'Ufficio in casa',
  vehicle: 'Carburante e auto',
  vehicleHire: 'Noleggio auto',
  vehiclePurchase: 'Acquisto auto',
  entertainment: 'Rappresentanza',
  nonDeductible: 'Non deducibile',
};
