import {
  DAY,
  HOUR,
  matchAny,
  matchEnd,
  matchStart,
  MONTH_NUMBER,
  splitWords,
} from '../../../interpreter/patterns.ts';
import type { DatePhrases, SchedulePhrases, TimePhrases } from '../../../interpreter/phrasebook.ts';

const months = splitWords(
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
);
const weekdays = splitWords('lunes martes miercoles jueves viernes sabado domingo');

const MONTH = `(?<month>${months.join('|')})`;
const WEEKDAY = `(${weekdays.join('|')})`;
const NEXT_WEEK = '((proxima|otra|siguiente) semana|semana (que viene|que entra|proxima|entrante|siguiente))';
const NEXT_MONTH = '(?<nextMonth>proximo mes|mes que (viene|entra))';
const WEEK_PART = '((?<early>principios?|inicios?|comienzos?)|(?<late>finales|final)) de';

export const dates: DatePhrases = {
  months,
  weekdays,
  calendarDates: [
    matchAny(`(${WEEKDAY} (, )?)?#?${DAY} de ${MONTH}`),
    matchAny(`${MONTH} #?${DAY}`),
    matchAny(`${DAY}/${MONTH_NUMBER}(/[0-9]+)?`),
    matchAny(
      `(el|del|dia|${WEEKDAY}) #?${DAY}( de este mes| del ${NEXT_MONTH})?(?! (y [0-9]|de la|[ap] ?m( |$)|horario|turno|carro))`,
    ),
  ],
  weekday: matchAny(`((?<thisWeek>este) |proximo )?(?<weekday>${WEEKDAY})s?( que viene| proximo)?`),
  offsets: [matchAny('(en|dentro de) ((?<dayCount>[0-9]{1,2}) dias?|(?<weekCount>[0-9]) semanas?)')],
  relativeDays: [
    [matchAny('pasado manana'), 2],
    [matchAny('(?<!(^| )(la|media) )manana'), 1],
    [matchAny('hoy( mismo)?'), 0],
  ],
  weeks: [
    matchAny('(?<workweek>entre semana|dias? de semana)'),
    matchAny('(este |(?<nextWeek>otro) |proximo )?(?<weekend>fin(es)? de semana)'),
    matchAny(`(${WEEK_PART} (la )?)?(esta semana|(?<nextWeek>${NEXT_WEEK}))`),
    matchAny(`${WEEK_PART} (la )?semana`),
  ],
  wholeMonth: matchAny(`(en|(?<late>(fin|fines|finales) del?)) (${MONTH}|(este )?mes)`, NEXT_MONTH),
};

const MERIDIEM = '( (?<am>a ?m|(de|por|en) la (manana|madrugada))| (?<pm>p ?m|(de|por|en) la (tarde|noche)))';
const CLOCK = `${HOUR}((:| y | con | )(?<minute>[0-5][0-9]|5)| menos (?<minutesBefore>5|10|15|20|25))?( en punto| horas)?`;
/** What may follow a number that has no "las". Any other word makes it a quantity: "4 llantas". */
const TIME_END = '(?=$| (,|_+|o|por|esta|me|no|si|mejor|el|del|entonces|gracias)( |$))';

export const times: TimePhrases = {
  clockTimes: [
    matchAny(`(?<minutesBefore>5|10|15|20|25) para las? ${HOUR}${MERIDIEM}?`),
    matchAny(`(las? )?${CLOCK}${MERIDIEM}`),
    matchAny(`las? ${CLOCK}(?! (llantas|ruedas|puertas|cosas|opciones))`),
    matchAny(`(?=[0-9]+(:| y (15|30)))${CLOCK}`),
  ],
  bareHour: matchAny(`(?<!(numero|opcion) )${CLOCK}${TIME_END}`),
  periods: {
    earlyAfternoon: matchAny('(temprano (en|por)|#1 hora de) la tarde'),
    earlyMorning: matchAny(
      '((?<!(mas|muy|demasiado|tan) )(temprano|tempranito)|#1 hora)( (de|en|por) la manana)?',
      'antes del trabajo',
    ),
    lateMorning: matchAny('media manana'),
    evening: matchAny(
      '(la )?(tarde noche|noche|tardecita)',
      'despues del? (trabajo|trabajar)',
      'ultima hora',
      'final (del dia|de la tarde)',
    ),
    morning: matchAny('las? mananas?', 'antes de(l almuerzo| comer)'),
    afternoon: matchAny('las? tardes?', 'despues de(l almuerzo| comer| almorzar| la comida)'),
    midday: matchAny('mediodia', 'hora de(l almuerzo| comer| la comida)'),
  },
};

const RECENT_DAY = `(hoy|ayer|(el )?${WEEKDAY}|(el )?fin de semana)( (por|en) la (manana|tarde|noche))?`;
const DURATION =
  '((?<halfHour>media hora)|(una|(?<count>[0-9]{1,2})) ((?<minutes>minutos)|(?<hours>horas?)|(?<days>dias?)|(?<weeks>semanas?)))';
