import {buildNoticeXml, SUBMITTED_FILE_NAME} from '../../../../test/factories/sdiMessages';
import {parseNotice} from './parseNotice';

test.each([
  ['RicevutaConsegna', 'delivered'],
  ['RicevutaImpossibilitaRecapito', 'undelivered'],
  ['NotificaMancataConsegna', 'undelivered'],
  ['RicevutaScarto', 'rejected'],
  ['NotificaScarto', 'rejected'],
])('reads %s as %s', (rootName, status) => {
  expect(parseNotice(buildNoticeXml(rootName))).toMatchObject({
    status,
    sdiId: '4711',
    fileName: SUBMITTED_FILE_NAME,
  });
});

test.each([[['00311']], [['00001', '00311']]])(
  'keeps the leading zeros of the errors %j',
  codes => {
    const errors = codes.map(
      code => `<Errore><Codice>${code}</Codice><Descrizione>Errore</Descrizione></Errore>`,
    );
    const xml = buildNoticeXml('RicevutaScarto', `<ListaErrori>${errors.join('')}</ListaErrori>`);
    expect(parseNotice(xml)?.rejectReasons.map(reason => reason.code)).toEqual(codes);
  },
);

test('returns null for a metadata file', () => {
  expect(parseNotice(buildNoticeXml('FileMetadati'))).toBeNull();
});
