import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { IntentPhrases } from '../../../interpreter/phrasebook.ts';

const VEHICLE = '(car|truck|vehicle|van|suv)';
const APPOINTMENT = '(appointment|booking|reservation|visit)';
const STAFF =
  '(person|human|people|agent|representative|rep|operator|receptionist|advis[eo]r|manager|supervisor|mechanic|technician)';
const MACHINE = '(robot|bot|chatbot|machine|computer|recording|ai|a i|automated|artificial|virtual)';
/** An incident that is over calls for a repair and not for emergency services. */
const NOT_IN_PAST =
  '(?!( [^ ,]+){0,4} (last (night|week|weekend|month|year|[a-z]+day)|ago(?<!(minutes?|seconds?|moments?) ago)|yesterday|the other day|a while back))';
const TEXTS = '(texts|(text )?messages|(text )?reminders|sms|texting)';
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
      '(move|push|bump)( back| up)? (my|the|our) (oil|service|tire|brake (inspection|job|service)|inspection|alignment|recall)',
      `${APPOINTMENT} .*((move|change|push|switch) (it|that)|moved|can not make it)`,
      `(can not|not (be able|going) to) make (it to )?(my|the) ... ${APPOINTMENT}`,
      `instead .*my ${APPOINTMENT}|my ${APPOINTMENT} .*instead`,
    ),
    impliedReschedule: matchAny(
      '(move|push|bump|switch|change) (it|that|the [a-z]+ option)',
      '(can not|not (be able|going) to) (make it|come|get there|be there)',
      'something (has )?(came|come) up|(have|got) a conflict',
    ),
    duration: matchAny('how long(?! are you| have)', 'how much time'),
    cancel: matchAny(
      'cancel(l?ed|l?ing)?|^(a )?cancellation$',
      'call (it )?off',
      `(no longer need|not (need|be needing|be keeping)|delete|remove|scrap) (my|the|that) ${APPOINTMENT}`,
      'take (me|it) off the (schedule|books|calendar)',
    ),
    allAppointments: matchAny(
      'both|all (of )?(them|my|those|three|four)|them all|(?<=cancel )(all|everything)|^all$',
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
    correction: matchAny('^no|actually|instead|rather|forget|meant?|sorry|(make|change) (it|that)'),
    hours: matchAny(
      '(your|the|business|opening|service|store|holiday|weekend|[a-z]+day|what) hours|^hours',
      '(you|you guys|y all|yall|they|shop|dealership|department|service)( are| be| still| stay)* (open|close|closed)',
      '(opening|closing) times?|how (late|early) are you',
    ),
    repairStatus: matchAny(
      `(is|if|whether|when will) (my|our|the|[a-z]+ s) ... (be |is )?(ready|finished|good to go)`,
      `(is|if|whether|when will) (my|our|the) (${VEHICLE}|[a-z]+) ((be|is|has|been) )*(done|fixed)`,
      '(is it|it is|will it be) (ready|done|finished)(?=$| ,| yet| for| to)',
      `(status|update|progress|news) (of|on|about|with) (my|our|the)|(repair|${VEHICLE}|order) status|^status`,
      `(check|checking)( in| up)? on (my|our|the) (${VEHICLE}|repair)`,
      `(can i|when to|when i can|okay to)( come)?( and| by)* (pick (it|my [a-z]+) up|pick up (my|the|our))|come (and )?get (it|my|the)`,
      `how is (my|the) ${VEHICLE}|(done|finished) (with|working on) (my|the) ${VEHICLE}`,
      `(going on|happening|the (word|story|deal|latest)) (with|on) (my|our) ${VEHICLE}`,
      '(did|have) (you|they)( guys)? (finish|finished|fix|fixed|figured? out|find|found|(get|had) a chance)',
      `(i|we) dropped (off|... off)|(${VEHICLE}|it) (is|has been) (in (the|your) shop|there|with you)`,
      `parts? ... (come|came) in|(get|have) my ${VEHICLE} back|is my ${VEHICLE} all set`,
      'where (things|we|it) stands?|(has|did) (anybody|anyone|someone|somebody) (look|looked|check|checked|start|started)',
      '(told me|said|supposed to) ... be (done|ready|finished)|not heard (anything|back)',
      `how is it (coming|going) (with|on|along)|(${VEHICLE}|it) (going )?to be (done|ready|finished)`,
    ),
    appointmentQuery: matchAny(
      `(when|what time|what day) (is |was )?(my|our) ... ${APPOINTMENT}`,
      `(confirm|confirming|verify|verifying|check(ing)?( on)?) (my|our) ... ${APPOINTMENT}`,
      `(do i|if i|whether i) (still )?have an? ${APPOINTMENT}`,
      '(when|what time) (am i|i am) (booked|scheduled|supposed to|coming)',
      `about my ${APPOINTMENT}$|(forgot|remember|know) (what time|when) (it is|i am)`,
      '(am i|are we) still (on|booked|scheduled|good)',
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
      '(?<!hello (, )?)(is|get me)( there)? (someone|somebody|anyone|anybody)( there| available| else|$)',
      'is (?!it |that |any|some)[a-z]+ (there|around|(in|working) today)(?=$| ,| please| today)',
      `(do not want to|tired of|hate) (talk|speak)(ing)? (to|with)( [a-z]+){0,2} ${MACHINE}s?`,
    ),
    message: matchAny(
      '(leave|take|pass on|pass along) ... (message|voicemail|note)',
      'call me back|(a )?callback|a call back|give me a call',
      '(someone|somebody) (to )?(call|contact|get back to) me',
      'returning (your|a|his|her) call|(you|someone|somebody) (just )?called me|missed call',
      '(have|make|file) a complaint|to complain',
    ),
    notice: matchAny(
      '(running|be|am)( (a|an|bit|little|few|about|like|half|hour|[0-9]+|five|ten|fifteen|twenty|thirty|minutes))* (late|behind)',
      '(please|can you|could you|^|just) ?(tell (?!me |us )[a-z]+|let (?!me |us )[a-z]+( [a-z]+)? know)|have [a-z]+ (call|text|email) me',
      `(left|forgot) (my|our) (?!${VEHICLE}|(head)?lights)[a-z]+ ... (there|in (the|your)|at (the|your))`,
      'i (left|forgot) my (keys?|wallet|phone|bag|purse|glasses|sunglasses)',
      'not (happy|satisfied)|(you|guys|they|people|mechanic|technician) (scratched|damaged|dented|broke|ruined|lost|forgot|never)',
      '(over|double )?charged (me|my|twice)|(was|got|been) (over|double )?(charged|billed)|refund|receipt|copy of',
      'license plates|my (plates|tags|title|registration|paperwork)|service (records|history)|lien|payoff',
      'on file$|on file for|(update|change) my (address|phone|number|email|name)',
      'in stock|part number',
      '(stop|quit) (calling|emailing|mailing|sending ... (emails|mail|letters|flyers))|(mailing|email|call) list',
      '(call|text) me (if|when)|wait ?(ing )?list',
      'approve|authorize|(called|texted) me about|(the|an) invoice|claim number|adjuster',
      '(husband|wife|son|daughter|friend|someone else) (will be|will|is) (dropping|drop|bringing|bring|picking|pick)',
    ),
    optOut: matchAny(
      '(?<!did you )(stop|quit)( calling (and|or))? (texting|messaging|contacting)',
      `(?<!did you )(stop|quit|cancel|turn off|no more|enough with)( (sending|me|us|all|the|these|those|your))* ${TEXTS}`,
      `(not|no longer) (want|wish|need)( (to|get|receive|any|more|these|those|your|the))* ${TEXTS}`,
      '(not want you to|(?<!(you|they|guys) )(do not|never)( ever)?) (text|message|send ... (texts|messages))(?!( me| us)? (before|after|until|during|at|unless|so))( (me|us|this number))?(?=$| ,| again| any ?more| please| just| call| i| thanks?)',
      `${TEXTS} .*(want|like|need|make) (them|it|that|those)( to)? stop|${TEXTS} to stop`,
      '(take|remove) (me|my number|this number) (off|from)( (of|the|your|this))* ((text|texting|sms|contact|marketing)( message)? )?list',
      `unsubscribe(?! .*emails?)|opt (me )?out(?=$| ,| please| of ... ${TEXTS})`,
    ),
    sales: matchAny(
      `(buy|buying|purchase|purchasing|lease|leasing|shopping for|looking for|interested in|in the market for|sell|selling) (an?|my|another)( [a-z]+){0,2} ${VEHICLE}(?! wash)`,
      '(buy|buying|lease|leasing|interested in) (an?|the) (new|used|20[0-9]{2})(?! (tire|battery|key))',
      'test drive|trade in|trade (my|it)|sales(man|person)?|inventory|for sale|pre owned|on (the|your) lot',
      `(new|used) ${VEHICLE}s`,
      '(saw|seen|about|at|for|have)( (an?|the|that|any))? (used|certified)(?! (oil|tires?|parts?|mechanic|technician))',
      'to (buy|lease) (an?|another)(?!( new)? (tire|battery|key|part|set|filter|warranty))|my lease|lease (is|ends|return)',
      '(thinking (about|of)|interested in|looking at) (getting|buying|leasing) (an?|the) (new|used)(?! (tire|battery|key|set))|my trade',
    ),
    price: matchAny(
      'how much(?! time| longer)|(the|a|your|what|best) (price|prices|rate|rates|quote|fee)|prices? (of|for|on)',
      'an estimate|pricing|costs?|you charge|how expensive|i owe|my (bill|invoice)',
    ),
    question: matchAny(
      '(do|does|did|are) (you|they)',
      'is there|are there|is it|^is (my|the)|does (it|my|the)|do i|will (i|my)|should i',
      'what(?! about)|where|which|who|why|how(?! about)',
      '(if|whether) you|can i (?!get|have|book|schedule|come|make|do)[a-z]+|question',
    ),
    serviceOffer: matchAny('(do|if|whether) you( guys)? (do|offer|sell|fix|repair|replace|install)'),
    advice: matchAny(
      'what (kind|type|size|brand|weight)|how often|(any|open) recalls|is there a recall',
      'is (it|that|this) (safe|normal|covered|okay to)|when (is|was) (my|the) (next|last) (?!appointment|available|opening)[a-z]+|(am i|is it) due',
    ),
    danger: matchAny(
      '(this|it) is an emergency|^emergency$|ambulance|call 911',
      `(on|caught|catching|a) fire(?! (risk|hazard|recall|extinguisher))|flames|(${VEHICLE}|engine|hood) is burning(?! (oil|through|a lot|too))`,
      '(is|started|keeps) smoking|smoke (is )?(coming|pouring|billowing|everywhere|from|under)|(filling|filled|full) (up )?(with|of) (smoke|water|fumes)',
      `((an|car|bad) accident|(a|car) crash|(i|we|he|she|they|${VEHICLE}|just|someone|somebody) crashed|crashed (into|my|the)|a wreck|wrecked|a collision(?! (warning|alert|sensor|center|shop))|rear ended|t boned|side ?swiped|rolled over|flipped (over|the|my))${NOT_IN_PAST}`,
      `((hit|struck|clipped|(ran|slammed|smashed|plowed|swerved|slid) into) (me|us)|(got|been) hit(?! with)|pile ?up|upside down|on (its|it is) (side|roof)|hit and run|(hit|ran over) (an?|the) (deer|moose|tree|pole|wall|guard ?rail|median|pedestrian|cyclist|person|child|kid)|(hit|(ran|backed) over) (someone|somebody)|spun out)${NOT_IN_PAST}`,
      `((slid|ran|went|spun|skidded|drove) off the road|(in|into) (a|the) ditch|air ?bags? (just )?(went off|deployed))${NOT_IN_PAST}`,
      '(?<!(parking|emergency|hand) )brakes? (have |has |just |completely |are |is |totally )*(failed|failing|gone|went out|gave out|stopped working|quit|(do |does |will |did )?not (work|respond|catch|grab|hold|engag)(e|ing)?(?! (very |that |as |so )?(well|good|right|properly)))',
      '(have|got|with) no (brakes|steering)|^no brakes$|lost (my |the |all )?(brakes|steering|control)|brake failure|pedal ... to the floor',
      `${VEHICLE} (will|does|can) not (stop|slow down)(?! [a-z]+ing)|i can not (stop|steer|brake|slow)( down)?(?=$| ,| it( down)?$| the ${VEHICLE})`,
      'steering( wheel)? (just |is |has )?(locked|froze|seized) ... (driving|highway|road)|wheel (just )?(came|fell|flew) off',
      '(gas pedal|accelerator|throttle) (is |got )?(stuck|jammed)|accelerat(es|ed|ing) (by itself|on its own|on it is own)',
      '(smell|smells|smelling|leaking|pouring)( like| of)? (gas|gasoline|fuel)|(gas|gasoline|fuel) (is )?(leak|leaking|smell|pouring)|fumes|carbon monoxide',
      '(is|am|are|got|someone|somebody)( (badly|really|seriously))? (hurt|injured|bleeding|unconscious|trapped)|passed out|collapsed|fainted|a seizure|a stroke|not (breathe|breathing)|chest pains?|heart attack',
      '(baby|child|kids?|toddler|son|daughter|dog) (is |are |got )?(locked|stuck) in(side)?|locked .*(baby|child|kids?|toddler|dog) (is |are )?(still )?in(side)?',
      `(stuck|stranded|stalled|broke down|broken down|died|dead|shut (off|down)|lost power|blew out|blowout|shoulder)( [^ ,]+){0,6} (highway|freeway|interstate|expressway|turnpike|tracks|intersection|(middle|left|right|fast|center) lane|middle of the (road|street))${NOT_IN_PAST}`,
      '(press|pressing|push|pushing|pump|pumping|step|stepping|hit|hitting)( on)? the brakes? ... (nothing|not (stop|stopping|slow|slowing))',
    ),
    hazard: matchAny(
      'smoke|smoking|sparks|sparking|burning(?! (oil|through))|explo(ded|sion)|blew up',
      '(am|are|stopped|stuck|sitting) (on|at) (the )?(highway|freeway|interstate|expressway|shoulder|side of the road|i [0-9]+)|stranded|pulled over',
      'blood|dizzy|scared|police|danger|dangerous|oh (my )?god|^help help|can not (see|breathe|get out)(?=$| ,| i| the road| anything)|out of control',
      'hurts?|hurting|pain|injur[a-z]+|hit (my|our)|flood(ed|ing)?|sinking|rising water|oncoming|wrong way',
      'fender bender|other driver|(is|are) (still )?inside',
    ),
    repeat: matchAny(
      '(what (time|day)|when) (was|is) that',
      'repeat|repeated|replay|pardon|come again|(one|option) more time|once more|(speak|talk) (up|louder|slower)|slow down$',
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
      '(is this )?(the )?service department|^service( please)?$|is (anybody|anyone) there|can you hear me',
    ),
    nativeGreeting: matchAny('good (morning|afternoon|evening)'),
    wrongNumber: matchAny(
      'wrong number|(called|dialed) (you )?by (mistake|accident)|(butt|pocket) dial(ed)?',
    ),
    goodbye: matchAny(
      '(good ?)?bye( bye)?|good ?night|farewell|take care(?! of)|take it easy|(?<!(come|to|and|i|we) )(see|talk to|catch) (you|ya)',
      '(nice|good|great|pleasure|enjoyed|thanks for) (to )?(talk|chatt?|speak)(ing)?|talk (later|soon)|until next time',
      '(?<!(i|you|we) )have an? [a-z]+( rest of (your|the))? (day|one|night|evening|afternoon|weekend)|been ... (helpful|help|kind)',
      'that (is|was|will be|would be|should be) (all|everything)(?! (good|correct|fine|wrong|you))|that (will do|does|covers|takes care of) (it|everything)',
      '(?<!(have|got|is|there) )nothing else|all set|(do not|not) need (anything else|any more help)|i am (done|finished)',
      'i will (just )?(call|try) (you )?(back|again|later)',
    ),
  },
  negationPrefix: matchEnd(
    '(not|never|without|forget|skip|instead of|rather than|(is|was|see) no|nobody|no one)( (want|need|like|wish|trying|looking|calling|going|really|speak|understand|to|for|in|about|an?|any|the|my))*',
  ),
  languageCue: matchEnd(
    '(speak|speaks|speaking|talk|in|into|use|using|prefer|know|understand)( (any|some|only))?',
    '(switch|switching|change|changing|set|language) ... to',
  ),
};
