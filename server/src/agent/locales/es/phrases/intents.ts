import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { AnswerPhrases, IntentPhrases } from '../../../interpreter/phrasebook.ts';

const APPOINTMENT = '(cita|turno|reserva|reservacion)';
const STAFF =
  '(persona|humano|agente|representante|operadora?|recepcionista|asesora?|gerente|encargad[oa]|mecanico)';
const MACHINE = '(robot|bot|maquina|computadora|grabacion|inteligencia artificial)';
const CHANGE = '(otr[oa]|cambiar (el|la|de)|^el|^la|^)';

export const intents: IntentPhrases = {
  patterns: {
    book: matchAny(
      '(agend|reserv|program|apart)(ar|arme|e|eme)',
      `(hacer|sacar|pedir|solicitar|necesito|quiero|quisiera|queria|ocupo|dar|darme|da|para)( una?| otra)? ${APPOINTMENT}`,
      `^(una? )?${APPOINTMENT}`,
      '(llevar|traer|revisar|revisen|arreglar) (mi|el|la) carro|llevarl[oa]|traerl[oa]',
      'disponibilidad|(tienen?|hay) (espacio|lugar|cupo|citas?)|necesita (un )?servicio',
    ),
    reschedule: matchAny(
      '^(muevala|cambiela)$',

      '(reprogram|reagend|aplaz)[a-z]+|posponer(la)?',
      `(cambiar|mover|pasar|adelantar|atrasar|modificar)( (el dia|la hora|la fecha) de)? (mi|la|una|el) ${APPOINTMENT}`,
      `${APPOINTMENT} .*(cambiarla|moverla|pasarla)`,
      `no (puedo|podre|voy a poder) ... (a|para) (mi|la) ${APPOINTMENT}`,
    ),
    impliedReschedule: matchAny(
      '(cambiar|mover|pasar)la|la (puedo|puede|podemos) (cambiar|mover|pasar)',
      'no (puedo|podre|voy a poder) (ir|llegar|asistir)',
    ),
    duration: matchAny('cuanto (tiempo|(se )?(tardan?|demoran?|dura))'),
    cancel: matchAny(
      '(cancel|anul)(ar|arla|a|e|ela|ala|en|acion)',
      `ya no (necesito|quiero) (la|mi) ${APPOINTMENT}`,
    ),
    abort: matchAny(
      'olvid[ea]lo|dej[ea]lo( asi)?|(llamo|llamare|marco) (luego|despues|mas tarde)|(luego|despues) (llamo|marco)|empezar de nuevo',
    ),
    changeSchedule: matchAny('(cambiar|mover)la', `${CHANGE} ?(hora|horario|dia|fecha)(?=$| ,| por favor)`),
    changeService: matchAny(`${CHANGE} ?servicio(?=$| ,| por favor)`, 'servicio (diferente|equivocado)'),
    changeVehicle: matchAny(
      `${CHANGE} ?carro(?=$| ,| por favor)`,
      'carro (diferente|distinto|equivocado)',
      'l[oa] vendi',
    ),
    additionalService: matchAny(
      'tambien|ademas|de paso|aprovechando|agreg[a-z]+|anad[a-z]+',
      '^(si (, )?)?y',
    ),
    hours: matchAny(
      '(su|sus|el|que|los) horarios?(?! (tienen? )?disponibles?)|^horarios?|horas de atencion',
      'abren|cierran|abre el taller|(estan?|estaran) (abiert|cerrad)os?|hasta que hora|(trabajan|atienden) (el|los|hoy|manana)',
    ),
    repairStatus: matchAny(
      '(esta|estara|quedo|va a estar|este) (list[oa]|terminad[oa]|arreglad[oa])',
      'ya (terminaron|acabaron|quedo|esta mi carro)|como (va|esta|sigue) (mi|el|la) (carro|reparacion)',
      '(estado|estatus|noticias|avance) de (mi|la) (carro|reparacion|orden)',
      'puedo (pasar a |ir a )?(recoger|buscar|retirar)(l[oa])?|puedo pasar por (mi|el) carro',
    ),
    appointmentQuery: matchAny(
      `(cuando|que hora|que dia) (es|era|tengo) (mi|la) ${APPOINTMENT}`,
      `(confirmar|verificar) mi ${APPOINTMENT}`,
      `saber si tengo (una )?${APPOINTMENT}`,
    ),
    assistantIdentity: matchAny(
      `(eres|es usted|usted es|^es|hablo con|hablando con)( una?)? (${MACHINE}|persona|human[oa]|real)`,
      'con quien hablo|quien (eres|habla)',
    ),
    person: matchAny(
      '(hablar|comunicarme|platicar) con|(pas[ea]me|comuniqueme|comunicame|(me )?(pasa|pasar|pasarme|comunica|comunicar)) (con|a un|al)|transfier[a-z]+',
      `(quiero|necesito|quisiera|con)( a)? (una?|el|la|al|mi) ${STAFF}|persona (real|de verdad)|^(una? )?${STAFF}`,
      '(servicio|atencion) al cliente|hay alguien|departamento de (partes|refacciones|repuestos)',
      `no quiero hablar con una? ${MACHINE}`,
    ),
    message: matchAny(
      '(voy|llegare|voy a llegar)( un poco)? (tarde|retrasad[oa])|me llamaron|llamada perdida',
      '(deje|olvide) (mi|mis) (llaves|cartera|telefono|bolsa|lentes)|queja|quejarme|reclamo',

      '(dejar|dejarle|tomar) (un )?(mensaje|recado)',
      'me (llamen?|marquen?|devuelvan? la llamada|regresen? la llamada)|(pueden?|podrian?) llamarme|me pueden? llamar',
    ),
    sales: matchAny(
      '(comprar|arrendar|vender|busco|buscando|interesa|interesad[oa] en) (una?|mi|otr[oa]) carro',
      'comprar una? [a-z]+ (nuev|usad)o|prueba de manejo|ventas|vendedora?|en venta|inventario|seminuevos?|carros (nuev|usad)[oa]s',
    ),
    price: matchAny(
      'cuanto (me )?(cuestan?|costaria|cobran|sale|saldria|vale|es|seria|debo|va a costar)',
      'precios?|costos?|cotizacion|presupuesto|tarifas?|mi factura',
    ),
    question: matchAny(
      'tienen|ofrecen|aceptan|hacen|venden|hay|donde|cual|cuales|quien|cuanto tiempo|cuanto (tarda|dura)|por que|pregunta|saber si',
      '(^|, )(que|como)(?! tal| le)',
    ),
    serviceOffer: matchAny('(^|, |si |ustedes )(hacen|ofrecen|venden|arreglan|reparan|instalan)'),
    danger: matchAny(
      'es una emergencia|^emergencia$',

      'fuego|incendi[a-z]+|en llamas|se esta quemando|(sale|saliendo|echa|echando)( mucho)? humo',
      '(accidente|choque|chocaron|chocamos|choco|volco)(?!( [^ ,]+){0,3} (pasad[oa]|hace [^ ]+ (dias|semanas?|mes|meses)))',
      'sin frenos|no (tengo|tiene) frenos|no frena(?! bien)|no puedo frenar|frenos no (funcionan|responden|sirven)(?! (muy )?bien)',
      '(fallaron|fueron|no (me )?(funcionan|responden|sirven)) los frenos|frenos fallaron',
      '(huele|olor)( mucho)? a gasolina|(fuga de|tirando) gasolina|herid[oa]s?|lesionad[oa]s?|sangrando|ambulancia',
      '(varad|tirad|parad|atrapad)[oa]s? ... (autopista|carretera|freeway|vias)',
    ),
    repeat: matchAny(
      'repetir(lo|me)?|repit[ae](lo|me|melo)?',
      'no (le |lo |te )?(escuche|entendi|oi)',
      '(que|como) (dijo|dijiste|dice)',
      '^(mande|como|que|perdon|disculpe|otra vez|de nuevo)( ,)?( por favor)?$',
    ),
    wait: matchAny(
      'un (momento|momentito|segundo|segundito|minuto)|esper[ea](me)?(?<!de espera)|permitame|dej[ea]me (ver|revisar|checar|pensar|buscar)|^a ver$',
    ),
    greeting: matchAny(
      'hola|alo|buen dia|buenos dias|buenas( tardes| noches)?|como esta(?=$| ,| usted)',
      '(muchas |muchisimas |mil )?gracias|muy amable|agradezco',
    ),
    goodbye: matchAny(
      'adios|chao|chau|bye|hasta (luego|pronto|entonces)|nos vemos|que (tenga|le vaya) [a-z ]+',
      '(es|seria|era|sera) todo(?! correcto)|nada mas(?=$| ,| gracias)|no necesito nada mas',
    ),
  },
  negationPrefix: matchEnd(
    '(no( (la|lo|le|se))?( (quiero|necesito|deseo|es|fue|hay|hubo|esta|hablo|entiendo|voy a|vaya a))+|no (la|lo)|nadie( esta)?|sin|en (vez|lugar) del?)( (un|una|el|la|los|mi|para|cambio de|bien|mucho))*',
  ),
  languageCue: matchEnd(
    'en|habla|hablas|hablan|hablo|hablar|hable|prefiero|entiendo|(cambiar|cambie|cambia|pasar) al?',
    'hablo (bien|mucho)',
  ),
};

