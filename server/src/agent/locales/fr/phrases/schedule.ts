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
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
);
const weekdays = splitWords('lundi mardi mercredi jeudi vendredi samedi dimanche');

const MONTH = `(?<month>${months.join('|')})`;
const WEEKDAY = `(${weekdays.join('|')})`;
const WEEK_PART = '((?<early>debut)|(?<late>fin)) de';

export const dates: DatePhrases = {
  months,
  weekdays,
  calendarDates: [
    matchAny(`(${WEEKDAY} (, )?(le )?)?#?${DAY} ${MONTH}`),
    matchAny(`${DAY}/${MONTH_NUMBER}(/[0-9]+)?`),
    matchAny(
      `(${WEEKDAY}( le)?|le|du|au) #?${DAY}( du (?<nextMonth>mois prochain))?(?! (h|[ap] ?m|creneau|choix|rendezvous|changement|entretien|peu)( |$))`,
    ),
  ],
  weekday: matchAny(`((?<thisWeek>ce) )?(?<weekday>${WEEKDAY})s?( (?<nextWeek>prochain))?`),
  offsets: [matchAny('dans ((?<dayCount>[0-9]{1,2}) jours?|(?<weekCount>[0-9]) semaines?)')],
  relativeDays: [
    [matchAny('apres demain'), 2],
    [matchAny('demain'), 1],
    [matchAny('aujourdhui'), 0],
  ],
  weeks: [
    matchAny('(?<workweek>en semaine|jours? de semaine)'),
    matchAny('(?<weekend>week ?end|(cette|la) fin de semaine)( (?<nextWeek>prochaine?))?'),
    matchAny(
      `(${WEEK_PART} (la )?)?(cette semaine|(?<nextWeek>semaine (prochaine|suivante|qui vient|d apres)))`,
    ),
    matchAny(`${WEEK_PART} (la )?semaine`),
  ],
  wholeMonth: matchAny(
    `(en|(?<late>fin( du| de)?)) (${MONTH}|mois(?! prochain))`,
    '(?<nextMonth>mois prochain)',
  ),
};

const MERIDIEM = '( (?<am>a ?m|(du|le) matin)| (?<pm>p ?m|(de |de l )?apresmidi|(du|le) soir))';

export const times: TimePhrases = {
  clockTimes: [
    matchAny(
      `(?<!(dans|pendant|depuis|prend|dure|y a) )${HOUR} h( (?<minute>[0-5][0-9]|5)| moins (?<minutesBefore>5|10|15|20|25))?${MERIDIEM}?`,
    ),
    matchAny(`${HOUR}:${MINUTE}${MERIDIEM}?`),
    matchAny(`${HOUR}( ${MINUTE})?${MERIDIEM}`),
  ],
  bareHour: matchAny(`(?<!(numero|option|choix|l|qu|les|des) )${HOUR}(?=$| (,|ou|svp)( |$))`),
  periods: {
    earlyAfternoon: matchAny('(debut (d|de|de l)|tot (en|dans|dans l)) apresmidi'),
    earlyMorning: matchAny(
      '((?<!(plus|trop|si|peu) )tot|#1 heure|de bonne heure)( le matin)?',
      'debut de (matin|journee)',
      'a l ouverture',
      'avant le travail',
    ),
    lateMorning: matchAny('(fin|milieu) (de|d) (la )?matin'),
    evening: matchAny(
      'soir|soiree',
      'fin (d|de|de l|de la) (apresmidi|journee)',
      'apres le (travail|boulot)',
    ),
    morning: matchAny('matins?'),
    afternoon: matchAny('apresmidi', 'apres (le )?(dejeuner|diner|lunch)'),
    midday: matchAny('heure du (dejeuner|diner|lunch)', 'pause dejeuner', 'milieu de (la )?journee'),
  },
};

const RECENT_DAY = `(aujourdhui|hier|${WEEKDAY}|ce week ?end)( (matin|apresmidi|soir))?`;
const DURATION =
  '((?<halfHour>une demie? heure)|(un|(?<count>[0-9]{1,2})) ((?<minutes>minutes)|(?<hours>h)|(?<days>jours?)|(?<weeks>semaines?)))';
const FILLER = '( (le|la|l|les|a|au|en|de|d|du|pour|ce|vers))*';

