import type { CallLeg } from '../callLeg.ts';
import { playFastBusyTone } from '../media/tones.ts';
import type { CallDependencies } from './liveCall.ts';

const ENGLISH_ANNOUNCEMENTS = {
  // It names no customer, because a personal voicemail may record it.
  confirmCallback: 'This is your Lanebell callback. Press 1 to call the customer.',
  nobodyAvailable: 'Sorry, nobody can take your call right now. Please try again later.',
};

const ANNOUNCEMENTS_BY_LANGUAGE: Record<string, typeof ENGLISH_ANNOUNCEMENTS> = {
  es: {
    confirmCallback: 'Esta es su llamada de Lanebell. Marque 1 para llamar al cliente.',
    nobodyAvailable:
      'Lo sentimos, nadie puede atender su llamada en este momento. Por favor, llame más tarde.',
  },
  fr: {
    confirmCallback: 'Voici votre rappel Lanebell. Appuyez sur le 1 pour appeler le client.',
    nobodyAvailable:
      'Désolé, personne ne peut prendre votre appel pour le moment. Veuillez rappeler plus tard.',
  },
};

interface Announcement {
  key: keyof typeof ENGLISH_ANNOUNCEMENTS;
  /** A language that has no translation falls back to English. */
  language: string;
}

/** Speaks or types a fixed message on an answered leg, and resolves when it has been played. */
export async function playAnnouncement(
  { context, synthesizer }: CallDependencies,
  leg: CallLeg,
  { key, language }: Announcement,
): Promise<void> {
  const translation = ANNOUNCEMENTS_BY_LANGUAGE[language]?.[key];
  const message = translation
    ? { text: translation, language }
    : { text: ENGLISH_ANNOUNCEMENTS[key], language: 'en' };
  if (leg.medium === 'text') {
    leg.sendText([message]);
    return;
  }
  try {
    leg.playAudio(await synthesizer.synthesize({ ...message, isFixed: true }));
    await leg.waitForPlayback();
  } catch (error) {
    context.logger.error({ err: error, key }, 'Synthesizing an announcement failed');
    await playFastBusyTone(leg);
  }
}
