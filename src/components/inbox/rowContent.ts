import type { Conversation, SearchField, SearchMatch } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatDate, formatMonthDay, formatTime, getDayOffset, toDayjs } from '../../utils/dates';
import type { IconName } from '../ui';

export interface RowTag {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const MAX_WEEKDAY_AGE_DAYS = 6;
const MAX_MONTH_DAY_AGE_DAYS = 300;

const FIELD_ICONS: Record<SearchField, IconName> = {
  name: 'account',
  similarName: 'account-search',
  phone: 'phone',
  email: 'at',
  vin: 'car-side',
  vehicle: 'car-side',
  repairOrder: 'wrench',
  subject: 'email-outline',
  message: 'text-box-outline',
  note: 'lock-outline',
  call: 'waveform',
};

/** "9:32 AM", "Yesterday", "Wed", "Dec 18", or "Jan 12, 2026" once the year is ambiguous. */
export function formatActivityTime(instant: string): string {
  const ageDays = -getDayOffset(instant);
  if (ageDays <= 0) return formatTime(instant);
  if (ageDays === 1) return i18n.t('formats:yesterday');
  if (ageDays <= MAX_WEEKDAY_AGE_DAYS) return toDayjs(instant).format('ddd');
  return ageDays <= MAX_MONTH_DAY_AGE_DAYS ? formatMonthDay(instant) : formatDate(instant);
}

/** A search result names its matched field in place of the customer's booking and repair order. */
export function getRowTags(
  { customer, needsAttention, aiHandled, status }: Conversation,
  match: SearchMatch | null,
): RowTag[] {
  const tags: RowTag[] = [];
  if (match) tags.push({ label: i18n.t(`inbox:fields.${match.field}`), icon: FIELD_ICONS[match.field] });
  if (needsAttention)
    tags.push({ label: i18n.t('inbox:flags.needsAttention'), tone: 'warning', icon: 'alert-circle' });
  if (aiHandled) tags.push({ label: i18n.t('inbox:flags.aiHandled'), tone: 'primary', icon: 'creation' });
  if (!match && customer.bookedUntil && Date.parse(customer.bookedUntil) > Date.now()) {
    tags.push({ label: i18n.t('inbox:row.booked'), tone: 'success', icon: 'calendar-check' });
  }
  if (!match && customer.openRepairOrder) {
    tags.push({
      label: i18n.t('inbox:row.openOrder', { roNumber: customer.openRepairOrder.roNumber }),
      icon: 'wrench',
    });
  }
  if (status === 'closed') tags.push({ label: i18n.t('inbox:statuses.closed') });
  return tags;
}
