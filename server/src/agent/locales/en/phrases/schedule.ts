import {
  DAY,
  HOUR,
  matchAny,
  matchEnd,
  matchStart,
  MINUTE,
  MONTH_NUMBER,
  splitWords,
} from '../../../interpreter/patterns.ts';
import type { DatePhrases, SchedulePhrases, TimePhrases } from '../../../interpreter/phrasebook.ts';

const months = splitWords(
  'january february march april may june july august september october november december',
);
const weekdays = splitWords('monday tuesday wednesday thursday friday saturday sunday');

const MONTH = `(?<month>${months.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const WEEKDAY = `(${weekdays.join('|')})`;
const LEADING_WEEKDAY = `(${WEEKDAY} (, )?)?`;
const WEEK_PART = '((?<early>early|(beginning|start) of)|(?<late>late|end of))';
const DAY_PERIOD = '(morning|afternoon|evening|night)';

export const dates: DatePhrases = {
  months,
  weekdays,
  calendarDates: [
    matchAny(`${LEADING_WEEKDAY}(the )?#?${DAY} of ${MONTH}`),
    matchAny(`${LEADING_WEEKDAY}${MONTH} (the )?#?${DAY}(?! [ap]m)`),
    matchAny(`${LEADING_WEEKDAY}(the )?#?${DAY} ${MONTH}(?! (be|work|i)( |$))`),
    matchAny(`${LEADING_WEEKDAY}${MONTH_NUMBER}/${DAY}(/[0-9]+)?`),
    matchAny(`${LEADING_WEEKDAY}(the )?#${DAY} of (this|the|(?<nextMonth>next)) month`),
    matchAny(
      `(${LEADING_WEEKDAY}the |${WEEKDAY} |on |^)#${DAY}(?! (option|time|slot|thing|name|of all|thought|week|car|appointment))`,
    ),
  ],
  weekday: matchAny(`((?<thisWeek>this)( coming)? |(?<nextWeek>next) )?(?<weekday>${WEEKDAY})s?`),
  offsets: [
    matchAny('in (about )?((?<dayCount>[0-9]{1,2}) days?|(?<weekCount>[0-9]) weeks?)'),
    matchAny(
      `((?<dayCount>[0-9]{1,2}) days?|(?<weekCount>[0-9]) weeks?) from (now|today|(?<weekday>${WEEKDAY}))`,
    ),
  ],
  relativeDays: [
    [matchAny('(the )?day after tomorrow'), 2],
    [matchAny('tomorrow'), 1],
    [matchAny('(later )?today'), 0],
  ],
  weeks: [
    matchAny('(the )?(?<weekAfterNext>week after next)'),
    matchAny('(?<workweek>week ?days?|during the week)'),
    matchAny('(this |the |(?<nextWeek>next) )?(?<weekend>weekends?)'),
    matchAny(`(${WEEK_PART} )?(this|(?<nextWeek>next|the following|the coming)) week`),
    matchAny(`${WEEK_PART} (in )?the week`),
  ],
  wholeMonth: matchAny(
    `(in|(?<late>end of|late in)) (${MONTH}|(the|this) month)`,
    '(?<nextMonth>next) month',
  ),
};

const MERIDIEM = '( (?<am>a ?m|in the morning)| (?<pm>p ?m|in the (afternoon|evening)|at night))';
const SUFFIX = `( oclock| ish)?${MERIDIEM}?`;
/** Recognizers also write 10:30 as "1030". */
const CLOCK = `${HOUR}(([: ]|(?<!1[3-9]|2[0-3])(?=00|15|30|45))${MINUTE})?`;
/** What may follow a number that has no "am" or "o'clock". Any other word makes it a quantity: "about 2 weeks". */
const TIME_END = `(?=$| (,|_+|on|in|or|and|to|until|till|but|if|no|not|is|would|will|should|does|works?|sounds|please|thanks?|then|instead|sharp|okay|at|for|with|before|after|so|because|actually|sorry|i|my|it|that|option|available|${DAY_PERIOD})( |$))`;

