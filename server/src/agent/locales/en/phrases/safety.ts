import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

export const safety: SafetyPhrases = {
  signals: {
    exposure: matchAny(
      '(?<!(when|whenever|while|if|time) (i|we) )(am|are)( still)? (driving(?! (an?|my|the|it|in to|to|over|down to|up to)( |$))|(doing|going) ([4-9][0-9]|[a-z]+ty|downhill)|coming up on)',
      'blocking (traffic|the (road|lane|intersection)|a lane)|(cars|trucks|semis|traffic) (are |is )?[a-z]+ing (by|past|around)',
      '(in|on) (the|an?) (tunnel|bridge|overpass|median|shoulder|intersection|(on |off |exit )?ramp|blizzard|snowstorm|desert)',
    ),
    breakdown: matchAny(
      'died|dead|quit|stalled|stranded|(cut|conked|gave|blew) out|shut (off|down)|broken? down|lost power|seized',
      'blowout|shredded|burst|flat|will not (start|move|go)',
    ),
    control: matchAny(
      'steering|(?<!(parking|emergency|hand) )brakes?(?! lights?)|pedal|throttle|accelerator',
    ),
    unresponsive: matchAny(
      'not (turn|respond|steer|stop|slow|mov|work)(e|ing)?|limp|locked|jammed|frozen?|seized|useless|broken?|stopped working|(is|are|going) out|(does|doing) nothing',
    ),
    runaway: matchAny(
      '(speeding up|speeds up|taking off|takes off|racing|surging) ... (by itself|on its own|not touching)|rolling (away|backwards?|down)|fishtailing|hydroplaning',
    ),
    injury: matchAny(
      'scalded|burned|burnt|crushed|pinned|gashed|(is|got|i) cut|(closed|fell|landed|rolled|dropped) ... on(to)? (my|his|her)',
    ),
    bodyPart: matchAny(
      '(my|his|her|their|s) (head|face|eyes?|neck|chest|arms?|hands?|fingers?|legs?|foot|ribs)(?! (rests?|lights?|lamps?|gasket|unit|brake))',
    ),
    fumes: matchAny('exhaust|smells?|odor|smoke|vapou?rs?'),
    illness: matchAny(
      'dizzy|drowsy|sleepy|woozy|nause(a|ous|ated)|light ?headed|headaches?|vomiting|throwing up|(feel|feels|feeling) (sick|faint)',
    ),
    heat: matchAny(
      'melting|glowing|sparks|sparking|smou?ldering|sizzling|crackling|swelling|bulging|billowing|red hot',
    ),
    fireSource: matchAny(
      '(?<!check )(hood|engine|battery|charger|wir(es?|ing))(?! (lights?|icon|symbol))|(behind|under|inside) the (dash|dashboard|seat|car)',
    ),
    impact: matchAny(
      '(smacked|slammed|smashed|plowed|rammed|crashed) into|collided|(car|truck|van|semi|bus|suv|driver|motorcycle) (just )?(hit|clipped|rammed|struck) (my|our)',
    ),
  },
  pastEvent: matchAny(
    'yesterday|last (night|week|weekend|month|year|[a-z]+day)|(days?|weeks?|months?|years?) ago|the other day|a while back|parking lot',
  ),
  complaint: matchAny('problems?|issues?|trouble|wrong with|(look|looked) at|not (work|working)'),
  workRequest: matchAny(
    'changes?|changed|replace(d|ment)?|installed|flush(ed)?|lube|lof|due|(need|want|get) ... new',
  ),
  routineWord: matchAny(
    '(grind|squeak|squeal|screech|creak|knock|click|clunk|tick|thump|buzz|chirp|leak|pull|drift|streak|flicker|stick)(s|ed|ing|y)?',
    '(rattl|shak|vibrat|whin|whistl|scrap|hesitat|idl|puls|charg|clos)(e|es|ed|ing|ion)|hums?|humming|drips?|dripping',
    '(start|turn|shift|blow|cool|open|lock|sound|seem|feel|keep|stay|act|run|go|make|need|want|look|think|show|say)(s|es|ed|ing)?',
    'noises?|noisy|rough|sluggish|worn|old|bad|shot|bald|low|weak|slow|dim|loose|broken|broke|crack(ed)?|chip(ped)?|nail|screw|flat|dead|due',
    'weird|strange|funny|odd|loud|slight(ly)?|little|bit|small|hard|warm|cold|air|problems?|issues?|trouble|wrong|properly|anymore',
    'engine|motor|steering|wheels?|doors?|windows?|sunroof|mirrors?|trunk|tailgate|horn|seats?|gauge|sensor|dash(board)?|lights?|warning|pressure',
    'radio|camera|screen|display|infotainment|bluetooth|navigation|speakers?|belt|timing|fluid|flush|set|pair|winter|summer|snow|install(ed)?|swap(ped)?|test(ed)?',
    'front|rear|left|side|driver|passenger|backup|came|comes|coming|making|running|working|stopped|drive|driving|speeds?|bumps?|rains?',
    'sometimes|lately|recently|always|since|yesterday|days|weeks|home|driveway|garage|wife|husband|drop|noon|oclock|pm|[a-z]',
    '(stall|sputter|jerk|veer|clang|blink|crank)(s|ing)?|wobbl(e|es|ing)|rubbing|damaged|electrical|stains?|fuses?|fan|thermostat|liquid|thin',
    '(notic|believ|experienc|chang|leav|mov)(e|ed|ing)|hear|heard|hearing|tends?|tried|guess|takes|gets|figure|reason|idea|mechanic|auto|shop|pass',
    'several|few|couple|lot|bunch|big|long|high|real|pretty|awful|terrible|louder|basically|probably|mainly|correctly|almost|even|every',
    'out|whenever|anytime|times|occasionally|intermittently|constantly|soon|night|months?|miles|though|however|cuz',
  ),
};