const FILLER = '( (el|la|los|a|en|por|para|este|como|eso de))*';

export const schedule: SchedulePhrases = {
  ignored: matchAny(
    `(${WEEKDAY}|fin de semana) pasado(?! manana)|todas las (mananas|tardes|noches)|buen fin de semana|buena noche|ayer (por|en) la [a-z]+`,
    `(empezo|comenzo|prendio|encendio|note|deje|arranco|ruido|falla|suena|rechinan)( (?!y|puedo|quiero)[a-z]+){0,3}? (desde )?${RECENT_DAY}`,
    '(arrancar?|prender?|encender|enciende|rechina|ruido) (por|en) las? (mananas?|noches?)',
  ),
  existingAppointment: matchAny(
    `((mi|la) cita del?|tengo (una )?cita)( (el|la|las|a|para|por|de|hoy|manana|tarde|${WEEKDAY}|[0-9:]+))+?(?=$| ,| y | pero| (para|al|a) (el|la proxima|manana|${WEEKDAY}))`,
  ),
  afterPrefix: matchEnd(`(despues del?|pasadas?|luego del?)${FILLER}`),
  beforePrefix: matchEnd(`antes del?${FILLER}`),
  fromPrefix: matchEnd(`(a partir del?|desde|salgo( del? (trabajo|trabajar))?)${FILLER}`),
  untilPrefix: matchEnd(`(hasta|a mas tardar)${FILLER}`),
  negationPrefix: matchEnd(
    `(menos|excepto|salvo|en (vez|lugar) del?|que no sea|ni|(,|pero|y|_) no)${FILLER}`,
    `(no (puedo|podre|podria|quiero|me (sirve|conviene|queda bien))( ir| venir)?|(?<!(del|no) )trabajo|(estoy|ando|estare) (ocupad[oa]|de viaje|fuera|de vacaciones)|tengo (una? )?(junta|reunion|clases?|doctor|dentista))${FILLER}`,
  ),
  negationSuffix: matchStart(
    'no( (puedo|podre|podria|me (sirve|conviene|queda|viene|funciona)))?(?! (trabajo|hay|tienen?|se|importa|esta mal))',
    '(es )?imposible',
    '(es|esta|se me hace) (muy|demasiado|un poco|algo) (tarde|temprano)',
    '(, )?sino',
    '(trabajo|estoy ocupad[oa])(?! hasta)',
  ),
  conjunctions: new Set(['o', 'u', 'y', 'ni']),
  connectors: new Set(['a', 'el', 'la', 'de', 'del', 'por', 'en', 'como', 'eso', 'sobre']),
  anyDay: matchAny('cualquier dia', 'el dia que sea'),
  anyTime: matchAny('cualquier (hora|momento|horario)', 'la hora que sea', 'todo el dia'),
  earliest: matchAny(
    'lo (antes|mas pronto|mas rapido)( posible)?|lo mas temprano|cuanto antes|ahora mismo|ahorita|de inmediato',
    'lo #1 que|#1 (cita |hora )?disponible|cuando (sea|puedan?|tengan?)|me da (igual|lo mismo)|no importa',
    'que (horas? |horarios? )?(tienen?|hay) (disponibles?|libres?)',
  ),
  earlier: matchAny('mas (temprano|pronto)|(algo|poco|nada|^) ?antes|(muy|demasiado) tarde'),
  later: matchAny(
    '(?<!llamo )mas (tarde|tardecito)|(algo|poco|nada|^) ?despues|(muy|demasiado|tan) temprano|otras (horas|opciones)|otros horarios',
  ),
  otherDay: matchAny('otro dia|otros dias|otra fecha|dia siguiente|mas adelante|ese dia no(?! trabajo)'),
  sameDay: matchAny('mismo dia'),
  sameTime: matchAny('misma hora'),
  weekAfter: matchAny(
    'semana (despues|siguiente)',
    'siguiente semana',
    `((este|ese) ${WEEKDAY} no|no (este|ese) ${WEEKDAY}) (, )?(sino )?el (otro|siguiente|proximo|que sigue)`,
  ),
  slotOffsets: [
    matchAny(`${DURATION} (mas tarde|despues|(?<earlier>mas temprano|antes))(?! de)`),
    matchAny(`((?<earlier>adelant)|atras|retras|recorr|pospon|aplaz|mov)[a-z]+( (mi|la) cita)? ${DURATION}`),
  ],
  options: [
    matchAny('#(?<position>[1-9])(?! (de|hora|que|disponible))'),
    matchAny('(numero|opcion) (?<position>[1-9])'),
    matchAny(
      '(el|la) (?<last>ultim[oa])(?! vez)',
      'del? (en )?(?<middle>medio|enmedio)',
      'cualquiera|(el|la) que sea',
      '(el|la) mas tempran[oa]',
    ),
  ],
};
