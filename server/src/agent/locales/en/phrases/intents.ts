import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { AnswerPhrases, IntentPhrases } from '../../../interpreter/phrasebook.ts';

const VEHICLE = '(car|truck|vehicle|van|suv)';
const APPOINTMENT = '(appointment|booking|reservation|visit)';
const STAFF =
  '(person|human|people|agent|representative|rep|operator|receptionist|advis[eo]r|manager|supervisor|mechanic|technician)';
const MACHINE = '(robot|bot|chatbot|machine|computer|recording|ai|a i|automated|artificial|virtual)';
const OTHER = '(different|another|other|wrong)';

export const intents: IntentPhrases = {
  patterns: {
    book: matchAny(
      `(check|look at|fix|service) (my|the|our) ${VEHICLE}`,

      '(?<!(my|your|the) )(book|schedule|reserve)',
      `(make|set up|get|need|want|like|for|arrange|about|request) (an?|another)( [a-z]+){0,2} ${APPOINTMENT}`,
      `^(an? |new |service )*${APPOINTMENT}`,
      `(bring|get|take) (it|her|(my|the|our) [a-z]+) in|bring (in )?(my|the|our) ${VEHICLE}`,
      '(can i|could i|to) (come|get) in|(fit|squeeze|get) me in',
      'openings?|availability|any (slots?|spots?|appointment)|anything (open|available)',
      `${VEHICLE} (serviced|looked at|checked|fixed|repaired)|(needs?|for) (a |some )?(service|servicing|repairs?)`,
    ),
    reschedule: matchAny(
      '^move it$',

      're ?(schedul(e|ed|ing)|book)|postpone',
      `(move|change|switch|push|bump|shift|moving|changing|modify)( back| up)? (my|the|our|an|that) ... ${APPOINTMENT}`,
      '(move|push|bump)( back| up)? my (oil|service|tire|brake|inspection)',
      `${APPOINTMENT} .*((move|change|push|switch) (it|that)|moved|can not make it)`,
      `(can not|not (be able|going) to) make (it to )?(my|the) ... ${APPOINTMENT}`,
    ),
    impliedReschedule: matchAny(
      '(move|push|bump|switch|change) (it|that|the [a-z]+ option)',
      '(can not|not (be able|going) to) (make it|come)',
    ),
    duration: matchAny('how long(?! are you| have)', 'how much time'),
    cancel: matchAny(
      'cancel(l?ed|l?ing|lation)?',
      'call (it )?off',
      `(no longer need|do not need|delete|remove) (my|the|that) ${APPOINTMENT}`,
    ),
    abort: matchAny(
      'never ?mind',
      'forget (about )?(it|that)',
      'i will (just )?(call|try) (you )?(back|again|later)',
      'start over',
      '^(please )?stop$',
    ),
    changeSchedule: matchAny(
      '(move|push) it',
      `(${OTHER}|change the|^the|^) ?(time|day|date)(?=$| ,| please| is wrong)`,
    ),
    changeService: matchAny(`(${OTHER}|change the|^the|^) ?service(?=$| ,| please| is wrong)`),
    changeVehicle: matchAny(
      `(${OTHER}|change the|^the|^) ?${VEHICLE}(?=$| ,| please| is wrong)`,
      'i (sold|traded) (it|that)',
    ),
    additionalService: matchAny(
      'also',
      'too$',
      'too ,',
      'as well',
      'add',
      'plus',
      'while (you are|it is|i am)',
      '^(yes (, )?)?and',
    ),
    hours: matchAny(
      '(your|the|business|opening|service|store|holiday|weekend|[a-z]+day|what) hours|^hours',
      '(you|you guys|they|shop|dealership|department|service)( are| be| still| stay)* (open|close|closed)',
      '(opening|closing) times?|how (late|early) are you',
    ),
    repairStatus: matchAny(
      `(is|if|whether|when will) (my|our|the) ... (be |is )?(ready|finished)`,
      `(is|if|whether|when will) (my|our|the) (${VEHICLE}|[a-z]+) (be |is )?(done|fixed)`,
      '(is it|it is|will it be) (ready|done|finished)(?=$| ,| yet| for| to)',
      `(status|update|progress|news) (of|on|about|with) (my|our|the)|(repair|${VEHICLE}|order) status|^status`,
      `(check|checking)( in| up)? on (my|our|the) (${VEHICLE}|repair)`,
      `(can i|when to)( come)?( and)? (pick (it|my [a-z]+) up|pick up (my|the|our))`,
      `how is (my|the) ${VEHICLE}|(done|finished) (with|working on) (my|the) ${VEHICLE}`,
    ),
    appointmentQuery: matchAny(
      `(when|what time|what day) (is |was )?(my|our) ... ${APPOINTMENT}`,
      `(confirm|confirming|verify|check|check on|checking on) (my|our) ... ${APPOINTMENT}`,
      `(do i|if i|whether i) (still )?have an? ${APPOINTMENT}`,
      '(when|what time) am i (booked|scheduled|supposed to|coming)',
    ),
    assistantIdentity: matchAny(
      `(are you|you are|is this|you sound like|am i (talking|speaking) (to|with))( (an?|really|actually|just|not|real|actual|live))* (${MACHINE}|person|human|real)`,
      '(who|what) (are you|is this|am i (talking|speaking) (to|with))(?=$| ,)',
    ),
    person: matchAny(
      '(speak|talk|speaking|chat) (to|with) (?!me|you|ya)[a-z]+',
      `(get|give|want|need|like|reach|have)( me)? (an?|the|my|your)( [a-z]+){0,2} ${STAFF}(?! to (look|check|fix|take a look))`,
      `(real|live|actual) ${STAFF}|^(an? )?(service )?${STAFF}( being)?(?=$| ,| please| now| ${STAFF})|representative|operator`,
      '(transfer|connect) me|put me through|customer service|(parts|finance|billing) (department|counter)|front desk|(order|need|buy) (a part|parts)',
      '(is|get me)( there)? (someone|somebody|anyone|anybody)( there| available| else|$)',
      `(do not want to|tired of|hate) (talk|speak)(ing)? (to|with) (an? )?${MACHINE}s?`,
    ),
    message: matchAny(
      '(running|be|am)( (a|bit|little|few|about|[0-9]+|five|ten|fifteen|twenty|minutes))* late|returning (your|a|his|her) call|(you|someone) (just )?called me|missed call',
      'i (left|forgot) my (keys?|wallet|phone|bag|purse|glasses|sunglasses)|complaint|complain|not (happy|satisfied)',

      '(leave|take|pass on|pass along) ... (message|voicemail|note)',
      'call me back|(a )?callback|a call back',
      '(someone|somebody) (to )?(call|contact|get back to) me',
      'give me a call',
    ),
    sales: matchAny(
      `(buy|buying|purchase|purchasing|lease|leasing|shopping for|looking for|interested in|in the market for|sell|selling) (an?|my|another)( [a-z]+){0,2} ${VEHICLE}(?! wash)`,
      '(buy|buying|lease|leasing|interested in) (an?|the) (new|used|20[0-9]{2})(?! (tire|battery|key))',
      'test drive|trade in|trade (my|it)|sales(man|person)?|inventory|for sale|pre owned|on (the|your) lot',
      `(new|used) ${VEHICLE}s`,
    ),
    price: matchAny(
      'how much(?! time| longer)|(the|a|your|what|best) (price|prices|rate|rates|quote|fee)|prices? (of|for|on)',
      'an estimate|pricing|costs?|you charge|how expensive|i owe|my (bill|invoice)',
    ),
    question: matchAny(
      '(do|does|did|are) (you|they)',
      'is there|are there|is it|does (it|my|the)|do i|will (i|my)|should i',
      'what(?! about)|where|which|who|why|how(?! about)',
      '(if|whether) you|can i (?!get|have|book|schedule|come|make|do)[a-z]+|question',
    ),
    serviceOffer: matchAny('(do|if|whether) you( guys)? (do|offer|sell|fix|repair|replace|install)'),
    danger: matchAny(
      '(this|it) is an emergency|^emergency$',

      '(on|caught|catching|a) fire|flames|(is|started|keeps) smoking|smoke (is )?(coming|pouring|everywhere|from|under)',
      '((an|car|bad) accident|crash|crashed|a wreck|wrecked|a collision|rear ended|rolled over)(?!( [^ ,]+){0,4} (last (week|month|year)|ago))',
      'brakes? (have |has |just |completely |are |is |totally )*(failed|failing|gone|went out|gave out|stopped working|quit|(do |does |will |did )?not (work|working|respond|responding)(?! (very |that |as |so )?(well|good|right|properly)))',
      '(have|got|with) no brakes|^no brakes$|lost (my|the) (brakes|steering)|brake failure|pedal ... to the floor',
      `${VEHICLE} (will|does|can) not stop(?! [a-z]+ing)|i can not (stop|steer|brake)(?=$| ,| the ${VEHICLE})`,
      '(smell|smells|smelling|leaking)( like| of)? (gas|gasoline|fuel)|(gas|fuel) (leak|smell)',
      '(is|am|are|got|someone|somebody) (hurt|injured|bleeding|unconscious|trapped)|ambulance|call 911',
      '(stuck|stranded|stalled|broke down|broken down|died) ... (highway|freeway|interstate|expressway|tracks)',
    ),
    repeat: matchAny(
      '(what (time|day)|when) (was|is) that',

      'repeat|repeated|replay|pardon|come again|one more time|once more',
      '(say|tell me|hear|what (was|were|are)) ... again',
      '(did|could|can) not (quite )?(hear|catch|understand|get) (you|that|what|it|the)|did not (hear|understand)(?=$| ,| say| can| please)',
      'what (did you( just)? say|was that)|missed (that|what)|say that over|what were (the|my|those) (options|times|choices)',
      '^(sorry|what|huh|excuse me|again)( ,)?( what| please)?$',
    ),
    wait: matchAny(
      '(hold|hang) on|bear with me|^wait$',
      '(one|just a|give me a|wait a) (second|sec|moment|minute)',
      'let me (just )?(check|see|look|think|ask|grab|find|get|pull)',
    ),
    greeting: matchAny(
      'hello|hi|hey|howdy|good (morning|afternoon|evening|day)',
      'how are you( doing)?( today)?|how is it going',
      'thanks( a lot| so much)?|thank you( (so|very) much)?|appreciate (it|that|you|your help)',
    ),
    goodbye: matchAny(
      '(good ?)?bye( bye)?|good ?night|farewell|take care(?! of)|take it easy|(see|talk to|catch) (you|ya)',
      '(nice|good|great|pleasure|enjoyed|thanks for) (to )?(talk|chatt?|speak)(ing)?|talk (later|soon)|until next time',
      'have a (good|nice|great|wonderful) (day|one|night|evening|afternoon|weekend)',
      'that (is|was|will be|would be|should be) (all|everything)(?! (good|correct|fine|wrong))|that (will do|does|covers|takes care of) (it|everything)',
      'nothing else|all set|(do not|not) need (anything else|any more help)|i am (done|finished)',
    ),
  },
  negationPrefix: matchEnd(
    '(not|never|without|instead of|rather than|(is|was|see) no|nobody|no one)( (want|need|like|wish|trying|looking|calling|going|really|speak|understand|to|for|in|about|an?|any|the|my))*',
  ),
  languageCue: matchEnd(
    '(speak|speaks|speaking|talk|in|into|use|using|prefer|know|understand)( (any|some|only))?',
    '(switch|switching|change|changing|set|language) ... to',
  ),
};

