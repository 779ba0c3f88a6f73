export type TextIntent = 'optOut' | 'optIn' | 'help' | 'affirmative';

const KEYWORDS: [TextIntent, string[]][] = [
  ['optOut', ['stop', 'stopall', 'quit', 'end', 'revoke', 'optout', 'cancel', 'unsubscribe', 'arret']],
  ['optIn', ['start', 'unstop']],
  ['help', ['help', 'info', 'aide']],
  ['affirmative', ['yes', 'si', 'oui']],
];

const LEADING_FILLER =
  /^(?:(?:please|pls|plz|just|hi|hello|hey|ok|okay|and|so|wrong number|i said|(?:can|could|will|would) you|i (?:want|would like|need)(?: you)? to|por favor|ya|merci de|veuillez|svp) )+/;
const TRAILING_FILLER =
  /(?: (?:please|pls|plz|now|thanks|thx|thank you|wrong number|por favor|gracias|svp|merci)){1,3}$/;

/** Only as the whole message, because "Stop, do not replace the rotors" is about a repair. */
const BARE_STOP = /^(?:stop(?: stop)*|arrete[rz])$/;

/** Each is tested on one clause, so "don't stop texting me" and "don't text me before 9" are ordinary. */
const OPT_OUT_REQUESTS = [
  /^(?:stop|quit) (?:calling (?:and|or) )?(?:te?xting|messaging|contacting)(?: (?:and|or) calling)?(?: (?:me|us|(?:this|my) (?:phone|number)))?(?: about .+)?$/,
  /^stop te?xting me (?:i|we) .+|^(?:i|we) (?:sold|traded|moved)\b.* stop te?xting me$/,
  /^(?:stop|quit|cancel|no more) (?:sending )?(?:(?:me|us|all|the|these|those|your) ){0,3}(?:te?xts?|(?:text )?messages)$/,
  /^(?:stop|quit) sending (?:me )?these$|^leave me alone$/,
  /^(?:dont|do not|never) (?:ever )?(?:call or )?(?:te?xt|message|contact)(?: or call)?(?: (?:me|us|this number))?(?: (?:ever )?again| any ?more)?$/,
  /^i (?:dont|do not|no longer) (?:want|wish) (?:to (?:get|receive) )?(?:(?:any|more|these|your) ){0,2}(?:texts|(?:text )?messages)(?: any ?more)?$/,
  /^(?:take (?:me|my number) off(?: of)?|remove (?:me|my number|this number)(?: from)?)(?: (?:your|the|this)(?: (?:text|texting|contact|mailing|marketing))? list)?$/,
  /^(?:unsubscribe(?: me)?|opt (?:me )?out)(?: (?:of|from) (?:\w+ )?(?:texts|messages))?$/,
  /^dej[ae]n? de (?:escribirme|(?:enviar|mandar)(?:me)? (?:mensajes|textos))$|^(?:quiero darme|denme) de baja$/,
  /^no (?:me escriba[ns]?(?: mas)?|(?:me (?:envie|mande)[ns]?|quiero|mas)(?: mas)? (?:mensajes|textos))$/,
  /^(?:arrete[rz]?|cesse[rz]?) de (?:mecrire|me texter|menvoyer des (?:messages|textos|sms))$|^desabonnez moi$/,
  /^ne (?:mecrivez plus|menvoyez plus de (?:messages|textos|sms))$/,
];

/** Returns what an inbound text asks of the system, or null for an ordinary message. */
export function classifyText(body: string): TextIntent | null {
  const text = body
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();

  const wholeMessage = text.replace(/[^\p{L}\p{N}]/gu, '');
  const keywordEntry = KEYWORDS.find(([, keywords]) => keywords.includes(wholeMessage));
  if (keywordEntry) return keywordEntry[0];

  const isOptOut = BARE_STOP.test(removeFiller(text)) || text.split(/[.,;!?\n]/).some(isOptOutRequest);
  return isOptOut ? 'optOut' : null;
}

function isOptOutRequest(clause: string): boolean {
  const request = removeFiller(clause);
  return OPT_OUT_REQUESTS.some((pattern) => pattern.test(request));
}

function removeFiller(text: string): string {
  const words = text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  return words.replace(LEADING_FILLER, '').replace(TRAILING_FILLER, '');
}
