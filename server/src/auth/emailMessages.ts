import type { Language } from '../http/schemas.js';
import type { MailMessage } from '../mail/mailer.js';

export function createCodeMessage(
  to: string,
  language: Language,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  const { subject, paragraphs } = {
    en: {
      subject: 'Your Chalkdeck sign-in code',
      paragraphs: [
        `Your sign-in code is ${code}.`,
        `Enter it in Chalkdeck within ${lifetimeMinutes} minutes. It works once.`,
        'If you did not ask for this code, you can ignore this email.',
      ],
    },
    ko: {
      subject: '초크덱 로그인 인증번호',
      paragraphs: [
        `로그인 인증번호는 ${code}입니다.`,
        `${lifetimeMinutes}분 안에 초크덱 앱에 입력해 주세요. 한 번만 사용할 수 있습니다.`,
        '직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
      ],
    },
  }[language];
  return { to, subject, text: paragraphs.join('\n\n') };
}
