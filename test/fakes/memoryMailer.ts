import type {Mailer, MailMessage} from '../../functions/src/mail/Mailer';

export function createMemoryMailer(): Mailer & {sentMessages: MailMessage[]} {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}
