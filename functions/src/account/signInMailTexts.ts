import type { Language } from '../../../models/language';

interface SignInMailTexts {
  getSubject(code: string): string;
  enterCode: string;
  openLink: string;
  button: string;
  getExpiry(minuteCount: number): string;
  notRequested: string;
}

export const SIGN_IN_MAIL_TEXTS: Record<Language, SignInMailTexts> = {
  en: {
    getSubject: (code) => `${code} is your Rallyline code`,
    enterCode: 'Enter this code in the app to sign in:',
    openLink: 'Or open this link on your phone:',
    button: 'Sign in to Rallyline',
    getExpiry: (minuteCount) => `The code works once and expires in ${minuteCount} minutes.`,
    notRequested: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  tr: {
    getSubject: (code) => `Rallyline kodun: ${code}`,
    enterCode: 'Giriş yapmak için bu kodu uygulamaya yaz:',
    openLink: 'Ya da bu bağlantıyı telefonunda aç:',
    button: 'Rallyline’a giriş yap',
    getExpiry: (minuteCount) => `Kod tek kullanımlıktır ve ${minuteCount} dakika geçerlidir.`,
    notRequested: 'Kodu sen istemediysen bu e-postayı yok sayabilirsin.',
  },
  de: {
    getSubject: (code) => `${code} ist dein Rallyline-Code`,
    enterCode: 'Gib diesen Code in der App ein, um dich anzumelden:',
    openLink: 'Oder öffne diesen Link auf deinem Handy:',
    button: 'Bei Rallyline anmelden',
    getExpiry: (minuteCount) => `Der Code gilt einmal und läuft in ${minuteCount} Minuten ab.`,
    notRequested: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  fr: {
    getSubject: (code) => `${code} est ton code Rallyline`,
    enterCode: 'Saisis ce code dans l’app pour te connecter :',
    openLink: 'Ou ouvre ce lien sur ton téléphone :',
    button: 'Se connecter à Rallyline',
    getExpiry: (minuteCount) =>
      `Le code ne sert qu’une fois et expire dans ${minuteCount} minutes.`,
    notRequested: 'Si tu ne l’as pas demandé, tu peux ignorer cet e-mail.',
  },
  es: {
    getSubject: (code) => `${code} es tu código de Rallyline`,
    enterCode: 'Escribe este código en la app para iniciar sesión:',
    openLink: 'O abre este enlace en tu móvil:',
    button: 'Iniciar sesión en Rallyline',
    getExpiry: (minuteCount) => `El código sirve una sola vez y caduca en ${minuteCount} minutos.`,
    notRequested: 'Si no lo has pedido, puedes ignorar este correo.',
  },
  it: {
    getSubject: (code) => `${code} è il tuo codice Rallyline`,
    enterCode: 'Inserisci questo codice nell’app per accedere:',
    openLink: 'Oppure apri questo link sul telefono:',
    button: 'Accedi a Rallyline',
    getExpiry: (minuteCount) => `Il codice vale una sola volta e scade tra ${minuteCount} minuti.`,
    notRequested: 'Se non l’hai richiesto, puoi ignorare questa e-mail.',
  },
  pt: {
    getSubject: (code) => `${code} é o seu código do Rallyline`,
    enterCode: 'Digite este código no app para entrar:',
    openLink: 'Ou abra este link no seu celular:',
    button: 'Entrar no Rallyline',
    getExpiry: (minuteCount) => `O código vale uma vez e expira em ${minuteCount} minutos.`,
    notRequested: 'Se você não pediu o código, pode ignorar este e-mail.',
  },
  nl: {
    getSubject: (code) => `${code} is je Rallyline-code`,
    enterCode: 'Vul deze code in de app in om in te loggen:',
    openLink: 'Of open deze link op je telefoon:',
    button: 'Inloggen bij Rallyline',
    getExpiry: (minuteCount) => `De code werkt één keer en verloopt over ${minuteCount} minuten.`,
    notRequested: 'Heb je er niet om gevraagd, dan kun je deze e-mail negeren.',
  },
};
