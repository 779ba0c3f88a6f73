import type { TextMessage } from '../callLeg.ts';

const ENGLISH_ANNOUNCEMENTS = {
  // It names no customer, because a personal voicemail may record it.
  confirmCallback: 'This is your Lanebell callback. Press 1 to call the customer.',
  nobodyAvailable: 'Sorry, nobody can take your call right now. Please try again later.',
  connectionStalled: 'We are having trouble with the connection. Please stay on the line.',
  connectionLost: 'Sorry, the connection was lost. Please call us again.',
};

const ANNOUNCEMENTS_BY_LANGUAGE: Record<string, typeof ENGLISH_ANNOUNCEMENTS> = {
  es: {
    confirmCallback: 'Esta es su llamada de Lanebell. Marque 1 para llamar al cliente.',
    nobodyAvailable:
      'Lo sentimos, nadie puede atender su llamada en este momento. Por favor, llame más tarde.',
    connectionStalled: 'Tenemos problemas con la conexión. Por favor, no cuelgue.',
    connectionLost: 'Lo sentimos, se perdió la conexión. Por favor, vuelva a llamarnos.',
  },
  fr: {
    confirmCallback: 'Voici votre rappel Lanebell. Appuyez sur le 1 pour appeler le client.',
    nobodyAvailable:
      'Désolé, personne ne peut prendre votre appel pour le moment. Veuillez rappeler plus tard.',
    connectionStalled: 'Nous avons un problème de connexion. Veuillez rester en ligne.',
    connectionLost: 'Désolé, la communication a été coupée. Veuillez nous rappeler.',
  },
};

export type AnnouncementKey = keyof typeof ENGLISH_ANNOUNCEMENTS;

/** A `language` that has no translation falls back to English. */
export function getAnnouncement(key: AnnouncementKey, language: string): TextMessage {
  const translation = ANNOUNCEMENTS_BY_LANGUAGE[language]?.[key];
  return translation ? { text: translation, language } : { text: ENGLISH_ANNOUNCEMENTS[key], language: 'en' };
}
