import {buildInvoice} from '../../../test/factories/invoices';
import {buildSendRequests} from './invoiceRequests';

jest.mock('../../utils/createId', () => ({createId: () => 'version-2'}));

describe('buildSendRequests', () => {
  test('sends the previewed version', () => {
    expect(buildSendRequests(buildInvoice())).toMatchObject([
      {call: {input: {version: 'version-1'}}},
    ]);
  });

  test('saves a new version before resending an unchanged invoice', () => {
    const invoice = buildInvoice({status: 'rejected', sentVersion: 'version-1'});
    expect(buildSendRequests(invoice)).toMatchObject([
      {fields: {version: 'version-2'}},
      {call: {input: {version: 'version-2'}}},
    ]);
  });
});
