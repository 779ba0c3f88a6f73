import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { TopicPhrases } from '../../../interpreter/phrasebook.ts';

export const topics: TopicPhrases = {
  services: {
    diagnostic: matchAny(
      'diagnosti(c|que|quer)|check engine',
      '(voyants?|temoins?)( (d|de|du|des|la|l))*( (moteur|huile|tableau))?|lumiere (du )?moteur',
      '(fuites?|taches?|perd|fuit|coule|brule)( (d|de|l))* huile',
    ),
    lights: matchAny('phares?|ampoules?|clignotants?|feux? (arriere|avant|stop|de frein)'),
    transmission: matchAny('(huile (de|a) )?transmission|boite de vitesses?|embrayage'),
    oil: matchAny('huile et (de )?filtre|(filtre a )?huile|vidanger?'),
    tireRotation: matchAny('(permutation|permuter|rotation)( (de|des|les|mes))*( pneus| roues)?'),
    alignment: matchAny(
      '(alignement|aligner|parallelisme|geometrie)( (des|les) (roues|pneus))?',
      'tire ... (gauche|droite|cote)',
    ),
    tires: matchAny('pneus?|crevaison|equilibrage'),
    brakes: matchAny('freins?|freinage|freine|freiner|freinant|plaquettes|disques'),
    keys: matchAny('(pile de (la |ma )?)?(cles?|clefs?|telecommande)'),
    battery: matchAny('batteries?|alternateur'),
    filter: matchAny('filtres?( (a air|d habitacle))?'),
    climate: matchAny('climatisation|climatiseur|clim|air (climatise|conditionne)|chauffage|chaufferette'),
    coolant: matchAny('liquide de refroidissement|antigel|radiateur'),
    wipers: matchAny('essuie glaces?|balais'),
    glass: matchAny('pare ?brise'),
    exhaust: matchAny('echappement|silencieux|catalyseur'),
    suspension: matchAny('suspensions?|amortisseurs?'),
    recall: matchAny('rappel( (du )?constructeur)?'),
    detailing: matchAny('nettoyage( complet)?|nettoyer|lavage|laver|esthetique|cirage'),
    bodywork: matchAny('carrosserie|bosses?|rayures?|pare chocs?'),
    inspection: matchAny('inspection|inspecter|controle( technique)?'),
    maintenance: matchAny('entretien( (periodique|regulier))?|revision|mise au point|maintenance|bougies'),
  },
  questions: {
    shuttle: matchAny('navettes?|raccompagnement|me (raccompagner|reconduire|ramener|deposer)'),
    loaner: matchAny('voitures? de (courtoisie|pret|remplacement|location)|pret(er|ez)|louer'),
    dropOff: matchAny(
      'boite a cles|(laisser|deposer) .*(cles|nuit|veille|en dehors des heures|avant l ouverture)',
    ),
    location: matchAny(
      '(votre|l) adresse|situee?s?|ou (etes vous|vous etes|se trouve|est le garage)|vous etes ou|comment (venir|me rendre)',
    ),
    waitingArea: matchAny('salle d attente|attendre sur place|(peux|puis je) attendre|cafe'),
    wifi: matchAny('wi ?fi|internet'),
    financing: matchAny('financement|plusieurs fois|versements'),
    payment: matchAny(
      'cartes? (de credit|de debit|bancaires?|bleue)|((modes?|moyens?) de )?paiements?|payer|comptant|especes|cheques',
    ),
    warranty: matchAny('garanties?'),
    towing: matchAny('remorqu(age|er|euse)|depann(age|euse)'),
    walkIn: matchAny('sans rendezvous'),
    discount: matchAny('coupons?|rabais|reductions?|promotions?|remises?'),
  },
  symptom: matchAny(
    '(grinc|couin|siffl|claqu|cogn|vibr|trembl|frott|patin|cal|brout|chauff|surchauff|clignot|coul|tir)(e|ent|ement|ements)',
    'bruits?|vibrations?|fuites?|fuit|perd|odeur|fumee|a coups',
    '(demarre|marche|fonctionne|allume|ouvre|ferme|refroidit|charge|accelere)(nt)? (pas|plus|mal)|((mal|misere|peine) a|veut (pas|plus)) (demarrer|partir)|consomme|bourdonne',
    '(cass|bris|crev|us|fissur|grill|brul|allum|coinc|degonfl|decharg)ee?s?|morte|a plat|panne',
    'moteur|volant|portieres?|vitres?|retroviseur|coffre|klaxon|siege|ceinture|capteur|pompe|courroie|demarreur|roulement|liquide',
    'lumiere|alarme|alerte|ecran|radio|camera|capot|pedale|tableau de bord|flaque',
    '(?<!(pas de|aucun|sans) )(problemes?|soucis?)|bizarre|anormal|clou',
  ),
  pastServicePrefix: matchEnd(
    '(fait|change|remplace|depuis|apres)( (faire|changer|la|le|les|l|ma|mon|mes|une?|changement d))+',
  ),
};