export const times: TimePhrases = {
  clockTimes: [
    matchAny(`(a )?(?<minute>5|10|15|20|25|30)( minutes)? (past|after) ${HOUR}${SUFFIX}`),
    matchAny(
      `(?<!from |after )(a )?(?<minutesBefore>5|10|15|20|25)( minutes)? (to|till|til|of|before) ${HOUR}${SUFFIX}`,
    ),
    matchAny(`${HOUR} 0 (?<minute>[1-9])${SUFFIX}`),
    matchAny(`${CLOCK}( oclock| ish)?${MERIDIEM}`),
    matchAny(`${CLOCK} (oclock|ish)`),
    matchAny(`${HOUR}(:| (?=00|15|30|45))${MINUTE}`),
    matchAny(
      `(?<=(^| )(at|around|about|after|before|by|until|till|than|starting|make it|(it|option|appointment) to|_+|${DAY_PERIOD}) (like )?)${CLOCK}${TIME_END}`,
    ),
  ],
  bareHour: matchAny(`(?<!(number|option|press) )${CLOCK}${TIME_END}`),
  periods: {
    earlyAfternoon: matchAny('early (in the )?afternoon', 'right after lunch'),
    earlyMorning: matchAny(
      '(#1 thing|(?<!(too|that|so|how|bit|little) )early)( (in the )?morning)?',
      'before work',
      'when you open',
    ),
    lateMorning: matchAny('(late|later|mid) (in the )?morning'),
    evening: matchAny(
      'evenings?',
      'after (work|school)',
      '(late|later) (in the )?afternoon',
      '(late in|end of) the day',
      'night',
      '(?<!at the )latest(?= you| available| on)|as late as',
    ),
    morning: matchAny('mornings?', 'before lunch'),
    afternoon: matchAny('afternoons?', 'after lunch'),
    midday: matchAny('mid ?day', 'lunch ?(time|hour|break)?', 'middle of the day'),
  },
};

const RECENT_DAY = `(today|yesterday|${WEEKDAY}|(the|this) (weekend|week))( ${DAY_PERIOD})?`;
const DURATION =
  '((?<halfHour>(a )?half( an)? hour)|(an?|(?<count>[0-9]{1,2})) ((?<minutes>minutes)|(?<hours>hours?)|(?<days>days?)|(?<weeks>weeks?)))';
const FILLER = '( (on|at|in|for|the|this|about|around|like))*';

