import {waitForMail} from './waitForMail';

export async function waitForShareUrl(recipientEmail: string): Promise<string> {
  return /http\S+/.exec((await waitForMail(recipientEmail)).text)![0];
}
