import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

const PERSON =
  '(femme|mari|conjointe?|mere|pere|fils|fille|enfants?|bebe|frere|soeur|amie?|blonde|chum|passagere?|chien|petite?(?= dedans| est))';
const PAST =
  '(hier|(semaine|mois|an|annee|[a-z]+di|dimanche) (dernier|derniere|passee?)|l autre jour|il y a [^ ]+ (jours|semaines?|mois|ans?))';
/** An incident that is over calls for a repair and not for emergency services. */
const NOT_IN_PAST = `(?!( [^ ,]+){0,4} ${PAST})`;

export const safety: SafetyPhrases = {
  danger: matchAny(
    'c est une urgence|^urgence$|au secours|a l aide(?! d)|ambulance',
    '(en|pris|prend|prendre) feu|^au feu$|y a (le|du) feu|(?<!risque d )incendie|flammes|(moteur|voiture) brule(?! de)',
    'fumee( [a-z]+)? (qui )?(sort|sous|partout)|(moteur|capot|voiture|ca) fume|pleine? de fumee',
    `((?<!par )accident|(?<!(anti|de) )collision|percute[a-z]*|accrochage|tonneaux?|s est retournee?|rentree? dedans|rentrer dedans|(frappe|heurte|renverse)r? (un|une|quelqu))${NOT_IN_PAST}`,
    `(dans (le|un) fosse|(sortie?s? de( la)?|quitte la) route)${NOT_IN_PAST}`,
    '(plus|pas) de freins?|sans freins?|pedale( [^ ,]+){0,5} (au plancher|dans le vide)|freine plus|(peux|arrive) (plus|pas) (a )?(freiner|m arreter)',
    'freins? (ont |a |viennent de )?(lache|lacher|lachent)|freins (ne )?(fonctionnent|marchent|repondent) (plus|pas)(?! (tres )?bien)',
    'accelere toute? seule?|accelerateur (est )?(bloque|coince)|perdu (le controle|une roue)',
    '(sent( tres)?( fort)? l|odeur d|fuite d) essence|monoxyde',
    'blessee?s?|saigne|inconsciente?|evanouie?|respire (plus|pas)',
    '(bebe|enfants?|fils|fille|chien) ... (enferme|embarre|coince)e?s?',
    `(panne|bloquee?|coincee?|arretee?)( [^ ,]+){0,6} (autoroute|voie ferree|peripherique|milieu de la route)${NOT_IN_PAST}`,
  ),
  signals: {
    harm: matchAny(
      `(ai|a) (tres )?mal (au|a la|aux)|douleur|sang|(me suis|(?<=(il|${PERSON}) )s est) (brule|coupe|cogne|ecrase|coince|casse)e?|ebouillantee?|electrocutee?|avale|s etouffe|hurle|tousse`,
      `vertiges?|nausees?|etourdie?s?|vomi[a-z]*|malaise|convuls[a-z]+|une crise|(perdre|perdu) connaissance|m evanouir|se reveille (pas|plus)|(?<=${PERSON} )(ne )?(bouge|repond|reagit|parle) (pas|plus)|sens plus (mes|ma|mon)`,
    ),
    fire: matchAny(
      'fumee|etincelles|le brule|explos[a-z]+|fondre|fondent|rougeoie|crepite',
      'en train de bruler',
    ),
    lostControl: matchAny(
      's emballe|(recule|avance|part|roule) toute? seule?|hors de controle|derape|(a|ai) glisse|(s arrete|ralentit|controle) plus|vois (plus )?rien|vois (plus|pas) la route',
    ),
    collision: matchAny(
      'embouti[a-z]*|(voiture|bus|autobus|moto|conducteur) (m |nous )?a (frappe|heurte|accroche|pousse)e?s?|(fonce|rentree?s?|fini) dans|carambolage|(touch|accroch|ecras)er? (une?|quelqu)|ravin|glissiere|tombee? (sur|dessus)|traverse le',
      'embardee|chevreuil|orignal|sanglier|demolie?|(grille|brule) (le|un) (feu|stop)',
    ),
    entrapment: matchAny(
      `(peux|peut|pouvons|arrive) (pas|plus) (a )?(le |la )?sortir|(?<=(on|il|je|nous|${PERSON}) )(est|suis|sommes|sont)( encore| coincee?s?| prise?)? (sous|dessous|dedans|a l interieur)|avec (mon|ma|mes|le|la|les) ${PERSON} (dedans|a l interieur)`,
      'inond[a-z]+|l eau (monte|arrive)|dans (le|la|l|une?) (lac|riviere|fleuve|canal|eau)|s enfonce dans|s est enfermee?',
    ),
    distress: matchAny(
      'aidez (moi|nous)|^vite|peur|police|pompiers|danger|mon dieu|(?<!d )urgence|agress[a-z]+',
    ),
    exposure: matchAny(
      '(?<!(quand|lorsque|si|que) )(je (roule|conduis)(?! une?)|on roule|(je suis|nous sommes|on est)( arretee?s?| bloquee?s?)? (en descente|au bord de la route|sur (l|la|le|les) (autoroute|accotement|bande|voie|passage a niveau|rails)))',
      'en pleine? (carrefour|circulation|trafic|route|voie|virage|tempete)|bloque la (circulation|route|voie)|voitures (passent|arrivent|me frolent)|train arrive|dans (le|un) tunnel',
    ),
    failure: matchAny(
      '(a|ai) (cale|lache|eclate|creve|cede|saute)|d eclater|s est (arrete|eteint|coupe|ouvert|detache|verrouille|envole)e?|en panne|(redemarre|avance) (plus|pas)|(bloque|coince|tombe)e?s?|crache|gicle',
      '(repond|tourne)(nt|ent)? (plus|pas)|toute molle',
    ),
    control: matchAny(
      '(volant|direction)(?= ne| est (bloque|coince)| a lache)|au volant|freins (ne|sont|ont)|pedale|accelerateur',
    ),
    road: matchAny(
      'autoroute|nationale|peripherique|voie|circulation|tunnel|pont|carrefour|intersection|rond point|bretelle|virage|en roulant',
    ),
    hazardousMatter: matchAny(
      '(?<!(trop|beaucoup|plus|jauge|bouchon) d )essence|acide|echappement|odeur|gaz|vapeurs?|cables?|chargeur|cric|plein soleil|canicule|on gele|verglas|tempete|dans le noir',
    ),
    person: matchAny(
      `(mon|ma|mes|le|la|les|une?) ${PERSON}(?! (dit|m a dit|a besoin|veut|a appele|va|viendra|et moi)( |$))(?<!de (mon|ma) [a-z]+)`,
      'cycliste|pieton(ne)?',
    ),
    bodyPart: matchAny(
      '(la|ma|sa) (tete|main|jambe|poitrine|peau)|(le|mon|son|au) (visage|cou|bras|doigt|pied)|yeux|doigts|jambes',
    ),
    immediacy: matchAny(
      '(viens|vient|viennent|venons) (de|d)(?! (acheter|recevoir|voir|appeler))|tout (a|d un) coup|soudain(ement)?|d un coup',
    ),
    routineSymptom: matchAny(
      '(grinc|couin|siffl|claqu|cogn|vibr|trembl|frott|bourdonn|tir)(e|ent|ement|ements)|bruits?|vibrations?|fuites?|fuit|usee?s?|un peu|demarre (pas|plus|mal)|voyants?|temoins?',
      '(patin|brout|clignot|chauff|surchauff|consomm|hesit|ecaill|rouill)(e|ent)|a coups|perd|du jeu|semble|dirait|remarque',
      '(marche|fonctionne|ferme|charge|refroidit|allume)(nt)? (pas|plus|mal)|(cass|bris|ray|fissur|voil|degonfl|decharg|abim)ee?s?|faible|lente?|sale|bizarre|drole|a plat|morte|problemes?|soucis?|encore',
    ),
    accessory: matchAny(
      'radio|ecran|camera|retroviseur|toit ouvrant|essuie glaces?|klaxon|poignee|cles?|clim|climatisation|chauffage|frein a main|ampoules?',
      'vitesses|alternateur|demarreur|phares?|clignotants?|capteurs?|jauge|compteur|haut parleurs?|telecommande|serrure|peinture|tapis|filtres?|bougies|courroie|silencieux|jantes?|pare chocs?|plaquettes|amortisseurs|clou|vis|nid de poule|trottoir|caillou',
    ),
    servicePart: matchAny('coffre|ceinture|vitres?|batterie|transmission|embrayage|sieges?'),
    recurrence: matchAny(
      'quand|lorsque|chaque|parfois|des fois|toujours|souvent|depuis|le matin|ces temps ci',
    ),
    safeLocation: matchAny('a la maison|chez moi|au travail|parking|stationnement|(gare|stationne)e?'),
    calmRequest: matchAny(
      'voudrais|aimerais|voulais|veux|faudrait|souhaite|cherche|besoin(?! d aide)|(j|m) appelle|question|(pouvez|pourriez|avez) vous|est ce que|svp|merci',
    ),
    pastEvent: matchAny(PAST),
    workRequest: matchAny(
      'rendezvous|reserver|(lun|mar|mercre|jeu|vendre|same)di|demain|amener|vidange|changement|entretien|revision|permutation|alignement|rappel|(verifi|regard|repar|remplac|chang)er|combien',
    ),
  },
  reassurance: matchAny(
    '(tout le monde|on|tout|ca) va bien|(je vais|nous allons) bien|(suis|sommes|est) (en securite|a la maison|chez moi)',
    'personne n est (blesse|en danger)|(pas de|aucun) (blesses?|danger)|pas une urgence|rien de grave',
  ),
  harmlessWord: matchAny(
    '(demarre|marche|fonctionne|allume|ouvre|ferme|charge|change|verifie|regarde|tourne)(nt|r)?|font|crois|pense|entends|commence|dois',
    'arriere|gauche|droite|cote|roues?|petite?|vieux|vieille|neufs?|froid|hiver|ete|peu|plusieurs|fois|assez|pression|mecanicien|garage|[a-z]',
  ),
};
