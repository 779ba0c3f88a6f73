import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { IntentPhrases } from '../../../interpreter/phrasebook.ts';

const APPOINTMENT = '(cita|turno|reserva|reservacion|appointment)';
const STAFF =
  '(persona|humano|agente|representante|operadora?|recepcionista|asesora?|gerente|encargad[oa]|mecanico)';
const MACHINE = '(robot|bot|maquina|computadora|grabacion|inteligencia artificial)';
/** Excludes the messages that a vehicle displays. */
const TEXTS =
  '(mensajes|mensajitos|textos|recordatorios|sms)(?! (en|de|del)( el| la| mi)? (tablero|pantalla))';
/** What a caller may cancel at a dealership, besides a service appointment. */
const OTHER_BUSINESS =
  '(garantia|piezas?|partes?|refaccion(es)?|pedido|orden|suscripcion|plan|contrato|seguro|pago|compra|deposito|grua|transporte|mensajes)';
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
    need: matchAny(
      '(necesit|ocup|quier|quisier|queri|gustari|requier)[a-z]*(?! (saber|decir[a-z]*|preguntar|agradecer[a-z]*|ver como))|(le|me) (toca|hace falta|urge)|hace falta|(es|seria|era|hablo|llamo) para(?! saber| preguntar)',
      '(pueden?|podrian?|puedo)( [a-z]+)? (hacer|chec|revis|cambi|arregl|pon|rot|aline|instal|repar|agreg)[a-z]*',
      '(carta|aviso) ... (recall|campana)',
    ),
    reschedule: matchAny(
      '^(muevala|cambiela)$',
      '(reprogram|reagend|aplaz)[a-z]+|posponer(la)?',
      `(cambi|mov|muev|pas|adelant|atras|retras|recorr|modific)(ar|er|arme|erme|a|e|an|en)( (el dia|la hora|la fecha) de)? (mi|la|una|el) ${APPOINTMENT}`,
      `${APPOINTMENT} .*(cambiarla|moverla|pasarla)`,
      `no (puedo|podre|alcanzo|voy a) ... (a|para) (mi|la) ${APPOINTMENT}`,
      '(cancel|anul)[a-z]+ .*(y|pero) (hacer|pasar|poner|agendar|sacar|ir|venir|llevar)(l[oa])?',
    ),
    impliedReschedule: matchAny(
      '(cambiar|mover|pasar|recorrer|adelantar|atrasar)(me)?la|la (puedo|puede|podemos) (cambiar|mover|pasar)',
      'no (puedo|podre|voy a poder) (ir|llegar|asistir)',
      'me (surgio|salio) (algo|un)|se me (complico|presento)',
      `tengo (una )?${APPOINTMENT} .*(pero (no|me|ya no|tengo)|mejor|en (vez|lugar))|(ir|llevarl[oa]) otro dia`,
      '(la (podemos|puedo|puede) dejar|dejarla|ponerla) para',
      '(llegar|ir|venir|llevarl[oa]) ... en (vez|lugar) del?|me la (pasan?|cambian?|mueven?)',
    ),
    duration: matchAny('cuanto (tiempo|(se )?(tardan?|demoran?|dura))'),
    cancel: matchAny(
      `(cancel|anul)(ar|arme|arlas?|a|e|eme|emela|elas?|alas?|en|acion)(?! (mis?|el|la|l[oa]s|una?) ${OTHER_BUSINESS})(?<!(cobran|cargo|multa|politica) (por|de) [a-z]+)`,
      `(ya no (voy a )?(necesit|quier|ocup)(o|ar)|elimin(ar|e|a)|quit(ar|e)) (la|mi) ${APPOINTMENT}`,
      'ya no (l[oa] )?(voy a|necesito|ocupo) (llevar|traer|ir)(l[oa])?|(quit|borr)(eme|arme) de la agenda',
    ),
    allAppointments: matchAny('amb[oa]s|(?<!(a|de) )l[oa]s dos|tod[oa]s|(?<=(cancelar|cancele|anular) )todo'),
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
    correction: matchAny('^no|mejor|mas bien|en (vez|lugar|realidad)|perdon|olvid[a-z]+|quise decir'),
    hours: matchAny(
      '(su|sus|el|que|los) horarios?(?! (tienen? )?disponibles?)|^horarios?|horas de atencion',
      'abren|cierran|abre el taller|(estan?|estaran) (abiert|cerrad)os?|hasta que horas?|que horas? (empiezan|comienzan|entran|salen)|(trabajan|atienden) (el|los|hoy|manana|este)|(hoy|manana|sabados?|domingos?) (si )?(trabajan|atienden)|van a (abrir|cerrar|trabajar|estar abiertos)',
    ),
    repairStatus: matchAny(
      '(esta|estara|quedo|va a estar|este) (list[oa]|terminad[oa]|arreglad[oa])',
      'ya (terminaron|acabaron|quedo|esta mi carro)|como (va|esta|sigue) (lo de )?(mi|el|la) (carro|reparacion)',
      '(estado|estatus|noticias|avance) de (mi|la) (carro|reparacion|orden)',
      'puedo (pasar a |ir a )?(recoger|buscar|retirar)(l[oa])?|puedo (pasar|ir|venir) por (mi|el) carro',
      'que (pasa|paso|ha pasado) con (mi|el|la) carro|(les )?deje (mi|el|la) carro|(llego|llegaron) (la|las|el|los) (piezas?|partes?|refaccion(es)?|repuestos?)',
      'cuando me (l[oa] )?(entregan|dan|van a entregar)|ya (l[oa] )?(revisaron|arreglaron|checaron)',
      '(preguntar|preguntando|pregunto|saber|hablo|llamo) (por|de|sobre) mi carro|(noticias|novedad(es)?|razon) del? (mi |la )?carro|(tienen|esta) (mi carro|(ahi )?con ustedes|en (el|su) taller)',
      '(lleve|traje|llevamos) (mi|el|la) carro (hoy|ayer|antier|(en|por) la manana|temprano)|ya (estuvo|salio) (mi|el|la) carro|que le (encontraron|hallaron)',
      'como van( con)?|ya saben que',
      'cuanto le falta',
    ),
    appointmentQuery: matchAny(
      `(cuando|que hora|que dia) (es|era|tengo) (mi|la) ${APPOINTMENT}`,
      `(confirmar|verificar) mi ${APPOINTMENT}`,
      `saber si tengo (una )?${APPOINTMENT}`,
      '(para|quiero|queria|quisiera) confirmar(?! (su|el precio|la direccion))|sigue en pie|me tienen? (anotad|agendad|apuntad)[oa]',
      '(cuando|que hora|que dia) (quede|quedamos|me toca|tengo que (ir|llevar|estar))',
      'para (cuando|que dia|que hora) (quedo|es|agende|hice) (mi|la|el)',
    ),
    assistantIdentity: matchAny(
      `(eres|es usted|usted es|^es|hablo con|hablando con)( una?)? (${MACHINE}|persona|human[oa]|real)`,
      'con quien hablo|quien (eres|habla)',
    ),
    person: matchAny(
      '(hablar|comunicarme|platicar) con|se encuentra (el|la) senor[a-z]*|(pas[ea]me|comuniqueme|comunicame|(me )?(pasa|pasar|pasarme|comunica|comunicar)) (con|a un|al)|transfier[a-z]+',
      `(quiero|necesito|quisiera|con)( a)? (una?|el|la|al|mi) ${STAFF}|persona (real|de verdad)|^(una? )?${STAFF}`,
      '(servicio|atencion) al cliente|hay alguien|(departamento de|^con|^) ?(partes|refacciones|repuestos)(?=$| ,| por favor)|^(esta|se encuentra) [a-z]+( por ahi|(?<=encuentra [a-z]+))',
      `no quiero hablar con una? ${MACHINE}`,
    ),
    message: matchAny(
      '(dejar|dejarle|tomar) (un )?(mensaje|recado)',
      'me (llamen?|marquen?|devuelvan? la llamada|regresen? la llamada)|(pueden?|podrian?) llamarme|me pueden? llamar',
      'me llamaron|llamada perdida|queja|quejarme|reclamo',
    ),
    parts: matchAny(
      '(comprar|pedir|ordenar|encargar) (una?|unos|unas|dos)(?! (cita|turno|carro|grua|cambio|servicio|cotizacion|presupuesto|favor))(?!.* (instal|pong|pon)[a-z]+)',
      '(busco|necesito|ocupo) una (pieza|parte|refaccion)',
    ),
    notice: matchAny(
      '(voy|llegare|llego|voy a llegar) ... (tarde|retrasad[oa])(?<!(la|mas) tarde)',
      'dig[a]le|digales|avisele|avis(ar|arle|arles) que',
      '(deje|olvide|se me (quedo|quedaron|olvido|olvidaron)) (mi|mis|el|la|los|las) (llaves|cartera|telefono|celular|bolsa|lentes)',
      '(estoy|muy) (molest|enojad|inconforme|decepcionad)[oa]?|(rayaron|danaron|golpearon|rompieron)|mal servicio',
      'me cobraron|reembolso|recibo|copia de',
      '(mis|las) placas|el titulo|los papeles|(cambiar|actualizar) mi (direccion|telefono|numero|correo)',
      'en existencia|numero de parte',
      '(dejen de|no me) (llam(ar|arme|en)|(mand|envi)(ar|arme|en) ... (correos?|cartas))',
      'autoriz(ar|o)|aprobar|lista de espera|(manden|mandar|envien|enviar) la factura',
      `(cancelar|devolver|regresar) (mis?|el|la|l[oa]s|una?) ${OTHER_BUSINESS}(?<!mensajes)`,
      '(paso|voy|pasare|ire) ... (a recogerl[oa]|por (el|ella|el carro)$)',
    ),
    optOut: matchAny(
      `((?<!\\bno )(deje|dejen|dejar|paren) de|no me) (mand|envi)(ar|arme|e|en) ... ${TEXTS}`,
      '((?<!\\bno )(deje|dejen|dejar|paren) de|no me) (escribirme|escriban?|textearme|texteen)',
      `no (quiero|deseo|mas)( (recibir|seguir|recibiendo|que|me|manden|envien|mas|sus|los|esos))* ${TEXTS}`,
      '(darme|denme|deme) de baja(?! .*correos?)|(quit|borr|saqu)(eme|enme) de (la|su) lista(?! de espera)',
      `(hart|cansad)[oa] de (sus|los|tantos) ${TEXTS}`,
    ),
    sales: matchAny(
      '(comprar|arrendar|vender|busco|buscando|interesa|interesad[oa] en) (una?|mi|otr[oa]) carro',
      'comprar una? [a-z]+ (nuev|usad)o|prueba de manejo|ventas|vendedora?|en venta|inventario|seminuevos?|carros (nuev|usad)[oa]s',
      'vi (una?|el|la) ... en (su|la|el) (pagina|sitio|anuncio|lote)|vi (una?|el|la) ... en (internet|linea|facebook)|enganche|a cuenta|cuanto me dan por',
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
    advice: matchAny(
      'que (tipo|clase|medida|marca) de|que aceite|cada cuanto|es (seguro|normal|peligroso)|lo cubre|algun recall',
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
      '(el )?departamento de servicio|^servicio( por favor)?$|me (escucha|oye)',
    ),
    nativeGreeting: matchAny('hola|buen dia|buenos dias|buenas'),
    wrongNumber: matchAny('numero equivocado|me equivoque de numero|marque mal'),
    goodbye: matchAny(
      'adios|chao|chau|bye|hasta (luego|pronto|entonces)|(gracias|todo) (, )?hasta (el [a-z]+|manana)|nos vemos|que (tenga|pase) (una? )?(buen|bonit|lind|feliz|excelente)[a-z ]+|que le vaya [a-z ]+',
      '(es|seria|era|sera) todo(?! correcto)|nada mas(?=$| ,| gracias)|no necesito nada mas',
      '(llamo|llamare|marco) (luego|despues|mas tarde)|(luego|despues) (llamo|marco)',
    ),
  },
  negationPrefix: matchEnd(
    '(no( (la|lo|le|se))?( (quiero|necesito|deseo|es|fue|hay|hubo|esta|hablo|entiendo|voy a|vaya a))+|no (la|lo)|nadie( esta)?|sin|(mantener|mantenga|deje)(?= (el cambio|la cita))|en (vez|lugar) del?)( (un|una|el|la|los|mi|para|cambio de|bien|mucho))*',
  ),
  languageCue: matchEnd(
    'en|habla|hablas|hablan|hablo|hablar|hable|prefiero|entiendo|(cambiar|cambie|cambia|pasar) al?',
    'hablo (bien|mucho)',
  ),
};
