import { matchAny } from '../../../interpreter/patterns.ts';
import type { SafetyPhrases } from '../../../interpreter/phrasebook.ts';

export const safety: SafetyPhrases = {
  signals: {
    exposure: matchAny(
      '(?<!(quand|lorsque|si|que) )(je (roule|conduis)|on roule)|(suis|sommes|on est) (dans une|en) descente',
      'en pleine? (carrefour|circulation|trafic|route|voie|virage|tempete)|bloque la (circulation|route|voie)',
      '(dans|sur) (le|la|l|une?) (tunnel|pont|carrefour|intersection|rond point|bretelle|accotement|tempete)',
    ),
    breakdown: matchAny(
      'a (cale|lache|eclate)|ai (cale|creve)|s est (arrete|eteint|coupe)e?|en panne|(demarre|avance) plus',
    ),
    control: matchAny('volant|direction|freins?(?! a main)|pedale|accelerateur'),
    unresponsive: matchAny(
      '(repond|tourne|marche|fonctionne)(nt|ent)? (plus|pas)|(bloque|coince)e?s?|toute molle|fait (plus )?rien',
    ),
    runaway: matchAny('s emballe|(recule|avance|part) toute? seule?|hors de controle'),
    injury: matchAny(
      '(me suis|s est) (brule|coupe|cogne|ecrase|coince|casse)e?|(tombe|referme)e? sur|(peux|peut) (plus|pas) bouger',
    ),
    bodyPart: matchAny(
      '(la|ma|sa) (tete|main|jambe|poitrine)|(le|mon|son) (visage|cou|bras|doigt|pied)|yeux|doigts',
    ),
    fumes: matchAny('echappement|odeur|sent|fumee|gaz|vapeurs?'),
    illness: matchAny(
      'vertiges?|nausees?|etourdie?s?|vomi[a-z]*|somnolente?s?|malaise|(mal a la|mal de|maux de) tete',
    ),
    heat: matchAny('fondre|fondent|etincelles|rougeoie|crepite|gresille|gonfle'),
    fireSource: matchAny('capot|moteur|batterie|chargeur|cables?|tableau de bord'),
    impact: matchAny(
      'embouti[a-z]*|(voiture|bus|autobus|moto|conducteur) (m |nous )?a (frappe|heurte|accroche)e?s?|fonce dans|carambolage',
    ),
  },
  pastEvent: matchAny(
    'hier|(semaine|mois|an|annee) (dernier|derniere|passee?)|l autre jour|il y a [^ ]+ (jours|semaines?|mois|ans?)|parking|stationnement',
  ),
  complaint: matchAny('problemes?|soucis?|bizarre|anormal|(marche|fonctionne) pas'),
  workRequest: matchAny('vidanger?|change(r|ment)|remplace(r|ment)|poser?|installer'),
  routineWord: matchAny(
    '(grinc|couin|siffl|claqu|cogn|vibr|trembl|frott|clignot|coul|tir)(e|ent|ement|ements)|bruits?|vibrations?|fuites?|fuit|perd',
    '(demarre|marche|fonctionne|allume|ouvre|ferme|charge|change|verifie|regarde|repare|remplace|pose|installe|roule)(nt|r)?|refroidit|fait|font',
    '(cass|bris|us|fissur|grill|allum|decharg|degonfl|crev)ee?s?|plat|clou|bizarre|drole|petite?|neufs?|problemes?|soucis?|mal|peu',
    'moteur|volant|roues?|portieres?|vitres?|retroviseur|coffre|klaxon|siege|capteur|tableau|bord|lumiere|ecran|radio|camera|liquide|pression',
    'changement|hiver|ete|avant|arriere|gauche|droite|parfois|depuis|hier|jours|maison|vitesse|femme|mari|midi|heures?|demie|[a-z]',
    'souffle|chaud|froid|faible|lente?|leger|legere|vieux|vieille|tourne|tournant|demarrage|cote|passager|conducteur',
    'crois|pense|semble|dirait|entends|remarque|commence|plusieurs|toujours|souvent|chaque|fois|assez|fort|mecanicien|garage',
  ),
};
