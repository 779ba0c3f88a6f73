import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

const PERSON =
  '(espos[oa]|marido|mujer|mama|madre|papa|padre|(hij|nin|niet|abuel|herman|amig|novi|pasajer|perr)(it)?[oa]s?|bebe)';
const PAST =
  '(ayer|anoche|antier|(semana|mes|ano|[a-z]+es|sabado|domingo) pasad[oa]|el otro dia|hace( [^ ]+)? (dias|semanas?|mes|meses|anos?|tiempo))';
/** An incident that is over calls for a repair and not for emergency services. */
const NOT_IN_PAST = `(?!( [^ ,]+){0,4} ${PAST})`;

export const safety: SafetyPhrases = {
  danger: matchAny(
    'es una emergencia|^emergencia$|auxilio|socorro|ambulancia',
    'fuego|(?<!(riesgo|peligro) de )incendi[a-z]+|en llamas|salen llamas|lumbre|se (me )?esta quemando|(sale|saliendo|echa|echando|llen[a-z]+ de)( mucho)? humo',
    `((?<!por )accidente|accidentamos|choque|chocar|chocaron|chocamos|choco|(volc|volte|estrell|atropell)(o|e|amos|ar|aron)|(me|nos) (acaban de pegar|pegaron))${NOT_IN_PAST}`,
    `((sali|salio|salimos) (de la carretera|del camino)|en (una|la) (zanja|cuneta))${NOT_IN_PAST}`,
    'sin frenos|no (tengo|tiene) frenos|no frena(?! bien)|no puedo (frenar|parar)|no se detiene|piso el freno y (nada|no)|frenos no (funcionan|responden|sirven|agarran)(?! (muy )?bien)',
    '(fallaron|fueron|no (me )?(funcionan|responden|sirven|agarran)) los frenos|frenos fallaron',
    'acelera sol[oa]|se (me )?(pego|atoro|trabo) el (acelerador|volante)|perdi el control|se (me |le )?(salio|zafo) (la|una) (llantas|rueda)',
    '(huele|olor)( mucho| fuerte)? a gasolina|(fuga de|tirando) gasolina',
    'herid[oa]s?|lesionad[oa]s?|lastimad[oa]s?|sangrando|inconsciente|se desmayo|no (respira|puede respirar|puedo respirar)',
    '(bebe|nin[oa]s?|hij[oa]s?|perr[oa]) ... ((encerrad|atrapad)[oa]s?|se quedo a?dentro)',
    `((varad|tirad|parad|atrapad)[oa]s?|se (me )?(apago|paro|descompuso))( [^ ,]+){0,6} (autopista|carretera|freeway|vias|medio de la calle)${NOT_IN_PAST}`,
  ),
  signals: {
    harm: matchAny(
      'duele|dolor|sangre|sangra|(me|le) (quem|cort|aplast|machuc|lastim|fractur)[eo]|se (cort|aplast|machuc|lastim|fractur|electrocut)o|dio (toques|una descarga)|se trago|ahogando|gritando|tosiendo',
      `maread[oa]s?|mareos?|nauseas?|vomit[a-z]+|desmay[a-z]+|convulsion[a-z]*|infarto|un ataque|(me siento|(?<=${PERSON} )se siente)( muy)? mal|no (despierta|reacciona)|(?<=${PERSON} )no (responde|se mueve|habla)|no siento (las?|el|los)`,
    ),
    fire: matchAny(
      'humo|humea(ndo)?|chispas|chispeando|a quemado|derritiendo|derrite|al rojo vivo|ardiendo|explot[a-z]+|explosion',
    ),
    lostControl: matchAny(
      '(sin|fuera de) control|(avanza|se mueve) sol[oa]|derrapando|patinando|se (va|fue|esta yendo) (solo )?(para atras|de bajada)|no (se )?para(?=$| ,| y)|no (lo )?puedo (detener|controlar)|no veo (nada|el camino|la carretera)',
    ),
    collision: matchAny(
      '(carro|camion|trailer|autobus|moto|conductor) (me|nos) (dio|pego|golpeo|embistio|avento)|(me|nos) (estampe|estampamos|impacte|embistieron)|sac(o|aron) (del camino|de la carretera)',
      'le (pegue|di|pegamos|dimos) a una?|(fui|fuimos|cai|caimos) (a una?|al|contra|por una?)|barranco|(cayo|vino) (encima|un arbol)|atraveso',
      'venado|(me|nos) (dio|dieron)(?= por (de|a)tras| de (lado|frente)| un golpe)|se paso (el|un) (alto|semaforo|rojo)',
    ),
    entrapment: matchAny(
      `no (puedo|podemos|puede) (salir|sacarl[oa])|(esta|estaba|estoy|estamos|quedo) (a|de)(bajo|dentro)|con (el|la|los|mi|mis) ${PERSON} a?dentro|atrapad[oa]s?|prensad[oa]|se encerro`,
      'inund[a-z]+|hundiendo|agua ... (sube|subiendo|llega)|(en el|al) (rio|lago|canal|arroyo)|la corriente',
    ),
    distress: matchAny(
      'ayud(eme|enme|enos)|(^|, |favor )ayuda|miedo|policia|peligro|dios mio|(?<!freno de )emergencia|varad[oa]s?|asalt[a-z]+|pistola',
    ),
    exposure: matchAny(
      '(?<!(cuando|mientras|si) )(voy|vamos|vengo|estoy|estamos) (manejando|conduciendo|de bajada|(en|por|sobre|a un lado de|a la orilla de) (la|el|las) (autopista|carretera|freeway|acotamiento|vias))',
      'en plen[oa] (trafico|calle|avenida|curva|cruce|tormenta|carretera|autopista)|(bloqueando|tapando) (el|la|un) (trafico|calle|carril)|(pasan|vienen) (muy |bien )?(rapido|cerca|recio)|viene el tren|en el (carril|tunel)',
    ),
    failure: matchAny(
      'se (me |nos |le )?(apago|paro|murio|descompuso|trono|revento|quedo|cayo|solto|zafo|abrio|cerro|trabo|atoro|levanto|partio)|(tirad|trabad|bloquead|atorad)[oa]s?|no (avanza|se mueve|abren)|escupiendo|chorro',
      'no (me )?(responde|gira|obedece)n?|hasta el (fondo|piso)',
    ),
    control: matchAny(
      '(volante|direccion)(?= (ya )?no| se (me )?(trabo|bloqueo|solto))|frenos (ya )?(no|se|estan)|pedal|acelerador',
    ),
    road: matchAny(
      'autopista|carretera|freeway|carril|trafico|tunel|puente|cruce|rampa|vias|curva|manejando',
    ),
    hazardousMatter: matchAny(
      '(?<!(mucha|sin|de la) )gasolina|acido|escape|huele|gases|vapor(es)?|cables?|cargador|el gato|mucho (calor|frio)|congelando|hielo|nevada|desierto|a oscuras',
    ),
    person: matchAny(
      `(mi|mis|el|la|los|una?) ${PERSON}(?! (dice|dijo|me dijo|necesita|quiere|llamo|hablo|lo va|va a|y yo)( |$))(?<!de mi [a-z]+)`,
    ),
    bodyPart: matchAny(
      'cabeza|la cara|ojos?|cuello|pecho|brazos?|las? manos?|dedos?|piernas?|rodillas|el pie|costillas|piel',
    ),
    immediacy: matchAny(
      'acab(o|a|an|amos) de(?! (comprar|recibir|ver|llamar))|de (repente|pronto)|de la nada',
    ),
    routineSymptom: matchAny(
      '(rechin|chill|chirri|vibr|gote|jal|rasp|zumb|batall)(a|an|ando)|tiembla|suenan?|sonando|ruidos?|ruidito|sonido|rechinido|vibracion|fugas?|gastad[oa]s?|un poco|no (arranca|prende|enciende)|check engine|testigo',
      '(tirone|jalone|fall|patin|cascabele|golpete|parpade|gast|tard|tir)(a|an|ando)|truena|pierde|se (apaga|atora|traba|calienta|descarga|siente|oye|escucha)|parece|note',
      'no (me )?(funciona|sirve|enfria|calienta|cierra|sube|baja|carga|detecta)n?|(rot|quebrad|rayad|doblad|floj|baj|lent|suci|lis|rar|ponchad|descargad|fundid|muert|danad)[oa]s?|problemas?|otra vez|volvio',
    ),
    accessory: matchAny(
      'radio|pantalla|camara|espejo|quemacocos|limpiaparabrisas|claxon|manija|llaves?|aire|clima|calefaccion|freno de mano|focos?',
      'cambios|alternador|marcha|faros?|direccional(es)?|sensor(es)?|medidor|bocinas?|estereo|el control(?<!perdi el control)|seguros|pintura|alfombra|filtros?|bujias|bandas?|mofle|rin(es)?|defensa|balatas|amortiguadores|clavo|tornillo|bache|banqueta',
    ),
    servicePart: matchAny(
      'cajuela|cinturon|ventanas?|vidrio|bateria|pila|transmision|clutch|luz|asientos?|tablero',
    ),
    recurrence: matchAny('cuando|cada|a veces|ultimamente|siempre|seguido|desde|(en|por) las mananas'),
    safeLocation: matchAny('en (la |mi )?casa|en (el|mi) trabajo|estacionamiento|estacionad[oa]'),
    calmRequest: matchAny(
      '(necesito|necesita|ocupo|quiero|quisiera|queria|gustaria|busco|buscando)(?! ayuda)|(hablo|llamo) (para|por|porque)|pregunt[a-z]+|me llamo|mi nombre|(?<!no )(pueden?|podrian?|podemos)|por favor|gracias|disculpe|buen[oa]s|fijese|mire',
    ),
    pastEvent: matchAny(PAST),
    workRequest: matchAny(
      'cita|agendar|lunes|martes|miercoles|jueves|viernes|sabado|(?<!la )manana|llevarl[oa]|llevar (el|mi) carro|cambio de|afinacion|rotacion|alineacion|mantenimiento|servicio|recall|(revis|chequ?|arregl|cambi)(ar|arl[eoa]|en)|cuanto',
    ),
  },
  reassurance: matchAny(
    '(?<!no )(estoy|estamos|estan?)( todos)? (bien|a salvo|en (la |mi )?casa)|todos? bien',
    'nadie( esta| salio| se)? (herido|lastimado|lastimo)|no hay (heridos|peligro)|no es( una| ninguna)? emergencia|nada grave',
  ),
  harmlessWord: matchAny(
    '(arranca|prende|enciende|funciona|sirve|abre|cierra|sube|baja|revisa|checa|cambia|arregla|pone)[nr]?|haciendo|creo|escucho|oigo|trae|anda|empezo',
    '(delanter|traser|derech|izquierd|viej|vari)[oa]s?|ruedas?|lado|adelante|atras|frio|poco|veces|bastante|presion|velocidad|mecanico|taller|[a-z]',
  ),
};
