import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

const VEHICLE = '(car|truck|vehicle|van|suv)';
const PERSON =
  '(wife|husband|mom|mother|dad|father|(grand)?(son|daughter|child|kids?|ma|pa|mother|father)|children|baby|toddler|boy|girl|(boy|girl)?friend|brother|sister|passenger|dog)';
const PAST =
  '(yesterday|last (night|week|weekend|month|year|[a-z]+day)|(days?|weeks?|months?|years?|while) (ago|back)|the other day)';
/** An incident that is over calls for a repair and not for emergency services. */
const NOT_IN_PAST = `(?!( [^ ,]+){0,4} ${PAST})`;

export const safety: SafetyPhrases = {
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
  signals: {
    harm: matchAny(
      'hurts?|hurting|(?<!a )pain|injur[a-z]+|blood|bleed(s|ing)|scalded|crushed|pinned|gashed|(got|been|is|i) (cut|burned|burnt|shocked)(?! out| off)|(burned|burnt|cut|sliced) (my|his|her)|electrocuted',
      'swallowed|choking|screaming|coughing|dizzy|drowsy|woozy|nause(a|ous|ated)|light ?headed|headaches|vomiting|throwing up|(feel|feels|feeling) (sick|faint)|(pass|black)(ed|ing)? out|numb|unresponsive|(an|of) attack',
      `(he|she|${PERSON}) (is|will|can|does) not (wak|mov|respond|answer|talk|speak|get)[a-z]*|can not feel my|not (wake|waking) up`,
    ),
    fire: matchAny(
      'smoke|smoking|smoky|sparks|sparking|burning(?! (oil|through|out))|melting|smou?ldering|sizzling|billowing|red hot|explo(ded|sion|de)|blew up|(?<!(light|icon) (is )?)glowing',
      'engulfed|ablaze|flaming|(?<!(not|to) )fire(?! (risk|hazard|recall|up))|swelling',
    ),
    lostControl: matchAny(
      'out of control|no control|by itself .*(speed|mov|driv)[a-z]*|(speed(s|ing) up|tak(es|ing) off|racing|surging) ... (by itself|on its own)|keeps (speeding|accelerating|going faster)',
      '(is|are|am|started) (rolling(?! (up|fine))|skidding|sliding|spinning|swerving|fishtailing|hydroplaning)|rolled (away|back|backwards?|down the|into|onto)',
      '(can|will) not( get it to)? (stop|slow|steer)(?! [a-z]+ing| by| in)|can not see(?=$| ,| i| and| the road| anything| where| a thing| out)',
    ),
    collision: matchAny(
      '(smacked|slammed|smashed|plowed|rammed|crashed|slid|skidded|went|drove|ran|backed(?= over)) (into|through|over|off) (an?|the|my)(?! (shop|dealership|car wash|nail|screw|pothole|bump|speed|curb|problem|issue|puddle))|collided|rammed|(run|ran|forced|pushed) ... off the road',
      '(car|truck|van|semi|bus|suv|driver|motorcycle) (just )?(hit|clipped|struck) (my|our)|(hit|struck|clipped) (an?|another|some)(?! (big )?(pothole|bump|curb|speed|nail|puddle|button))|fender bender|other driver|(came|crashed) through|(came down|fell|landed) on|air ?bags? (blew|popped)',
      '(tipped|flipped|rolled) over|totall?ed|embankment|off the road|ran (the|a) (red light|stop sign)|deer|moose',
    ),
    entrapment: matchAny(
      `can not get (out|(him|her|them) out)|(?<=(he|she|we|i|they|${PERSON}) )(is|are|am|was)( still| stuck| caught)? (inside|under|underneath|in there)|with (us|me|(my|the|our) ${PERSON}) (still )?(in|inside)`,
      'sinking|submerged|flood(ed|ing)|rising water|water ... (rising|getting higher|up to)|(in|into) (the|a) (lake|river|creek|pond|canal|water|ravine)|snowed in|(shut|locked) (him|her)self in',
    ),
    distress: matchAny(
      '(?<!(need|needs|can|could|you|some|to|your|the|for|any) )help(?! (me )?(with|out|schedule|book|find|get|set))|hurry(?<!a hurry)|oh (my )?god|scared|terrified|panicking|(?<!(parking|the|my) )emergency(?! brake)|police|danger|dangerous|stranded|break(ing)? in(to)?(?! period)|gun|knife',
    ),
    exposure: matchAny(
      '(?<!(when|whenever|while|if|time) (i|we) )(am|are)( still)? (driving(?! (an?|my|me|the|it|in to|to|over|down to|up to)( |$))|(doing|going) ([4-9][0-9]|[a-z]+ty|downhill|(really |too |so )?fast)|coming up on)',
      '(?<!(when|whenever|while|if|time) (i|we) )(am|are|stopped|stuck|sitting) (on|in|at) (the |an? )?((left|right|middle|fast|center) )?(highway|freeway|interstate|expressway|shoulder|side of the road|i [0-9]+|lane|(train |railroad )?tracks|tunnel|bridge|median|intersection)|pulled over',
      'blocking (traffic|the (road|lane|intersection)|a lane)|(cars|trucks|semis|traffic) (are |is )?([a-z]+ing (by|past|around|at)|behind)|oncoming|train is coming',
    ),
    failure: matchAny(
      'died|quit|stalled|seized|(cut|conked|gave|blew|went) out|gave way|shut (off|down)|broken? down|(lost|no) power|will not (move|go)(?! up| down| off| away)',
      'blowout|blew|shredded|burst|snapped|shattered|flew|(came|fell|popped|broke) (off|loose|open|apart)|locked|jammed|stuck|caught|hanging|spray(ed|ing)|splashed|gushing|spewing|pouring',
      '(?<=(steering|steering wheel|brakes?|pedal) )((is|are|does|do|will) not [a-z]+|stopped|(is|are) out|froze)',
    ),
    control: matchAny(
      'steering(?=( wheel)? (is (not|stuck|jammed|locked|gone|broken)|does|will|just|went|stopped|quit|locked))|(?<!(parking|emergency|hand) )brakes(?= (are (not|out)|do not|will|just|went|stopped))|pedal|throttle|accelerator',
    ),
    road: matchAny(
      'highway|freeway|interstate|expressway|turnpike|route [0-9]+|lane(?! (keep|assist|departure))|traffic(?! light)|tunnel|bridge|overpass|ramp|intersection|tracks|railroad|middle of the (road|street)|guard ?rail|cliff|miles an hour|(was|while) driving',
    ),
    hazardousMatter: matchAny(
      '(?<!out of )(gas|gasoline|fuel)(?! (mileage|cap|door|gauge|meter|light|pump|filter|economy|station|pedal))|acid|exhaust|odor|vapou?rs?|steam|hazy|wir(es?|ing)|cable|charger|jack',
      '(really|very|so|getting) hot|[a-z0-9]+ degrees|freezing|ice|in (the snow|a blizzard|a snowstorm)|desert|in the dark',
    ),
    person: matchAny(
      `(my|our|the|a)( little| old| elderly)? ${PERSON}(?! (s (?!on|in|under|not|stuck|[a-z]+ing)[a-z]+|side|seat|door|window|lock|says?|said|needs?|wants?|told|thinks?|noticed|called|drives?|asked|has an?|and i|will (be|bring|drop|pick))( |$))`,
      '(he|she|somebody|someone) is|a (man|woman|guy)|(sprayed|hit|on|at|around) (me|us)',
    ),
    bodyPart: matchAny(
      '(my|his|her|their|s) (head|face|eyes?|lips|neck|throat|chest|arms?|hands?|fingers?|legs?|foot|feet|ribs|skin)(?! (rests?|lights?|lamps?|gasket|unit|brake|free))',
    ),
    immediacy: matchAny(
      'just (?!need|want|call|wonder|notic|bought|mov|start|receiv|realiz|tried|failed|hit [0-9])([a-z]+ed|hit|blew|went|got (hit|run)|lost|broke|fell|flew|quit|came (?=off|through)[a-z]+)|suddenly|all of a sudden|out of nowhere',
    ),
    routineSymptom: matchAny(
      '(grind|squeak|squeal|screech|creak|click|clunk|tick|buzz|chirp|leak|pull|drift|streak)(s|ed|ing|y)?|(rattl|shak|vibrat|whin|whistl|hesitat|wobbl)(e|es|ed|ing|ion)|hums?|humming|noises?|noisy|sounds?|loud|rough|worn|a (little|bit)|act(s|ing) up|not start|lights? (is |are |just )?(came |comes |stays )?(on|out)|warnings?|damaged|not go (up|down)',
      '(jerk|slip|stall|sputter|shudder|knock|thump|flicker|blink|flash|peel|drip|drain|stick|overheat|blow|beep|rust|veer|crank|skip|lag|glitch)(s|ing|ping|y)|(idl|misfir|surg|puls|scrap)(e|es|ing)|los(es|ing)|dies|(shuts|cuts|turns|goes) (off|out)|smells?|feels?|seems?|noticed',
      '(not|stopped|quit) (work|working|charg(e|ing)|cool|cooling|lock|latch|close|turn(ing)? (on|over))|broken|cracked|chipped|scratch(ed)?|scraped|dent(ed)?|bent|loose|low|weak|slow|sluggish|dim|blank|dirty|bald|bad|weird|strange|funny|flat|dead|problems?|issues?|trouble|wrong|again',
    ),
    accessory: matchAny(
      'radio|screen|bluetooth|camera|mirror|(sun|moon) ?roof|wipers?|horn|handle|glove ?box|keys?|remote|(heated|power) seats?|a c|ac|air condition(er|ing)|heater|(parking|hand) brake|bulb',
      'alternator|starter|(head|tail|brake|engine|warning|dash|oil|fog) ?(lights?|lamps?)|bearing|suspension|thermostat|water pump|chip|(turn )?signals?|blinkers?|sensors?|gauges?|[a-z]*meter|monitor|display|navigation|speakers?|stereo|fob|locks?|latch|release|paint|trim|carpet|upholstery|visor|vents?|fan|defrost(er)?|heat|washer|filters?|plugs|muffler|rims?|hubcap|bumper|pads|rotors|shocks|struts|mileage|nail|screw|pothole|curb|sliding door|tire pressure',
    ),
    servicePart: matchAny(
      'trunk|tailgate|seat ?belt|window|batter(y|ies)|transmission|gears?|clutch|seats?|belts?',
    ),
    recurrence: matchAny(
      'when|whenever|any ?time|every|sometimes|lately|recently|always|often|occasionally|intermittently|since|(has|have) been|keeps|in the mornings?',
    ),
    safeLocation: matchAny('driveway|at (home|work)|my house|parking lot|parked'),
    calmRequest: matchAny(
      '(needs?|want|wanted|would like|looking for|hoping|supposed to)(?! help)|wondering|my name|this is|calling|called|(can|could|would|do|did|are) (you|i|we)|question|thanks|thank you|good (morning|afternoon|evening)',
    ),
    pastEvent: matchAny(PAST),
    workRequest: matchAny(
      'appointment|book|schedule|bring (it|my [a-z]+|the [a-z]+) in|oil change[ds]?|service|(over)?due|(squeeze|fit) me in|take a look|(mon|tues|wednes|thurs|fri|satur)day|tomorrow|next week|tune ?up|rotat(e|ed|ion)|alignment|inspection|maintenance|recall|replaced?|checked|fixed|serviced|(look|looked) at|how much',
    ),
  },
  reassurance: matchAny(
    '(we|i|everyone|everybody|they|he|she) (are|am|is)( all| both)? (fine|okay|safe|alright|good|(at )?home|parked)',
    '(nobody|no one)( is| s| was| got)? (hurt|injured|in danger)|(not an|no) emergency|nothing (like that|serious)',
  ),
  harmlessWord: matchAny(
    '(start|turn|shift|cool|open|seem|stay|act|run|go|make|look|think|show|say|take|get|tell|hear|believe|mention|order|pick|drop|test)(s|es|d|ed|ing)?',
    'front|rear|left|side|driver|passenger|backup|wheels?|air|warm|cold|hard|small|big|long|high|old|came|comes|coming|making|running|working|drive|heard|told|tried|trying',
    'several|few|couple|lot|bunch|set|pair|real|pretty|basically|probably|mainly|properly|almost|even|times|days|weeks|months?|miles|soon|night|mechanic|technician|auto|shop|reason|idea|[a-z]',
  ),
};
