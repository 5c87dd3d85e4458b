import {
  buildClientDetails,
  buildForeignDetails,
  buildPersonDetails,
} from '../../test/factories/invoices';
import {isClientFieldUsed, validClientSchema} from './validClient';

test('normalizes lower case, spaces and the IT prefix', () => {
  const client = buildClientDetails({
    vatOrCf: 'it 765 432 100 17',
    sdiCode: 'abc 1234',
    province: 'mi',
  });
  expect(validClientSchema.parse(client)).toMatchObject({
    vatOrCf: '76543210017',
    sdiCode: 'ABC1234',
    province: 'MI',
  });
});

test.each([
  [
    'a business with 0000000 and a PEC',
    buildClientDetails({sdiCode: '0000000', pec: 'a@pec.example'}),
  ],
  ['a business with only a PEC', buildClientDetails({sdiCode: '', pec: 'a@pec.example'})],
  [
    'a sole trader whose two tax codes differ',
    buildClientDetails({codiceFiscale: 'BNCGLI85M41F205B'}),
  ],
  [
    'a condominium without partita IVA or channel',
    buildClientDetails({vatOrCf: '', sdiCode: '', codiceFiscale: '01234560587'}),
  ],
  ['a private person without a channel', buildPersonDetails()],
  ['a foreign client without a tax number', buildForeignDetails({vatOrCf: ''})],
])('accepts %s', (_label, client) => {
  expect(validClientSchema.safeParse(client).error).toBeUndefined();
});

test.each([
  [{vatOrCf: '12345'}, 'vatOrCf', 'partitaIvaLength'],
  [{vatOrCf: '76543210018'}, 'vatOrCf', 'partitaIvaCheckDigit'],
  [{codiceFiscale: 'ABC'}, 'codiceFiscale', 'codiceFiscaleInvalid'],
  [{sdiCode: ''}, 'sdiCode', 'sdiCodeRequired'],
  [{sdiCode: 'ABC'}, 'sdiCode', 'sdiCodeInvalid'],
  [{sdiCode: 'XXXXXXX'}, 'sdiCode', 'sdiCodeInvalid'],
  [{sdiCode: 'UFY9MH'}, 'sdiCode', 'publicAdministrationUnsupported'],
  [{sdiCode: '0000000'}, 'pec', 'pecRequired'],
  [{pec: 'officina'}, 'pec', 'emailInvalid'],
  [{pec: 'sdi01@pec.fatturapa.it'}, 'pec', 'pecBelongsToSdi'],
  [{name: ' '}, 'name', 'required'],
  [{postalCode: '2012'}, 'postalCode', 'postalCodeInvalid'],
  [{province: 'Milano'}, 'province', 'provinceInvalid'],
  [{country: 'DE', vatOrCf: 'n/a'}, 'vatOrCf', 'foreignTaxNumberInvalid'],
  [{country: 'OO'}, 'country', 'countryInvalid'],
])('reports %j at %s as %s', (overrides, field, expectedCode) => {
  const {error} = validClientSchema.safeParse(buildClientDetails(overrides));
  expect(error?.issues[0]).toMatchObject({path: [field], message: expectedCode});
});

test('blanks the channel of a business that became a person', () => {
  expect(validClientSchema.parse(buildPersonDetails({sdiCode: 'ABC'})).sdiCode).toBe('');
});

test('uses the codice destinatario field only for an Italian business', () => {
  const clients = [buildClientDetails(), buildPersonDetails(), buildForeignDetails()];
  expect(clients.map(client => isClientFieldUsed(client, 'sdiCode'))).toEqual([true, false, false]);
});
