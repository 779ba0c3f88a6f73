import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

export const safety: SafetyPhrases = {
  signals: {
    exposure: matchAny(
      '(?<!(cuando|mientras|si) )(voy|vamos|estoy|estamos) (manejando|conduciendo|de bajada)',
      'en plen[oa] (trafico|calle|avenida|curva|cruce|tormenta)|(bloqueando|tapando) (el|la|un) (trafico|calle|carril)|pasan (muy )?(rapido|cerca)',
      'en (el|la|una?) (tunel|puente|cruce|carril|rampa|acotamiento|nevada|desierto)',
    ),
    breakdown: matchAny(
      'se (me |nos |le )?(apago|paro|murio|descompuso|trono|revento|poncho)|(varad|tirad)[oa]s?|no (arranca|avanza|se mueve)',
    ),
    control: matchAny('volante|direccion|frenos?(?! de mano)|pedal|acelerador'),
    unresponsive: matchAny(
      'no (me )?(responde|gira|obedece|funciona|sirve)n?|(trabad|bloquead|atorad)[oa]s?|hasta el (fondo|piso)|no hacen? nada',
    ),
    runaway: matchAny('se (va|esta yendo) (solo )?(para atras|de bajada)|derrapando|sin control'),
    injury: matchAny(
      '(me|se|le) (quem|cort|golpe|aplast|machuc|lastim|fractur)[eo]|(cayo|cerro) (en|sobre|encima)|no pued[eo] mover',
    ),
    bodyPart: matchAny(
      'cabeza|la cara|ojos?|cuello|pecho|brazos?|las? manos?|dedos?|piernas?|el pie|costillas',
    ),
    fumes: matchAny('escape|huele|olor|humo|gases|vapor(es)?'),
    illness: matchAny(
      'maread[oa]s?|mareos?|nauseas?|vomit[a-z]+|somnolient[oa]s?|(dolor de|duele la) cabeza|(da|dando|tengo|tienen?) sueno',
    ),
    heat: matchAny('derritiendo|derrite|chispas|chispeando|al rojo vivo|ardiendo|hinchando|inflando'),
    fireSource: matchAny('cofre|capo|motor|bateria|cargador|cables?|tablero'),
    impact: matchAny(
      '(carro|camion|trailer|autobus|moto|conductor) (me|nos) (dio|pego|golpeo|embistio)|(me|nos) (estampe|estampamos|impacte|embistieron)',
    ),
  },
  pastEvent: matchAny(
    'ayer|anoche|antier|(semana|mes|ano) pasad[oa]|el otro dia|hace( [^ ]+)? (dias|semanas?|mes|meses|anos?)|estacionamiento',
  ),
  complaint: matchAny('problemas?|algo (raro|mal)|no (me )?(funciona|sirve)'),
  workRequest: matchAny('cambio de|cambi(ar|arle|en)|reemplaz(o|ar)|instalar|toca|oil change'),
  routineWord: matchAny(
    '(rechin|chill|chirri|vibr|gote|jal|tir|fall|rasp)(a|an|ando)|tiembla|suenan?|sonando|ruidos?|ruidito|sonido|rechinido|vibracion|fugas?',
    '(arranca|prende|enciende|funciona|sirve|enfria|calienta|abre|cierra|sube|baja|carga|hace|pierde|revisa|checa|cambia|arregla|pone)[nr]?|revisen|haciendo|prendio|encendio',
    '(rot|gastad|fundid|prendid|encendid|descargad|ponchad|rar|extran|nuev|viej|delanter|traser|derech|izquierd)[oa]s?|clavo|problemas?|mal|poco',
    'motor|volante|ruedas?|puertas?|ventanas?|vidrio|espejo|cajuela|claxon|asiento|sensor|tablero|luz|testigo|pantalla|radio|camara|liquido|presion',
    'cambio|lado|veces|ultimamente|desde|ayer|dias|casa|velocidad|espos[oa]|mediodia|media|[ap]m|[a-z]',
    'adelante|atras|caliente|frio|lento|tarda|floj[oa]s?|baj[oa]s?|lis[oa]s?|vuelta|girar|topes?|revisar(le|lo)|chec(ar|arle|arlo)',
    'creo|parece|escuch[oa]|oigo|oye|not[oe]|sient[oe]|trae|anda|empezo|vari[oa]s|siempre|cada|vez|bastante|fuerte|mecanico|taller',
  ),
};
