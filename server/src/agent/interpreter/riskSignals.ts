/** Evidence for or against an emergency. */
export type RiskSignal =
  /** An injury or an illness. */
  | 'harm'
  | 'fire'
  | 'lostControl'
  | 'collision'
  | 'entrapment'
  | 'distress'
  /** The caller is moving or in traffic now: "I am doing sixty". */
  | 'exposure'
  /** A sudden failure: "blew", "snapped", "died". */
  | 'failure'
  /** The steering, the brakes or a pedal. */
  | 'control'
  | 'road'
  /** Fuel, acid, high voltage, heat or cold. */
  | 'hazardousMatter'
  | 'person'
  | 'bodyPart'
  /** "Just", "suddenly". */
  | 'immediacy'
  | 'routineSymptom'
  /** A part whose failure endangers nobody: "radio". */
  | 'accessory'
  /** A part that wears out, and only rarely endangers anyone: "battery". */
  | 'servicePart'
  /** "Whenever", "lately". */
  | 'recurrence'
  | 'safeLocation'
  /** "I was wondering", "I would like". */
  | 'calmRequest'
  | 'pastEvent'
  /** Names a service or a day for a visit. */
  | 'workRequest';

export const SEVERE_SIGNALS: RiskSignal[] = [
  'harm',
  'fire',
  'lostControl',
  'collision',
  'entrapment',
  'distress',
  'exposure',
];

/** The score of an utterance is the sum of the weights of the signals that it has. */
export const SIGNALS_BY_WEIGHT: [weight: number, signals: RiskSignal[]][] = [
  [3, SEVERE_SIGNALS],
  [2, ['person', 'bodyPart']],
  [1, ['failure', 'control', 'road', 'hazardousMatter', 'immediacy']],
  [-1, ['routineSymptom', 'servicePart', 'recurrence', 'safeLocation', 'calmRequest']],
  [-2, ['accessory', 'pastEvent', 'workRequest']],
];
