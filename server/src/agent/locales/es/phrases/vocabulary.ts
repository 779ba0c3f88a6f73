import {
  combineNumbers,
  createNumberTable,
  listNumbers,
  type NumberEntry,
} from '../../../interpreter/numbers.ts';
import {
  compileRewrites,
  matchAny,
  matchEnd,
  matchStart,
  splitWords,
} from '../../../interpreter/patterns.ts';
import type { IdentityPhrases, Vocabulary } from '../../../interpreter/phrasebook.ts';

const units = listNumbers('uno dos tres cuatro cinco seis siete ocho nueve', 1);
const belowHundred = [
  ...units,
  ...listNumbers('diez once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve veinte', 10),
  ...units.map(([word, value]): NumberEntry => [`veinti${word}`, 20 + value]),
  ...combineNumbers(
    listNumbers('treinta cuarenta cincuenta sesenta setenta ochenta noventa', 30, 10),
    units,
    'y',
  ),
];
const hundreds = listNumbers(
  'ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos',
  100,
  100,
);

export const vocabulary: Vocabulary = {
  rewrites: compileRewrites({
    '(, )?(eh+|em+|mm+|ah+|pues|o sea)( ,)?|^este ,': '',
    'sip|simon que si|aja': 'si',
    'nop|nel': 'no',
    'ok|okey': 'okay',
    'porfa|porfavor': 'por favor',
    pa: 'para',
    'coche|auto|automovil|vehiculo|camioneta|troca': 'carro',
    'coches|autos|vehiculos|camionetas': 'carros',
    'neumaticos?|gomas?|cauchos?|llanta': 'llantas',
    castellano: 'espanol',
    'medio dia': 'mediodia',
    'esta (manana|tarde|noche)': 'hoy por la $1',
    setiembre: 'septiembre',
  }),
  numberTable: createNumberTable(
    [
      ['cero', 0],
      ['cien', 100],
      ...belowHundred,
      ...combineNumbers([...hundreds, ['mil novecientos', 1900], ['dos mil', 2000]], belowHundred),
    ],
    ['primero segundo tercero', 'primera segunda tercera cuarta', 'primer'].flatMap((words) =>
      listNumbers(words, 1),
    ),
  ),
  numericRewrites: compileRewrites({
    '(?<=las? )una|una?(?= (semana|dia)( |$))': '1',
    '(?<=(y|menos) )cuarto|(un )?cuarto(?= para)': '15',
    '(?<=y )media': '30',
    '(al|a|el) mediodia': 'a las 12 pm',
    'del mediodia': 'de las 12 pm',
    '([0-9]+) de las 12 pm': '$1 pm',
    '(entre|(?<!(cambiar|mover|pasar)[a-z]* .*|(despues|antes|partir) )de)( las?)? ([0-9:]+) (y|a)( las?)?(?= ([1-9]|1[0-9])( |:|$))':
      'desde las $5 hasta las',
    '(entre el|de) (lunes|martes|miercoles|jueves|viernes) (y el|a)(?! las?)': '$2 hasta',
    '(de |a )?(las? [0-9:]+) en adelante': 'desde $2',
    // Idiomatic counts of days include the current one.
    '(en|dentro de) 8 dias': 'en 1 semana',
    '(en|dentro de) 15 dias': 'en 2 semanas',
  }),
  stopWords: new Set(
    splitWords(`
      a agendar ahora ahorita al algo algun alguna alguien antes apellido aqui arreglar asi aun bien buen buena buenas
      bueno buenos cambiar cambio cancelar carro carros celular cita claro como con cual cuando cuanto de del desde
      despues dia dias dice disculpe donde el ella en entonces es esa ese eso esta estan este esto estoy favor gracias
      gustaria ha habla hablar hablo hace hacen hacer hacerle hasta hay hola hora hoy la las le les llamo llevar lo los
      manana mas me mejor mes mi mientras mis momento mucho muchas muy nada necesita necesito ni no noches nombre nos nuevo
      nuevas numero o ofrecen okay otra otro para pero perdon podria por porque prefiero pueda puede pueden puedo que
      queria quien quiero quisiera reparacion reparar revisar saber se sea semana senor senora ser seria servicio si
      sin sobre solo son soy su sus tambien tarde tardes te telefono tengo tiene tienen todo tu un una unas uno unos
      usted ustedes va ver vez voy y ya yo
    `),
  ),
  unfinishedEnding: matchEnd(
    'y|o|pero|porque|que|el|la|las|los|un|una(?<!la una)|mi|de|del|a|al|para|por|con|en|entre|eh+|este|pues|necesito|quiero|me llamo|(nombre|numero) es',
  ),
};

export const identity: IdentityPhrases = {
  nameIntroduction: matchAny(
    'me llamo',
    'mi nombre( completo)? es',
    'a nombre de',
    '(mi|el) apellido es',
    'me apellido',
  ),
  weakNameIntroduction: matchAny('soy', '(?<=^|, |hola |le )habla'),
  greetingNameIntroduction: matchAny(
    '(?<=(hola|dias|tardes|noches) (, )?)(le )?habla(?! espanol| ingles| frances)',
  ),
  nameAnswerPrefix: matchAny('^(si (, )?)?(es|con)', 'pongala? (a|como)'),
  nameRewrites: compileRewrites({
    '([a-z]) (de|como en) [a-z]+( ,)?': '$1',
    'doble ([a-z])': '$1 $1',
    '(, )?se (escribe|deletrea)': '',
    '(el |la )?(senor|senora|senorita|doctor|doctora)': '',
  }),
  ambiguousNames: new Set(),
  vehiclePrefix: matchEnd('mi|el|la|una?|del|al|nuestr[oa]'),
  distanceSuffix: matchStart('millas', 'kilometros', 'km'),
  shortYearPrefix: matchEnd('_+ (del|modelo|(del )?ano)'),
  olderVehicle: matchAny('(el|la) (mas )?(viej|viejit|antigu)[oa]'),
  newerVehicle: matchAny('(el|la) (mas )?(nuev[oa]|reciente)'),
};