export const schedule: SchedulePhrases = {
  ignored: matchAny(
    `bon (matin|apresmidi|week ?end)|bonne (soiree|fin de (journee|semaine))|${WEEKDAY} (dernier|passe)|(tous les|chaque|hier) (matins?|soirs?)|depuis ${RECENT_DAY}`,
    `(commence|allume|remarque|depose|laisse|pas demarre)e?( (?!et|je)[a-z]+){0,3}? ${RECENT_DAY}`,
    '(demarre (pas|mal)|demarrer|grince|bruit) le (matin|soir)',
  ),
  existingAppointment: matchAny(
    `((mon|le) rendezvous (de|du|d)|j ai (un )?rendezvous)( le)? (aujourdhui|demain|${WEEKDAY}|(?![123] (h|jours?|semaines?))[0-9]+)( matin| apresmidi)?( a [0-9]+ h( [0-9]+)?)?`,
  ),
  afterPrefix: matchEnd(`apres${FILLER}`),
  beforePrefix: matchEnd(`(?<!(pneus?|freins?|roues?|l) )avant${FILLER}`),
  fromPrefix: matchEnd(`(a partir|des|je (finis|termine)( le travail)?)${FILLER}`),
  untilPrefix: matchEnd(`(jusqu|d ici|au plus tard)${FILLER}`),
  negationPrefix: matchEnd(
    `((?<!travaille )pas( (venir|possible|disponible|libre))?|sauf|ni|au lieu|plutot que|a part|je travaille|(suis|serai) (occupee?|prise?|absente?|en (deplacement|vacances|voyage|reunion))|j ai (une reunion|un cours|cours|le dentiste))${FILLER}`,
  ),
  negationSuffix: matchStart(
    '(, )?((je|ca|ce|c|ne|n|me|m) )*(peux|pourrai|va|convient|marche|arrange|est|suis) pas(?! mal| avant| apres)',
    '(, )?(c )?est (impossible|(trop|un peu( trop)?) (tot|tard|loin))',
    '(non|je travaille)(?=$| ,| mais| plutot)',
  ),
  conjunctions: new Set(['ou', 'et', 'ni']),
  connectors: new Set(['a', 'le', 'la', 'l', 'de', 'en', 'dans', 'vers', 'au']),
  anyDay: matchAny('n importe quel jour', 'peu importe le jour'),
  anyTime: matchAny('n importe quelle heure', 'peu importe l heure', 'toute la journee'),
  earliest: matchAny(
    '(le|au) plus (tot|vite|rapidement)( possible)?|des que (possible|vous pouvez)|tout de suite|immediatement',
    '(#1|prochaine?) (disponibilite|(creneau|rendezvous|place) (disponible|libre))|n importe quand|quand vous (voulez|pouvez)',
    'peu importe(?! l)|ca m est egal|vos disponibilites',
  ),
  earlier: matchAny('plus (tot|de bonne heure)|trop (tard|loin)|(chose|rien|^) ?avant'),
  later: matchAny(
    '(?<!(a|rappelle) )plus tard|trop tot|(chose|rien|^) ?apres|autres (heures|horaires|creneaux|choix)',
  ),
  otherDay: matchAny(
    'autre (jour|journee|date|semaine)|jour (suivant|d apres)|lendemain|(?<!travaille )pas ce jour',
  ),
  sameDay: matchAny('meme (jour|journee)'),
  sameTime: matchAny('meme heure'),
  weekAfter: matchAny(
    'semaine (d apres|suivante|plus tard)',
    `pas ce ${WEEKDAY}( ci| la)? (, )?(mais )?(le suivant|le prochain|l autre|celui d apres)`,
  ),
  slotOffsets: [
    matchAny(`(?<!(a|vers) )${DURATION} (plus tard|(?<earlier>plus tot))`),
    matchAny(
      `((?<earlier>avance|devance)|decale|repousse|reporte|retarde|deplace)[rz]( (mon|le) rendezvous)? (d|de) ${DURATION}(?! [0-9]| a )`,
    ),
  ],
  options: [
    matchAny(`#(?<position>[1-9])(?! (${months.join('|')}|heure|du))`),
    matchAny('(?<=tot .*)l (?<last>autre)'),
    matchAny('(numero|option|choix) (?<position>[1-9])'),
    matchAny(
      '(le|la) (?<last>dernier|derniere)(?! fois)',
      'du (?<middle>milieu)',
      'n importe (lequel|laquelle)',
      'le plus tot',
    ),
  ],
};
