import {randomBytes} from 'node:crypto';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {readContent, writeContent} from './storedContent';

const {dependencies} = setUpBackend();

test('restores content that is larger than a Firestore document', async () => {
  const parent = dependencies.firestore.doc('shares/large');
  const content = {text: randomBytes(1_200_000).toString('base64')};

  await writeContent(parent, content);

  expect(await readContent(parent)).toEqual(content);
});
