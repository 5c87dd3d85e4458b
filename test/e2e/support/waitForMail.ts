import {expect} from '@playwright/test';
import type {ReceivedMail} from '../../../dev/backend/startMailSink';
import {getLocalUrl} from '../../../dev/config';

export async function listMail(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${getLocalUrl('inbox')}/?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Returns the latest mail to `address`, once there is one. */
export async function waitForMail(address: string): Promise<ReceivedMail> {
  await expect.poll(() => listMail(address)).not.toEqual([]);
  return (await listMail(address)).at(-1)!;
}

export async function waitForCode(email: string): Promise<string> {
  return (await waitForMail(email)).subject.slice(0, 6);
}
