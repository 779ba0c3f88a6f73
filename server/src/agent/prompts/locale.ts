import type { VehicleDescription } from '../interpreter/types.ts';
import type { prompts } from '../locales/en/prompts.ts';
import type { summaries } from '../locales/en/summaries.ts';

export type PromptKey = keyof typeof prompts;
export type SummaryKey = keyof typeof summaries;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** How a language says dates and times. Results include their preposition: "on Tuesday", "a las 9". */
export interface SpokenFormats {
  formatDate(date: { weekday: string; month: string; day: number; fullDate: string }): string;
  formatTime(time: TimeOfDay): string;
  formatTimeRange(start: TimeOfDay, end: TimeOfDay): string;
  formatWeekday(weekday: string): string;
  formatWeekdayRange(firstWeekday: string, lastWeekday: string): string;
  vehicleFieldOrder: (keyof VehicleDescription)[];
}

/** Everything that the agent says and writes in one built-in language. */
export interface Locale {
  prompts: Record<PromptKey, string>;
  summaries: Record<SummaryKey, string>;
  formats: SpokenFormats;
}
