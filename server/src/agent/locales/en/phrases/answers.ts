import { matchAny } from '../../../interpreter/patterns.ts';
import type { AnswerPhrases } from '../../../interpreter/phrasebook.ts';

export const answers: AnswerPhrases = {
  yes: matchAny(
    'that is (correct|right|true|the truth|fine|perfect)|that works|i agree|^agreed',
    'yes|(?<!make )sure|(?<!(i am|we are) )(okay|alright)|absolutely|definitely|certainly|of course|affirmative|indeed|you bet(cha)?|^ya',
    'yess+|yessir|for sure|by all means|roger that|okey dokey|okie dokie|aye|undoubtedly|^(positively|surely|totally|naturally|positive|obviously|precisely|gladly)$|^(a|one) hundred percent|^100$',
  ),
  acknowledgement: matchAny('(?<!(is|be|am|sounds|seems) )(okay|alright)|^right|i see|^got it'),
  interjection: matchAny(
    '(?<=^|[,_] )((oh|ah|well|very|really) )*(good|fine|great|perfect|excellent|wonderful|awesome|fantastic|cool|lovely|beautiful|terrific|brilliant|nice|super|ideal)',
  ),
  dismissal: matchAny('that (is|was|will be) it|i am (good|fine|okay|alright)|we are (good|done)'),
  politeRefusal: matchAny('^(no|not|nothing)( [^ ]+){0,8} (thanks|thank you|appreciate it)'),
  approval: matchAny(
    '^(please )?(cancel|move) it',
    '(sound|seem|look|appear)s?( [a-z]+)? (good|great|fine|perfect|right|correct|true|wonderful)|sounds like( a plan|(?= (it|that) (will|would) work))',
    'correct|right(?! now| away| after| before| , about)|exactly|true|accurate|confirm|confirmed|accept',
    // "I am good" declines, and "I am good with that" accepts.
    '(?<!(i am|we are) )(good|fine)|(good|fine|okay) with',
    'great|perfect|perfectly|excellent|wonderful|awesome|fantastic|cool|lovely|beautiful|terrific|brilliant|nice|super|ideal|deal',
    'works|(will|would|should|could|can) work|suits|will (have to )?do|(can|will) (do|take|make) (that|it)',
    'go ahead|go for it|please do|(^|, |us |please |just )do (it|that)|book (it|that|me)|lock it in|sign me up|put me down',
    'that is (it|the option)|you got it|(think|guess|believe|suppose) so|^please$|(like|love) that',
    '^please and',
    'go with (that|it)|count me in|^(i am in|we are on)$|happy with|checks out|spot on|a fact|valid|approved?|agreeable|acceptable|set it up|make it (so|happen)|schedule (it|that)',
    '^(it|that) is$|(i|we) will be there',
  ),
  negativeIdiom: matchAny(
    'no (problem|worries|doubt|changes?)|not a problem|(do not see )?why not|not (bad|wrong|false)|can not wait|(do|would) not mind',
    'might as well|without a doubt|(?<=(yes|fine|good|perfect|great) (, )?)i do not work (that day|then)',
  ),
  no: matchAny(
    'no(?! (later|earlier|sooner) than)|negative|wrong|incorrect|inaccurate|untrue|false|disagree|mistaken|a mistake|erroneous|invalid|decline|refuse|i doubt|^pass$|neither|none|never',
    'not (really|quite|exactly|now|yet|that|at all)|(absolutely|definitely|certainly|course|rather|afraid) not|i will pass',
    'not ((be|going to|sound|seem|look|really|so|very|that|a|the) )*(work|suit|right|correct|true|good|great|okay|fine|ideal|possible)',
    'do not (think|believe) (so|that)|do not (book|do|cancel|move)|can not (do|make)',
    'too (early|late|soon|far)|terrible|awful|impossible|is bad|hold off|let us not|(keep|leave) (it|my appointment)',
  ),
  negation: matchAny('not|nothing|nobody|hardly|unable|unavailable|busy|unfortunately'),
  cancellationReason: matchAny(
    '(can|will|am) not( (be|able|going|to))* (make it|come|coming|be there)( in)?( (on )?(that day|today|tomorrow|[a-z]+day))?(?!.* (cancel|keep))',
    '(not (be )?|no longer )(need|needing|have|own) (it|the (appointment|car|truck))(?! (to be )?cancel)',
    'i will (just )?(call|try) (you )?(back|again|later)(?<=yes .*)|unfortunately',
  ),
  hedge: matchAny(
    'not( [a-z0-9]+){0,3} (sure|certain|positive|confident)|unsure|uncertain|undecided',
    '(do|would) not( really| even)? (know|remember)|no( [a-z]+)? (idea|clue)|not a clue|who knows',
    'maybe|perhaps|possibly|probably|depends|(might|may|could) be|might(?! as well)|think about it',
    'can not (decide|tell|say|remember|make up my mind)|(have|need) to (check|ask|see|think|look|talk|find out)',
    'get back to you|let you know|check with|run (it|that) by|sleep on it',
    '^(okay|alright) (, )?so|am on the phone',
  ),
  condition: matchAny(
    'but(?! i (will |would )?also (need|want|like))|however|although|though|unless|except|instead|only if|as long as|assuming|provided|before (you|we|that)|(?<!(to|will|can) )wait|change|if(?! you (could|would|can))',
  ),
  questionStart: matchAny(
    '(?<!(is|that) )(what|where|when|which|who|why|how)',
    '(?<!(that|it|this) )(is|are|was|does|did|would|will) (it|that|this|there|you|they)',
    '(can|could|may|should) (i|you|we)|do (you|they|i)',
    'will (i|my)|does (my|the)',
    '(tell|give|send) me|let me know|(need|want|like) to know',
  ),
};
