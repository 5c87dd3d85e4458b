import type {ReceiptContent} from './receiptLayout';

/** The total is €28.50. */
export const RESTAURANT_RECEIPT: ReceiptContent = {
  supplier: 'Trattoria del Ponte',
  address: 'Via Garibaldi 12 - Bologna',
  date: '2025-03-14',
  vatRate: 0.1,
  items: [
    {description: 'Coperto', amountCents: 250},
    {description: 'Tagliatelle al ragù', amountCents: 1400},
    {description: 'Verdure grigliate', amountCents: 750},
    {description: 'Acqua naturale', amountCents: 300},
    {description: 'Caffè', amountCents: 150},
  ],
};
