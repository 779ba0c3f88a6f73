type StatusMeaning = 'open' | 'ready' | 'closed';

/** Whole statuses only, so "not ready" and "ready for technician" do not tell a caller to come in. */
const STATUS_PATTERNS: [StatusMeaning, RegExp][] = [
  [
    'ready',
    /^((vehicle)?ready(for(pickup|delivery|customer))?|readytopickup|(awaiting|waiting(for)?)pickup|work(completed?|done)|finished)$/,
  ],
  [
    'closed',
    /^(c|closed|invoiced|paid|posted|completed?|done|delivered|pickedup|cashiered|finalized|void(ed)?|cancell?ed)$/,
  ],
  ['open', /^(o|open(ed)?|reopened|inprogress|inprocess|working|wip)$/],
];

/** Returns null for a status that says nothing certain, such as a dealer's own code. */
export function classifySourceStatus(sourceStatus: string | null): StatusMeaning | null {
  const key = sourceStatus?.toLowerCase().replace(/[^a-z]/g, '') ?? '';
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

export function isReadyStatus(sourceStatus: string | null): boolean {
  return classifySourceStatus(sourceStatus) === 'ready';
}