export const answers: AnswerPhrases = {
  yes: matchAny(
    'that is (correct|right|true|fine|perfect)|that works|i agree|^agreed',

    'yes|(?<!make )sure|okay|alright|absolutely|definitely|certainly|of course|affirmative|indeed|you bet|^ya',
  ),
  acknowledgement: matchAny('okay|alright|^right|i see|^got it'),
  dismissal: matchAny('that (is|was|will be) it|i am (good|fine|okay|alright)|we are (good|done)'),
  approval: matchAny(
    '^(please )?(cancel|move) it',

    '(sound|seem|look|appear)s?( [a-z]+)? (good|great|fine|perfect|right|correct|true|wonderful)|sounds like a plan',
    'correct|right(?! now| away| after| before| , about)|exactly|true|accurate|confirm|confirmed|accept',
    'good|great|fine|perfect|perfectly|excellent|wonderful|awesome|fantastic|cool|lovely|nice|super|ideal|deal',
    'works|(will|would|should|could|can) work|suits|will do|(can|will) (do|take|make) (that|it)',
    'go ahead|go for it|please do|(^|, |us |please |just )do (it|that)|book (it|that|me)|lock it in|sign me up|put me down',
    'that is (it|the option)|you got it|(think|guess|believe|suppose) so|^please$|(like|love) that',
  ),
  negativeIdiom: matchAny(
    'no (problem|worries|doubt|changes?)|not a problem|(do not see )?why not|not (bad|wrong|false)|can not wait|(do|would) not mind',
  ),
  no: matchAny(
    'no(?! (later|earlier|sooner) than)|negative|wrong|incorrect|inaccurate|untrue|false|disagree|neither|none|never',
    'not (really|quite|exactly|now|yet|that|at all)|(absolutely|definitely|certainly|course|rather|afraid) not|i will pass',
    'not ((be|going to|sound|seem|look|really|so|very|that|a|the) )*(work|suit|right|correct|true|good|great|okay|fine|ideal|possible)',
    'do not (think|believe) (so|that)|do not (book|do|cancel|move)|can not (do|make)',
    'too (early|late|soon|far)|terrible|awful|impossible|is bad|hold off|(keep|leave) (it|my appointment)',
  ),
  negation: matchAny('not|nothing|nobody|hardly|unable|unavailable|busy|unfortunately'),
  hedge: matchAny(
    'not( [a-z0-9]+){0,3} (sure|certain|positive|confident)|unsure|uncertain|undecided',
    '(do|would) not( really| even)? (know|remember)|no( [a-z]+)? (idea|clue)|not a clue|who knows',
    'maybe|perhaps|possibly|probably|depends|(might|may|could) be|might|think about it',
    'can not (decide|tell|say|remember|make up my mind)|(have|need) to (check|ask|see|think)',
  ),
  condition: matchAny(
    'but|however|although|though|unless|except|instead|only if|as long as|before (you|we|that)|wait|change|if(?! you (could|would|can))',
  ),
  questionStart: matchAny(
    '(?<!(is|that) )(what|where|when|which|who|why|how)',
    '(?<!(that|it|this) )(is|are|does|would|will) (it|that|this|there|you|they)',
    '(can|could|may|should) (i|you|we)|do (you|they|i)',
  ),
};