export const answers: AnswerPhrases = {
  // Without its accent, "sí" is also "if", which starts a clause with a verb.
  yes: matchAny(
    '(?<!(saber|ver|solo|pero|y) )si(?! (hay|tienen?|es posible|se puede|puede|pudiera|fuera))',
    'claro|okay|vale|dale|sale|por supuesto|desde luego|de acuerdo|andale|orale|afirmativo',
  ),
  acknowledgement: matchAny('okay|vale|bueno|ya veo|entiendo'),
  dismissal: matchAny('asi (esta|estoy|estamos) bien|con eso'),
  approval: matchAny(
    '^(cancel[ea]la|muevala|cambiela)',

    'correcto|exacto|exactamente|cierto|asi es|eso es|confirm(o|ado|ada|ela)|acepto|adelante|listo|hecho|^va$|^por favor$',
    'bien|bueno|perfect[oa]|excelente|genial|estupendo|me (sirve|funciona|conviene|parece|gusta|queda)|(agend|reserv|apart)[ea]l[ao]|hagalo',
  ),
  negativeIdiom: matchAny('como no|por que no|no hay (problema|inconveniente)|sin problema|no esta mal'),
  no: matchAny(
    'no|negativo|incorrecto|equivocad[oa]|ningun[oa]|nunca|tampoco|para nada|imposible|(esta|queda|viene) mal|(muy|demasiado) (tarde|temprano)',
  ),
  negation: matchAny('ni|nada|nadie|ocupad[oa]|lamentablemente'),
  hedge: matchAny(
    'no (lo )?se(?=$| ,| si| que| cual| cuando| todavia| bien| la)|no (estoy|sabria)( muy| tan)? (segur[oa]|decir[a-z]*)|ni idea|no (me acuerdo|recuerdo)',
    'tal ?vez|quizas?|a lo mejor|puede (ser|que)|depende|posiblemente|probablemente|(tengo|tendria) que (ver|revisar|checar|preguntar|pensar)[a-z]*',
  ),
  condition: matchAny(
    'pero|aunque|solo si|siempre (que|y cuando)|a menos que|excepto|mejor|antes de|cambi(e|ar)',
  ),
  questionStart: matchAny('cuanto|cuando|donde|cual|quien|a que|(^|, )que(?! bien| bueno)|tienen|hay'),
};