export const schedule: SchedulePhrases = {
  ignored: matchAny(
    `(good|nice|great) (${DAY_PERIOD}|weekend)|are you( doing)? today`,
    `(since|last|every|this past|earlier|yesterday) (${RECENT_DAY}|${DAY_PERIOD})`,
    `(started|began|noticed|came on|happened|broke|died|dropped|left|bought|brought|was (there|in|here)|came in|would not start)( (?!and|can|so|need)[a-z]+){0,4}? ${RECENT_DAY}`,
    `(start|starting|starts|squeals|squeaks|stalls|noise|cold) (in the|at) ${DAY_PERIOD}s?`,
    `keep (the |my )?(option on )?${WEEKDAY}`,
    '[0-9]+( [0-9]+)? (dollars|bucks|miles)',
    `${WEEKDAY}(?=.* cancel the other)`,
    '(it|car|truck) back (by|before) [0-9:]+( [0-9]+)?( [ap] ?m| oclock)?',
  ),
  existingAppointment: matchAny(
    `(my|(?<!(can|could|may) )i have an?) ((today|tomorrow|${WEEKDAY}|${DAY_PERIOD}|[0-9:]+|oclock|[ap]m) )+appointment`,
    `(?<!(can|could|may) )i have an appointment( (on|at|for|next|today|tomorrow|${WEEKDAY}|${DAY_PERIOD}|[0-9:]+|oclock|[ap]m))+`,
    `(?<=(move|change|switch|push|reschedule) )((my |the )?${WEEKDAY} (?!to|at|morning|afternoon)[a-z]+|(my|the) ([a-z]+ ){1,2}on ${WEEKDAY}(?= (to|at .* to) ))`,
  ),
  afterPrefix: matchEnd(`(after|past|(?<!no )later than)${FILLER}`),
  beforePrefix: matchEnd(`(before|(?<!no )(earlier|sooner) than)${FILLER}`),
  fromPrefix: matchEnd(
    `(starting( from)?|no (earlier|sooner) than|(get|am) (off|out)( of)?( work)? at)${FILLER}`,
  ),
  untilPrefix: matchEnd(
    `(until|till|til|through|thru|no later than|(?<!(come|stop|swing|drop|it) )by(?! (on|at|in|for) ))${FILLER}`,
  ),
  negationPrefix: matchEnd(
    `(not|except|other than|instead of|rather than|besides|(anything|any day|any ?time) but)${FILLER}`,
    `not (do|make|come|want|be there|be able to [a-z]+|available|free)( it)?${FILLER}`,
    `(busy|unavailable|away|out of town|i work|i am working|i am at work|have (to )?work|no good|on vacation|traveling|gone|tied up)${FILLER}`,
    `have (an? )?(meetings?|class|school|court|church|practice|(doctor|dentist)( s)? appointment)${FILLER}`,
    `(move|change|switch|reschedule|push) ... from${FILLER}`,
  ),
  negationSuffix: matchStart(
    '((does|do|will|would|is|are) )not( (be|going to|really))*( (work|good|great|possible|okay|ideal|do|suit))?',
    '(is|are) (no good|bad|out|impossible|(too|a (little|bit)( too)?|kind of|pretty) (early|late|soon|far))',
    'i (can not|am busy|am not (free|available)|work|am working|have to work)(?=$| ,| but| how| what)',
  ),
  conjunctions: new Set(['or', 'and', 'nor']),
  connectors: new Set(['at', 'on', 'in', 'of', 'the', 'around', 'about', 'maybe']),
  anyDay: matchAny('any day', '(whatever|whichever) day'),
  anyTime: matchAny('any ?time', '(whatever|whichever) time', 'all day'),
  earliest: matchAny(
    'as (soon|early|quickly) as (possible|you can|i can)|asap|a s a p|right away|right now|immediately',
    '(?<!at the )(earliest|soonest)|(#1|next) (available|opening|open)|sooner the better',
    'whenever(?! (i|it|the|my) )|whatever(?! time| day)|does not matter|do not care|flexible|no preference',
    'what (do you have|have you got|is available|is open|times)|when (can|could) (you|i)(?! pick)',
  ),
  earlier: matchAny('earlier|sooner|too (late|far)|before that'),
  later: matchAny(
    '(?<!(you|ya|call|back) )later|too (early|soon)|after that|(other|more) (times|options|slots)|what else|all you (have|got)|(nothing|anything) else',
  ),
  otherDay: matchAny(
    '(another|different|other|next|following) (day|days|date|week)',
    'later in the week',
    'not that day',
    'the day after',
  ),
  sameDay: matchAny('same (day|date)'),
  sameTime: matchAny('same time'),
  weekAfter: matchAny(
    '(the|a) week (after(?! next)|later)',
    'the following week',
    `not (this|that) (${WEEKDAY}|week|option) (, )?(but )?the (following|next|option after)( [a-z]+)?|the ${WEEKDAY} after( that)?$`,
  ),
  slotOffsets: [
    matchAny(`${DURATION} (later|back|out|(?<earlier>earlier|sooner))`),
    matchAny(`((?<!(call|come|be) )back|out|(?<earlier>up)|(it|appointment) by)( by)? ${DURATION}`),
  ],
  options: [
    matchAny('#(?<position>[1-9]) (option|choice|slot|time|appointment|car|vehicle)'),
    matchAny(
      `(?<!(on|${WEEKDAY}|${months.join('|')}) )(the |^)#(?<position>[1-9])(?=$| (,|please|is|works|sounds|would|will))`,
    ),
    matchAny('(number|option|choice) (?<position>[1-9])'),
    matchAny('the (?<last>last|later|latest|latter)(?! (time|week|name))'),
    matchAny('(?<=early .*)the (?<last>other) option'),
    matchAny('(?<last>last) option', '(?<middle>middle)(?! of)'),
    matchAny('the (earlier|earliest|former|soonest)', 'either( option)?(?=$| ,| is| works)', 'whichever'),
  ],
};
