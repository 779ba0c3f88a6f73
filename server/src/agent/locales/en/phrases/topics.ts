import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { TopicPhrases } from '../../../interpreter/phrasebook.ts';

export const topics: TopicPhrases = {
  services: {
    diagnostic: matchAny(
      'diagnos[a-z]+|troubleshoot(ing)?',
      '(check engine|engine|warning|oil|dash|dashboard|airbag) lights?|check engine',
      '(leak|leaks|leaking|leaked|dripping|burning|losing) ... oil|oil (is )?(leak[a-z]*|drip[a-z]*|stains?|pressure)',
    ),
    lights: matchAny('(head|tail|brake|fog) ?(lights?|lamps?)|bulbs?|turn signals?|blinkers?'),
    transmission: matchAny('transmission( (oil|fluid))?|gearbox|clutch|gears?'),
    oil: matchAny('oil( and)? filter|oil( changes)?|lube|lof'),
    tireRotation: matchAny('rotat(e|ing) ... tires|tires? ... (rotations?|rotated)|rotation|rotate'),
    alignment: matchAny(
      '((wheels?|tires?|front end) )?(alignments?|aligned|align)',
      '(pull|veer|drift)(s|ing)? ... (left|right|side)',
    ),
    tires: matchAny('tires?|a flat(?! battery)|puncture|tpms|balanc(e|ed|ing)|blowout'),
    brakes: matchAny('brakes?( (pads?|fluid))?|braking|rotors?|pads|calipers?|abs'),
    keys: matchAny('(key fob|keys?|fob|remote)( battery)?'),
    battery: matchAny('batter(y|ies)|jump start(ed)?|alternator'),
    filter: matchAny('((air|cabin|fuel) )*filters?'),
    climate: matchAny(
      'a c|ac|air ?con(ditioning|ditioner)?|heater|heat|heating|hvac|blow(s|ing) (hot|warm|cold)',
    ),
    coolant: matchAny('coolant|antifreeze|radiator|cooling system'),
    wipers: matchAny('(windshield )?wipers?( blades?)?'),
    glass: matchAny('windshield|windscreen|glass'),
    exhaust: matchAny('exhaust|muffler|catalytic converter'),
    suspension: matchAny('suspension|shocks|struts?'),
    recall: matchAny('(?<!(not|i) )recalls?( notice)?|(safety|service) campaign'),
    detailing: matchAny('detail|detailed|detailing|wash|washed|wax|(a|and|to) polish|cleaning|cleaned'),
    bodywork: matchAny('body ?(work|shop)|dents?|bumper|fender|scratch(es|ed)?(?! that)'),
    inspection: matchAny('inspections?|inspect|inspected|smog|emissions?|safety check|check ?up'),
    maintenance: matchAny(
      '((scheduled|regular|routine) )?maintenance|tune ?up|the usual|(mile|k|regular|routine|annual|yearly|scheduled|general|basic|full|normal|usual) service|spark ?plugs|fluids|wrench|thousand miles?|at( [a-z]+){1,2} thousand|service (light|reminder|is due)',
    ),
  },
  questions: {
    shuttle: matchAny(
      '(courtesy )?shuttles?|a (ride|lift)|rides|(drive|drop) me|take me (home|to|back)|pick me up|(way to|do i) get (home|to work)',
    ),
    loaner: matchAny(
      'loaners?|rentals?|(courtesy|loan|replacement) (cars?|vehicles?)|borrow|lend|rent|(car|something) to (use|drive)',
    ),
    dropOff: matchAny(
      '(key|night|early bird) drop|drop ?box|(drop|leave) .*(overnight|after hours|night before|[a-z]+day night|before you open|after you close|keys?)|after hours drop',
    ),
    location: matchAny(
      '(?<!(my|email) )address|located|location|directions|where (are you|you are|is (the|your) (dealership|shop|store))|how ... (get|find) (there|to you|you$)',
    ),
    waitingArea: matchAny(
      'waiting (room|area)|lounge|(can i|to) wait (there|for|while|at)|can i wait|coffee',
    ),
    wifi: matchAny('wi ?fi|internet'),
    financing: matchAny('financing|finance|payment plans?|installments'),
    payment: matchAny(
      '(credit|debit) cards?|(take|accept) (cards?|checks)|payments?( methods?)?|pay|cash|visa|mastercard|amex',
    ),
    warranty: matchAny('warrant(y|ies)|guarantee'),
    towing: matchAny('tow|towing|towed|roadside'),
    walkIn: matchAny('walk ins?|without an appointment|do i need an appointment'),
    discount: matchAny('coupons?|discounts?|specials|promotions?|deals'),
  },
  symptom: matchAny(
    '(grind|squeak|squeal|screech|knock|click|clunk|tick|hiss|thump|leak|stall|jerk|shudder|lurch|overheat|sputter|smell|pull|veer|drift|flicker)(s|ed|ing|y)?',
    '(rattl|shak|vibrat|wobbl|whin|scrap|hesitat|misfir|surg)(e|es|ed|ing|ion)|humming|dripping|slipping|slips',
    'noises?|noisy|(a|weird|strange|funny|loud|odd)( [a-z]+)? sound|act(s|ing)? (up|funny|weird)|(?<!(i|we|you|they) )messed up|rough|spongy|soft|sluggish|smoke',
    '(?<!(site|website|app|link|phones?) (is|was|does|did|would) )not (even )?(start|starting|turn|turning|crank|shift|shifting|work|working|blow|blowing|cold|cooling|charging|run|running|lock|roll|go (up|down))',
    '(it|car|truck) will not [a-z]+|will not (open|close|move)|stopped working|(hard|slow) (time )?(to )?start(ing)?|losing|(keeps|is) dying',
    'lights? (is |are |came |comes |turned |went |stays |keeps |that are )+(on|out|flashing|blinking|coming)',
    'broken|broke|cracked|damaged|dead|died|dies|stuck|flat|worn|loose|nail|blowing (hot|warm|cold)',
    // A caller who names a part is reporting something about it.
    'engine|motor|steering|axle|bearing|airbags?|doors?|window|sunroof|mirror|trunk|horn|seat|seat ?belt|gauge|sensor',
    'dashboard|dash|lights?|signal|radio|camera|pump|belt|hose|starter|thermostat|fluid|liquid|puddle',
    'screen|display|infotainment|bluetooth|navigation|speakers?|cruise control|hood|tailgate|hatch|ignition|pedal|speedometer',
    '(gas|fuel) (mileage|economy)|turn(s|ing)? over|not (feel|sound|drive|driving|seem|running) right',
    'warning|indicator|alarm|error|keeps [a-z]+ing',
    '(?<!(no|not a) )(problems?|issues?|trouble)|wrong with|(look|looked) at',
  ),
  pastServicePrefix: matchEnd('(had|did|since|after|changed|replaced|fixed)( (an?|the|my|last))+'),
};
