import { readLatestMail } from '../../dev/mail/mailCatcher';

export async function readSignInCode(email: string): Promise<string> {
  const { text } = await readLatestMail(email);
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error(`readSignInCode: the latest mail to email=${email} has no code`);
  return code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
