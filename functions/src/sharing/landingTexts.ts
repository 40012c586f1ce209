import type { Language } from '../../../models/language';
import type { AppLink } from '../../../models/sharing/links';

type LandingTexts = Record<AppLink['kind'] | 'notFound' | 'openApp' | 'installHint', string>;

export const LANDING_TEXTS: Record<Language, LandingTexts> = {
  en: {
    matchInvite: 'A match was shared with you',
    leagueInvite: 'You’re invited to a league',
    emailSignIn: 'Finish signing in',
    openMatch: 'Back to the match',
    notFound: 'This link is incomplete',
    openApp: 'Open in Rallyline',
    installHint: 'No app yet? Install Rallyline on your phone, then open this link again.',
  },
  tr: {
    matchInvite: 'Seninle bir maç paylaşıldı',
    leagueInvite: 'Bir lige davet edildin',
    emailSignIn: 'Girişi tamamla',
    openMatch: 'Maça dön',
    notFound: 'Bu bağlantı eksik',
    openApp: 'Rallyline’da aç',
    installHint: 'Uygulaman yok mu? Rallyline’ı telefonuna yükle ve bu bağlantıyı yeniden aç.',
  },
  de: {
    matchInvite: 'Ein Spiel wurde mit dir geteilt',
    leagueInvite: 'Du bist in eine Liga eingeladen',
    emailSignIn: 'Anmeldung abschließen',
    openMatch: 'Zurück zum Spiel',
    notFound: 'Dieser Link ist unvollständig',
    openApp: 'In Rallyline öffnen',
    installHint:
      'Noch keine App? Installiere Rallyline auf deinem Handy und öffne den Link erneut.',
  },
  fr: {
    matchInvite: 'Un match a été partagé avec toi',
    leagueInvite: 'On t’invite dans une ligue',
    emailSignIn: 'Termine ta connexion',
    openMatch: 'Retour au match',
    notFound: 'Ce lien est incomplet',
    openApp: 'Ouvrir dans Rallyline',
    installHint: 'Pas encore l’app ? Installe Rallyline sur ton téléphone, puis rouvre ce lien.',
  },
  es: {
    matchInvite: 'Han compartido un partido contigo',
    leagueInvite: 'Te han invitado a una liga',
    emailSignIn: 'Termina de iniciar sesión',
    openMatch: 'Volver al partido',
    notFound: 'Este enlace está incompleto',
    openApp: 'Abrir en Rallyline',
    installHint:
      '¿Aún no tienes la app? Instala Rallyline en tu móvil y vuelve a abrir este enlace.',
  },
  it: {
    matchInvite: 'Una partita è stata condivisa con te',
    leagueInvite: 'Hai un invito a un campionato',
    emailSignIn: 'Completa l’accesso',
    openMatch: 'Torna alla partita',
    notFound: 'Questo link è incompleto',
    openApp: 'Apri in Rallyline',
    installHint: 'Non hai ancora l’app? Installa Rallyline sul telefono, poi riapri questo link.',
  },
  pt: {
    matchInvite: 'Uma partida foi compartilhada com você',
    leagueInvite: 'Você recebeu um convite para uma liga',
    emailSignIn: 'Conclua o login',
    openMatch: 'Voltar à partida',
    notFound: 'Este link está incompleto',
    openApp: 'Abrir no Rallyline',
    installHint: 'Ainda não tem o app? Instale o Rallyline no celular e abra este link de novo.',
  },
  nl: {
    matchInvite: 'Er is een wedstrijd met je gedeeld',
    leagueInvite: 'Je bent uitgenodigd voor een competitie',
    emailSignIn: 'Rond het inloggen af',
    openMatch: 'Terug naar de wedstrijd',
    notFound: 'Deze link is onvolledig',
    openApp: 'Openen in Rallyline',
    installHint: 'Nog geen app? Installeer Rallyline op je telefoon en open deze link opnieuw.',
  },
};
