import type { DealershipRow } from '../../db/schema/dealerships.ts';
import { localizeServiceName } from '../dealerships/serviceTypeNames.ts';

export type AppointmentTextKind = 'booked' | 'changed' | 'cancelled' | 'reminder';

interface Translation {
  language: string;
  locale: string;
  introductions: Record<AppointmentTextKind, (dealershipName: string) => string>;
  confirmationRequest: string;
  rebookingOffer: string;
}

const ENGLISH: Translation = {
  language: 'en',
  locale: 'en-US',
  introductions: {
    booked: (name) => `Your appointment at ${name}:`,
    changed: (name) => `Your appointment at ${name} has changed:`,
    cancelled: (name) => `Your appointment at ${name} is cancelled:`,
    reminder: (name) => `A reminder of your appointment tomorrow at ${name}:`,
  },
  confirmationRequest: 'Reply YES to confirm.',
  rebookingOffer: 'Text or call us to book another time.',
};

const SPANISH: Translation = {
  language: 'es',
  locale: 'es-US',
  introductions: {
    booked: (name) => `Su cita en ${name}:`,
    changed: (name) => `Su cita en ${name} cambió:`,
    cancelled: (name) => `Su cita en ${name} fue cancelada:`,
    reminder: (name) => `Le recordamos su cita de mañana en ${name}:`,
  },
  confirmationRequest: 'Responda SÍ para confirmar.',
  rebookingOffer: 'Escríbanos o llámenos para hacer otra cita.',
};

const FRENCH: Translation = {
  language: 'fr',
  locale: 'fr-CA',
  introductions: {
    booked: (name) => `Votre rendez-vous chez ${name} :`,
    changed: (name) => `Votre rendez-vous chez ${name} a été modifié :`,
    cancelled: (name) => `Votre rendez-vous chez ${name} est annulé :`,
    reminder: (name) => `Rappel de votre rendez-vous de demain chez ${name} :`,
  },
  confirmationRequest: 'Répondez OUI pour confirmer.',
  rebookingOffer: 'Écrivez-nous ou appelez-nous pour en prendre un autre.',
};

interface AppointmentTextInput {
  kind: AppointmentTextKind;
  dealership: DealershipRow;
  preferredLanguage: string | null;
  serviceName: string;
  start: Date;
  needsConfirmation: boolean;
}

/** Writes in `preferredLanguage` if it has a translation, else in the dealership's language, else in English. */
export function formatAppointmentText(input: AppointmentTextInput): string {
  const { kind, dealership, start } = input;
  const translation =
    findTranslation(input.preferredLanguage) ?? findTranslation(dealership.language) ?? ENGLISH;
  const timeZone = dealership.timezone;
  const details = [
    localizeServiceName(input.serviceName, translation.language),
    start.toLocaleDateString(translation.locale, {
      timeZone,
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    start.toLocaleTimeString(translation.locale, { timeZone, hour: 'numeric', minute: '2-digit' }),
  ].join(', ');

  const sentences = [
    translation.introductions[kind](dealership.name),
    details.endsWith('.') ? details : `${details}.`,
  ];
  if (input.needsConfirmation) sentences.push(translation.confirmationRequest);
  if (kind === 'cancelled') sentences.push(translation.rebookingOffer);
  // Intl emits no-break spaces, which are outside the GSM alphabet and would double the segment count.
  return sentences.join(' ').replace(/\s/g, ' ');
}

function findTranslation(languageTag: string | null): Translation | undefined {
  const language = languageTag?.split('-')[0];
  return [ENGLISH, SPANISH, FRENCH].find((translation) => translation.language === language);
}
