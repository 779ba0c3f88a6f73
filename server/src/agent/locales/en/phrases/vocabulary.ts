import { combineNumbers, createNumberTable, listNumbers } from '../../../interpreter/numbers.ts';
import {
  compileRewrites,
  matchAny,
  matchEnd,
  matchStart,
  splitWords,
} from '../../../interpreter/patterns.ts';
import type { IdentityPhrases, Vocabulary } from '../../../interpreter/phrasebook.ts';

const units = listNumbers('one two three four five six seven eight nine', 1);
const tens = listNumbers('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10);
const belowHundred = [
  ...units,
  ...listNumbers('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 10),
  ...combineNumbers(tens, units),
];
const ordinalUnits = listNumbers('first second third fourth fifth sixth seventh eighth ninth', 1);
const ordinals = [
  ...ordinalUnits,
  ...listNumbers(
    'tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
    10,
  ),
  ...listNumbers('twentieth thirtieth', 20, 10),
  ...combineNumbers(tens, ordinalUnits).slice(tens.length),
];

const PRONOUN_ONE = 'one(?! (oclock|p ?m|fifteen|thirty|forty|fifty)( |$))';

export const vocabulary: Vocabulary = {
  rewrites: compileRewrites({
    'uh huh|mm+ hmm+|mhm+|yea|yeah|yeap|yep|yup|yah|^(10|ten) (4|four)$': 'yes',
    '^(uh uh|nuh uh)$|nope|nah|naw|nay': 'no',
    '^no (, )?yes(?! (, )?no)': 'yes',
    '(, )?(um+|uh+|erm?|h?mm+|ah+)( ,)?': '',
    "can'?t|cannot": 'can not',
    "won'?t": 'will not',
    "ain'?t": 'is not',
    "(do|does|did|is|are|was|were|has|have|would|could|should)n'?t": '$1 not',
    "i'?m": 'i am',
    "(it|that|what|there|where|when|how|who)'?s": '$1 is',
    "(today|tomorrow|[a-z]+day)'s(?= appointment| oil| service| visit)": '$1',
    "(name|car|truck|number|today|tomorrow|[a-z]+day|morning|afternoon|nothing)'s": '$1 is',
    "([0-9:]+|two|three|four|five|seven|eight|nine|ten|eleven|noon|thirty)'s": '$1 is',
    "let'?s": 'let us',
    "(i|it|that)'?ll": '$1 will',
    "(i|that)'?d": '$1 would',
    "i'?ve": 'i have',
    "([a-z]+)'re": '$1 are',
    "([a-z]+)'ll": '$1 will',
    wanna: 'want to',
    gonna: 'going to',
    gotta: 'have to',
    dunno: 'do not know',
    'ok|okey|^o k': 'okay',
    '(?<=(yes|no|thanks|you|it) )(, )?(sir|ma.?am|man|boss|dear)$': '',
    'all right|alrighty': 'alright',
    'pls|plz': 'please',
    'appt|appointments|apointment': 'appointment',
    'tyre(s?)': 'tire$1',
    '(my|the|new|front|rear|and) breaks': '$1 brakes',
    'break (pads?|fluid|job|pedal|lights?|inspection|service)': 'brake $1',
    'mandarin|cantonese': 'chinese',
    'tonight|tonite': 'today evening',
    'this (morning|afternoon|evening)': 'today $1',
    'tmrw|tomm?orr?ow': 'tomorrow',
    'tues?': 'tuesday',
    'weds?': 'wednesday',
    'thurs?': 'thursday',
    fri: 'friday',
    'mon(?= [0-9]| at | morning| afternoon)': 'monday',
    'sat(?= [0-9]| at [0-9]| morning| afternoon)': 'saturday',
    "o'?clock|o clock": 'oclock',
    // "One" as a pronoun is no hour or minute: "that one", "the ten thirty one".
    [`(that|this|the|which|either|any|last|other|another|middle|first|second|third|need|want|book|schedule|have|get) ${PRONOUN_ONE}`]:
      '$1 option',
    [`(the( [a-z0-9:]+){1,2})(?<! (at|around|about|after|before|by|number|is)) ${PRONOUN_ONE}`]: '$1 option',
  }),
  numberTable: createNumberTable(
    [['zero', 0], ...belowHundred, ...combineNumbers([['two thousand', 2000]], belowHundred, 'and')],
    ordinals,
  ),
  numericRewrites: compileRewrites({
    '([0-9]+) (st|nd|rd|th)': '#$1',
    '(?<=[0-9] (, )?((oh|o) )*|double )(oh|o)|(?<=^|an? )(oh|o)(?= [1-9] [a-z])': '0',
    'double ([0-9])': '$1 $1',
    'triple ([0-9])': '$1 $1 $1',
    '([1-9]) hundred( and)? ([1-9][0-9])': '$1$3',
    '([1-9][0-9]?) hundred': '$1 00',
    // A pickup's series is no time of day.
    '(?<=(ram|silverado|sierra) )(?<series>[123]5) 00': '$<series>00',
    '([1-9]) thousand': '$1 000',
    'plus(?= [0-9])': '+',
    'half(?= past)': '30',
    'quarter(?= past| after| to| till?| of)': '15',
    '(?<=in )a(?= week)|a(?= week from)': '1',
    'a couple( of)?': '2',
    'a few(?= days| weeks)': '3',
    '(12 )?noon|12 midday': '12 pm',
    '(between|(?<!(move|change|switch|reschedule|push) .*)from) ([0-9:]+( [0-5][0-9])?( [ap]m| oclock)?) (and|to)(?= [0-9])':
      'after $3 until',
    'at ([0-9:]+( [0-5][0-9])?) (, )?(so|and) ... (before|after) (then|that)': '$5 $1',
    'between ([a-z]+day|now|the #[0-9]+) and': '$1 until',
    '^([1-46-9]|1[12]) to(?= [0-9])': 'after $1 until',
    '(at )?([0-9:]+( [0-5][0-9])?( [ap]m| oclock)?|[a-z]+day) (or (later|after)(?=$| ,)|onwards?)':
      'starting $2',
    '(at )?([0-9:]+( [0-5][0-9])?( [ap]m| oclock)?|[a-z]+day) (or (earlier|before)(?=$| ,)|at the latest)':
      'by $2',
  }),
  stopWords: new Set(
    splitWords(`
      a about actually after afternoon again all already alright also am an and another answer any anything appointment are
      around as at available back be because been before better book both bring but by call called calling can cancel
      car cars cell change changed check checked come could day dealership did do does doing done during either else everything totally completely quite
      fine first fix fixed for forget from full get getting give go going good got great guess guys had hang has have having
      he hello help her here hey hi him his hold how i if in instead into is it job just kind know last let like look
      looking make maybe me mean might mine mobile more morning much my name need needs never new next no none not
      nothing now number of off offer oh okay on one only option or other our out over phone please possible prefer
      provide put rather really repair repairs replace replaced replacement response right said same say schedule see service
      services serviced she should so some something sorry sort speak speaking spelled still sure take talk telephone
      tell than thank thanks that the their them then there these they thing think this those time to today tomorrow
      too truck trucks try under up urgent us vehicle vehicles very wait want wanted was we week well were what when where
      whether which while who why will with wondering work works would yes you your
    `),
  ),
  unfinishedEnding: matchEnd(
    "and|but|or|because|if|the|a(?! m)|an|my|to|for|at|of|with|about|around|after|before|between|next|i|i'm|it's|need",
    'um+|uh+|maybe|actually|well|(name|number) is|would like|i have|make it|(?<!(come|came|is|hold|hang) )on',
  ),
};

export const identity: IdentityPhrases = {
  nameIntroduction: matchAny(
    '(my|the|first|last|full|^|,) ?name (is|would be|will be)( under)?',
    '(first|last) name(?! is)',
    'surname( is)?',
  ),
  weakNameIntroduction: matchAny(
    'this is',
    '(?<=^|(hi|hello|hey) (, )?)i am',
    '(?<=(hi|hello|hey) (, )?)it is',
    'you are speaking (with|to)',
    '(my|the|s) name( as)?',
    '(it is|appointment) for',
    'under',
    'put (me |it |the contact )?(down|in)( as)?( the contact)?',
  ),
  greetingNameIntroduction: matchAny(
    '(?<=(hi|hello|hey|morning|afternoon|evening)( there)? (, )?)this is(?! [a-z]+(ing|ous|able|ent|ant|ly)( |$))',
  ),
  nameAnswerPrefix: matchAny(
    '(it|that) (is|will be|would be)',
    'i am',
    '^is',
    'call me|myself',
    'put',
    'let us (do|say)',
    'just',
    'use',
  ),
  nameRewrites: compileRewrites({
    '([a-z]) (, )?as in [a-z]+( ,)?': '$1',
    'double ([a-z])': '$1 $1',
    '(, )?((that|it) is )?(spelled|spelt)|(, )?that is(?=( [a-z]){3})': '',
    'mr|mrs|ms|mister|miss|dr|doctor|capital': '',
  }),
  ambiguousNames: new Set(['will']),
  vehiclePrefix: matchEnd('(my|our|his|her|the|an?|s)( (new|old|other))?'),
  distanceSuffix: matchStart('miles', 'kilometers', 'km'),
  shortYearPrefix: matchEnd('_+ year'),
  olderVehicle: matchAny('the (old|older|oldest)'),
  newerVehicle: matchAny('the (new|newer|newest)'),
};
