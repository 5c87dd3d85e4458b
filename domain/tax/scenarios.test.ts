import path from 'node:path';
import {inspectTax} from '../../dev/inspect/inspectTax';
import expectedByFileName from '../../test/fixtures/tax/scenarios/expected.json';

const SCENARIO_DIRECTORY = path.join(__dirname, '../../test/fixtures/tax/scenarios');

// The expected values come from a separate implementation of docs/tax-rules.md.
test.each(Object.entries(expectedByFileName))(
  'matches %s to the cent',
  async (fileName, expected) => {
    expect(await inspectTax(path.join(SCENARIO_DIRECTORY, fileName))).toEqual(expected);
  },
);
