import fs from 'node:fs/promises';
import {computeTaxPosition} from '../../domain/tax/computeTaxPosition';
import {summarizePosition, toTaxInput, type TaxScenario} from './taxScenario';

export async function inspectTax(filePath: string) {
  const scenario: TaxScenario = JSON.parse(await fs.readFile(filePath, 'utf8'));
  return summarizePosition(computeTaxPosition(toTaxInput(scenario)));
}
