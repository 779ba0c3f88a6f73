import type { IconName } from '../ui';

const SERVICE_ICONS: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /\boil|aceite/i, icon: 'oil' },
  { pattern: /\btire|llanta/i, icon: 'tire' },
  { pattern: /brake|freno/i, icon: 'car-brake-alert' },
  { pattern: /batter|bater/i, icon: 'car-battery' },
  { pattern: /align|alinea/i, icon: 'steering' },
  { pattern: /maintenance|mantenimiento/i, icon: 'car-clock' },
  { pattern: /recall/i, icon: 'alert-decagram-outline' },
  { pattern: /diagn|engine|motor/i, icon: 'engine-outline' },
  { pattern: /wash|detail|lavado/i, icon: 'car-wash' },
];

/** Managers name their services freely, so the icon is chosen by English and Spanish keywords. */
export function getServiceIcon(serviceName: string): IconName {
  return SERVICE_ICONS.find(({ pattern }) => pattern.test(serviceName))?.icon ?? 'wrench';
}
