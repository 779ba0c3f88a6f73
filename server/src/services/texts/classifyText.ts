export type TextIntent = 'optOut' | 'optIn' | 'help' | 'affirmative';

const KEYWORDS: [TextIntent, string[]][] = [
  ['optOut', ['stop', 'stopall', 'quit', 'end', 'revoke', 'optout', 'cancel', 'unsubscribe', 'arret']],
  ['optIn', ['start', 'unstop']],
  ['help', ['help', 'info', 'aide']],
  ['affirmative', ['yes', 'si', 'oui']],
];

const LEADING_FILLER =
  /^(?:(?:please|pls|just|hi|hello|hey|ok|okay|and|so|i said|(?:can|could|will|would) you|i (?:want|would like|need)(?: you)? to|por favor|ya|merci de|veuillez|svp) )+/;
const TRAILING_FILLER = / (?:please|pls|now|thanks|thank you|por favor|gracias|svp|merci)$/;

/** Each must match a whole clause, so "don't stop texting me" and "don't text me before 9" are ordinary. */
const OPT_OUT_REQUESTS = [
  /^(?:stop|quit) (?:texting|messaging|contacting)(?: (?:me|us|this number|my (?:phone|number)))?(?: about .+)?$/,
  /^(?:stop|no more) (?:sending )?(?:(?:me|us|all|the|these|those|your) ){0,3}(?:texts|(?:text )?messages)$/,
  /^(?:dont|do not|never) (?:ever )?(?:text|message|contact) (?:me|us|this number)(?: (?:ever )?again| any ?more)?$/,
  /^i (?:dont|do not) want (?:to (?:get|receive) )?(?:(?:any|more|these|your) ){0,2}(?:texts|messages)(?: any ?more)?$/,
  /^(?:take|remove) (?:me|my number|this number) (?:off|from)(?: of)? (?:your|the|this)(?: \w+)? list$/,
  /^(?:unsubscribe(?: me)?|opt (?:me )?out)(?: (?:of|from) (?:\w+ )?(?:texts|messages))?$/,
  /^dej[ae]n? de (?:escribirme|(?:enviar|mandar)(?:me)? (?:mensajes|textos))$/,
  /^no (?:me escriba[ns]? mas|(?:(?:me (?:envie|mande)[ns]?|quiero) )?mas (?:mensajes|textos))$/,
  /^(?:arrete[rz]?|cesse[rz]?) de (?:mecrire|me texter|menvoyer des (?:messages|textos|sms))$/,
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

  const isOptOut =
    /^stop(?: stop)*$/.test(removeFiller(text)) || text.split(/[.,;!?\n]/).some(isOptOutRequest);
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
