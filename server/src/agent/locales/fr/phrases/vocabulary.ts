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

const units = listNumbers('un deux trois quatre cinq six sept huit neuf', 1);
const belowTwenty = [
  ...units,
  ...listNumbers('onze douze treize quatorze quinze seize', 11),
  ...combineNumbers([['dix', 10]], units.slice(6)),
];
const belowHundred = [
  ...belowTwenty,
  ...combineNumbers(listNumbers('vingt trente quarante cinquante', 20, 10), units, 'et'),
  ...combineNumbers(
    [
      ['soixante', 60],
      ['quatre vingt', 80],
    ],
    belowTwenty,
    'et',
  ),
];
const hundreds = units.map(([word, value]): NumberEntry => [
  value === 1 ? 'cent' : `${word} cent`,
  value * 100,
]);

export const vocabulary: Vocabulary = {
  rewrites: compileRewrites({
    '(, )?(euh+|heu+|hum+|bah|ah+)( ,)?|ben(?= oui| non| ,)': '',
    'ouais|ouaip|ouep': 'oui',
    nan: 'non',
    'ok|okey': 'okay',
    "d[' ]?accord": 'daccord',
    "aujourd[' ]?hui": 'aujourdhui',
    "s[' ]?il (vous|te) plait|stp": 'svp',
    'rendez vous|rdv': 'rendezvous',
    "([cdjlmnst]|qu|jusqu|quelqu)'([a-z]+)": '$1 $2',
    cest: 'c est',
    jai: 'j ai',
    'apres midis?|aprem': 'apresmidi',
    'avant midi|matinee': 'matin',
    'auto|automobile|vehicule|char|camion|camionnette|bagnole': 'voiture',
    'autos|vehicules': 'voitures',
    'ce(?:t|tte)? (matin|apresmidi|soir)': 'aujourdhui $1',
    '(vingt|cent)s': '$1',
  }),
  numberTable: createNumberTable(
    [
      ['zero', 0],
      ...belowHundred,
      ...combineNumbers([...hundreds, ['mille neuf cent', 1900], ['deux mille', 2000]], belowHundred),
    ],
    ['premier deuxieme troisieme quatrieme', 'premiere seconde', 'premier second'].flatMap((words) =>
      listNumbers(words, 1),
    ),
  ),
  numericRewrites: compileRewrites({
    '20 et une': '21',
    'une(?= heure| semaine)': '1',
    '([0-9]+) (er|ere|re|eme|e)': '#$1',
    '([0-9]+) heures?': '$1 h',
    midi: '12 h',
    'et demie?': '30',
    '(?<=moins )(le )?quart|et quart': '15',
    'entre ([0-9]+)( h)?( [0-5][0-9])? et(?= [0-9])': 'des $1 h$3 jusqu a',
    '(?<!(deplacer|changer|reporter|decaler) .*|partir )de ([0-9]+)( h)?( [0-5][0-9])? a(?= [0-9])':
      'des $2 h$4 jusqu a',
    'entre (lundi|mardi|mercredi|jeudi|vendredi) et': '$1 jusqu a',
    // Idiomatic counts of days include the current one.
    'dans 8 jours': 'dans 1 semaine',
    'dans 15 jours': 'dans 2 semaines',
  }),
  stopWords: new Set(
    splitWords(`
      a ai aimerais allo alors annuler appelle apres apresmidi attendez au aujourdhui aussi autre aux avant avec avez avoir
      besoin bien bon bonjour bonne bonsoir c ca ce cela ces cette changement changer chez combien comme comment d
      daccord dans de demain des desole donc du elle en encore est et etes etre faire fait faites faudrait faut heure
      heures ici il ils j je jour juste l la le les leur m ma madame mais matin me merci mes moi moment mon monsieur n
      ne nom non nos notre nous nouveau numero offrez okay on ont ou oui par pardon parle parler parlez pas pendant
      peut peux plus plutot possible pour pourquoi pourriez pouvez prefere prendre prenom prochain prochaine proposez
      puis qu quand que quel quelle quelque quels qui quoi remplacement remplacer rendezvous reparation reparer rien s
      sa sais savoir se semaine serait service ses si son sont suis sur svp t telephone tout tres trop tu un une va
      vais verifier veux voila voiture voitures vos votre voudrais vous y
    `),
  ),
  unfinishedEnding: matchEnd(
    "et|ou|mais|parce que|que|le|la|les|un|une|mon|ma|mes|de|du|a|au|pour|avec|vers|entre|euh+|alors|c'est|j'ai|voudrais|m'appelle|(nom|numero) est",
  ),
};

export const identity: IdentityPhrases = {
  nameIntroduction: matchAny(
    'je m ?appelle',
    'je me nomme',
    'mon (nom( de famille)?|prenom) (, )?(c )?est',
    'au nom de',
  ),
  weakNameIntroduction: matchAny(
    'je suis',
    '(?<=^|, |bonjour )ici',
    '(?<=(bonjour|bonsoir|allo|moi) (, )?)c est',
  ),
  greetingNameIntroduction: matchAny('(?<=(bonjour|bonsoir) (, )?)ici'),
  nameAnswerPrefix: matchAny('c est'),
  nameRewrites: compileRewrites({
    '([a-z]) comme [a-z]+( ,)?': '$1',
    '(deux|double) ([a-z])': '$2 $2',
    '(, )?(ca|qui) s (ecrit|epelle)': '',
    'monsieur|madame|mademoiselle|docteur': '',
  }),
  ambiguousNames: new Set(),
  vehiclePrefix: matchEnd('ma|mon|la|le|l|du|une|1|notre'),
  distanceSuffix: matchStart('kilometres', 'km', 'milles'),
  shortYearPrefix: matchEnd('_+ (de|annee)'),
  olderVehicle: matchAny('(le|la|l) (plus )?(vieux|vieille|ancien|ancienne)'),
  newerVehicle: matchAny('(le|la) (plus )?(recente?|neuve|nouvelle|nouveau)'),
};
