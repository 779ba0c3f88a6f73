import { matchAny } from '../../../interpreter/patterns.ts';
import type { AnswerPhrases } from '../../../interpreter/phrasebook.ts';

export const answers: AnswerPhrases = {
  // Without its accent, "sí" is also "if", which starts a clause with a verb.
  yes: matchAny(
    '(?<!(saber|ver|solo|pero|y) )si(?! (hay|tienen?|es posible|se puede|puede|pudiera|fuera))',
    'claro|okay|vale|dale|sale|por supuesto|desde luego|de acuerdo|andale|orale|afirmativo',
  ),
  acknowledgement: matchAny('okay|vale|bueno|ya veo|entiendo'),
  interjection: matchAny('(?<=^|[,_] )((ah|pues|muy|que) )*(bien|bueno|perfecto|excelente|genial|estupendo)'),
  dismissal: matchAny('asi (esta|estoy|estamos) bien|con eso'),
  politeRefusal: matchAny('^(no|nada)( [^ ]+){0,8} (gracias|muy amable)'),
  approval: matchAny(
    '^(cancel[ea]la|muevala|cambiela)',
    'correcto|exacto|exactamente|cierto|asi es|eso es|confirm(o|ado|ada|ela)|acepto|adelante|listo|hecho|^va$|^por favor$',
    'bien|bueno|perfect[oa]|excelente|genial|estupendo|me (sirve|funciona|conviene|parece|gusta|queda)|(agend|reserv|apart)[ea]l[ao]|hagalo',
    '(es[ea]|el|la) (mism[oa]|mer[oa])|(ahi|alli|alla) (estare|estoy|llego)',
  ),
  negativeIdiom: matchAny(
    'como no|por que no|no hay (problema|inconveniente)|sin problema|no esta mal|(ese dia no trabajo|no trabajo ese dia)(?<=(si|bien|perfecto) .*)',
  ),
  no: matchAny(
    'no|negativo|incorrecto|equivocad[oa]|ningun[oa]|nunca|tampoco|para nada|imposible|(esta|queda|viene) mal|(muy|demasiado) (tarde|temprano)',
    '(mantener|mantenga|conservar|dejar|deje)la|la (mantengo|dejo)',
  ),
  negation: matchAny('ni|nada|nadie|ocupad[oa]|lamentablemente'),
  cancellationReason: matchAny(
    'no (puedo|podre|voy a( poder)?|alcanzo a) (ir|llegar|asistir|llevarl[oa])( ese dia| hoy| manana| el [a-z]+)?',
    'ya no l[oa] (necesito|ocupo|tengo|voy a (necesitar|ocupar))(?! cancelar)',
    '((luego|despues) (llamo|marco)|(llamo|marco) (luego|despues))(?<=si .*)|lamentablemente',
  ),
  hedge: matchAny(
    'no (lo )?se(?=$| ,| si| que| cual| cuando| todavia| bien| la| dej[ea]me| tengo| voy| mire| es que| senor[a-z]*)|no (estoy|sabria)( muy| tan)? (segur[oa]|decir[a-z]*)|ni idea|no (me acuerdo|recuerdo)',
    'tal ?vez|quizas?|a lo mejor|puede (ser|que)|depende|posiblemente|probablemente|(tengo|tendria) que (ver|revisar|checar|preguntar|pensar)[a-z]*',
    '(ahorita|luego|despues|manana|yo) (le |les |te )?(confirmo|aviso|digo)|(lo voy a|voy a|dej[ea]me) (pensar|consultar|preguntar)[a-z]*',
  ),
  condition: matchAny(
    'pero|aunque|solo si|siempre (que|y cuando)|a menos que|excepto|mejor|antes de|cambi(e|ar)',
  ),
  questionStart: matchAny('cuanto|cuando|donde|cual|quien|a que|(^|, )que(?! bien| bueno)|tienen|hay'),
};
