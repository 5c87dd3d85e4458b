import type {CallableRequest} from 'firebase-functions/https';
import * as z from 'zod';
import {defineCallable} from '../../../domain/callableContract';
import {AppError} from '../../../domain/errors/AppError';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {signInAsUser} from '../../../test/server/signIn';
import {createCallable, createPublicCallable} from './callable';

jest.mock('firebase-functions/logger');

const {dependencies, createUser} = setUpBackend();

const contract = defineCallable({
  name: 'echoText',
  inputSchema: z.object({text: z.string().trim()}),
  outputSchema: z.string(),
});

function buildRequest(data: unknown, authorization?: string) {
  return {data, rawRequest: {headers: {authorization}}} as CallableRequest;
}

function callFailingHandler(error: Error) {
  return createPublicCallable(contract, () => Promise.reject(error)).run(buildRequest({text: ''}));
}

describe('createPublicCallable', () => {
  const echoText = createPublicCallable(contract, async input => input.text);

  test('passes the parsed input to the handler', async () => {
    expect(await echoText.run(buildRequest({text: ' ciao '}))).toBe('ciao');
  });

  test('refuses invalid input and names its path', async () => {
    await expect(echoText.run(buildRequest({text: 1}))).rejects.toMatchObject({
      message: 'input is invalid at: text',
      details: {code: 'invalidInput'},
    });
  });

  test('returns the code and params of an AppError', async () => {
    const error = new AppError('notFound', 'record is missing', {number: 7});

    await expect(callFailingHandler(error)).rejects.toMatchObject({
      code: 'failed-precondition',
      details: {code: 'notFound', params: {number: 7}},
    });
  });

  test('hides the message of an unexpected error', async () => {
    await expect(callFailingHandler(new Error('internal detail'))).rejects.toMatchObject({
      code: 'internal',
      message: 'handler failed',
      details: {code: 'unknown'},
    });
  });
});

describe('createCallable', () => {
  const echoUserId = createCallable(
    () => dependencies,
    contract,
    async (_, userId) => userId,
  );

  test('passes the user id of the Bearer token to the handler', async () => {
    const userId = await createUser();
    const idToken = await signInAsUser(dependencies.auth, userId);

    expect(await echoUserId.run(buildRequest({text: ''}, `Bearer ${idToken}`))).toBe(userId);
  });

  test('refuses a call without a token', async () => {
    await expect(echoUserId.run(buildRequest({text: ''}))).rejects.toMatchObject({
      code: 'unauthenticated',
      details: {code: 'unauthenticated'},
    });
  });
});
