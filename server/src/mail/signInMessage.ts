import type { Language } from '../schemas/auth.js';

interface MessageContent {
  subject: string;
  text: string;
}

interface Translation {
  subject: string;
  instruction: string;
  expiry: string;
  disclaimer: string;
}

export function createSignInMessage(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): MessageContent {
  const translations: Record<Language, Translation> = {
    en: {
      subject: 'Your Rallybook sign-in code',
      instruction: 'Enter this code in Rallybook to sign in:',
      expiry: `It works once and expires in ${lifetimeMinutes} minutes.`,
      disclaimer: 'If you didn’t ask for this code, you can ignore this email.',
    },
    ja: {
      subject: 'Rallybookのログインコード',
      instruction: 'Rallybookで次のコードを入力してログインしてください。',
      expiry: `このコードは${lifetimeMinutes}分間有効で、1回のみ使用できます。`,
      disclaimer: 'お心当たりがない場合は、このメールを破棄してください。',
    },
    fr: {
      subject: 'Votre code de connexion Rallybook',
      instruction: 'Saisissez ce code dans Rallybook pour vous connecter\u00a0:',
      expiry: `Il est à usage unique et expire dans ${lifetimeMinutes} minutes.`,
      disclaimer: 'Si vous n’avez pas demandé ce code, vous pouvez ignorer cet e-mail.',
    },
    de: {
      subject: 'Dein Anmeldecode für Rallybook',
      instruction: 'Gib diesen Code in Rallybook ein, um dich anzumelden:',
      expiry: `Er gilt einmalig und läuft in ${lifetimeMinutes} Minuten ab.`,
      disclaimer: 'Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    },
  };
  const { subject, instruction, expiry, disclaimer } = translations[language];
  return { subject, text: `${instruction}\n\n${code}\n\n${expiry}\n${disclaimer}\n` };
}
