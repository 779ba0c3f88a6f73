import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { IntentPhrases } from '../../../interpreter/phrasebook.ts';

const STAFF =
  '(personne|humain|agent|conseill(er|ere)|representante?|receptionniste|prepose|responsable|gerante?|directeur|mecanicien)';
const MACHINE = '(robot|bot|machine|ordinateur|repondeur|ia|intelligence artificielle)';
/** An incident that is over calls for a repair and not for emergency services. */
const NOT_IN_PAST =
  '(?!( [^ ,]+){0,4} (dernier|derniere|passee?|hier|l autre jour|il y a [^ ]+ (jours|semaines?|mois|ans?)))';
const TEXTS = '(textos?|sms|messages)';
const CHANGE = '(autre|mauvaise?|changer (le|la|l|de|d)|^le|^la|^l|^)';

export const intents: IntentPhrases = {
  patterns: {
    book: matchAny(
      'reserver|planifier|ceduler',
      '(prendre|fixer|avoir|obtenir|voudrais|veux|aimerais|faut|faudrait|besoin d|pour)( un)?( autre| nouveau)? rendezvous',
      '^(un )?rendezvous',
      '(amener|apporter|emmener|faire (voir|verifier|reparer|reviser)) (ma|mon|la) voiture',
      'disponibilites?|(de la|une) place|un creneau',
    ),
    reschedule: matchAny(
      '^deplacez le$',
      'reprogrammer|replanifier',
      '(deplacer|changer|reporter|decaler|modifier|repousser|avancer|remettre)( (l heure|la date|le jour) de)? (mon|le|un|notre) rendezvous',
      'rendezvous .*le (deplacer|changer|reporter|decaler|repousser)',
      '(peux|pourrai) pas ... (a mon|au) rendezvous',
    ),
    impliedReschedule: matchAny(
      'le (deplacer|changer|reporter|decaler|repousser)',
      '(peux|pourrai) (pas|plus) (venir|etre la)',
      'un (empechement|imprevu|contretemps)',
    ),
    duration: matchAny('combien de temps|c est long'),
    cancel: matchAny('annul(er|ez|e|ation)|decommander|canceller', 'plus besoin (du|de mon) rendezvous'),
    allAppointments: matchAny('(tous )?(les|mes) deux|tous|(?<=(annuler|annulez) )tout|tout(?= annuler)'),
    abort: matchAny(
      'laisse[z]? (tomber|faire)|oublie[z]? (ca|cela)|tant pis|je (vais )?rappell?er(ai)?|je rappelle plus tard|recommencer',
    ),
    changeSchedule: matchAny(
      'le (deplacer|reporter|decaler)',
      `${CHANGE} ?(heure|horaire|jour|date|moment)(?=$| ,| svp)`,
    ),
    changeService: matchAny(`${CHANGE} ?(service|prestation)(?=$| ,| svp)`),
    changeVehicle: matchAny(`${CHANGE} ?voiture(?=$| ,| svp)`, 'je l ai vendue?'),
    additionalService: matchAny(
      'aussi|egalement|en plus|en meme temps|tant qu a|(r?ajout|profit)[a-z]+',
      '^(oui (, )?)?et',
    ),
    correction: matchAny('^non|plutot|en fait|finalement|au lieu|pardon|oublie[z]?|voulais dire'),
    hours: matchAny(
      '(vos|les|quels) horaires|^horaires|vos heures|heures d ouverture',
      'ouvrez|fermez|(etes|vous|c est|garage est|serez) (ouverts?|fermes?)|jusqu a quelle heure',
    ),
    repairStatus: matchAny(
      '(est|sera)( t)?( elle| il)? (prete?|terminee?|finie?|reparee?)',
      'ou en (est|sont|etes)|avez (vous )?(fini|termine)',
      '(etat|statut|nouvelles|avancement) (de (ma|mon|la)|des) (voiture|reparations?|travaux)',
      '(peux|puis|pourrai)( je)?( venir| passer)?(( la| le)? (recuperer|chercher|reprendre)| la prendre)',
      'j ai (depose|laisse) (ma|mon) voiture|vous ai (depose|laisse)|se passe avec (ma|mon) voiture',
      'pieces? (est|sont)( elles?)? arrivees?|recu (la|les) pieces?|avez (vous )?trouve',
      'eu le temps de (regarder|voir)',
    ),
    appointmentQuery: matchAny(
      '(quand|quelle heure|quel jour) ... mon rendezvous',
      'mon rendezvous (, )?(c )?est (quand|a quelle heure)',
      '(confirmer|verifier) mon rendezvous',
      '(est ce que j ai|ai je|si j ai) (bien )?(un )?rendezvous',
    ),
    assistantIdentity: matchAny(
      `(etes vous|vous etes|es tu|tu es|c est|je parle a)( une?)?( vraie?)? (${MACHINE}|personne|humaine?|reel)`,
      'qui (etes vous|est a l appareil)|a qui je parle',
    ),
    person: matchAny(
      '(parler|discuter) (a|au|avec)|passez moi|me passer|transfere[rz]',
      `(veux|voudrais|joindre|avoir|besoin d) (une?|le|la|mon) ${STAFF}|vraie? ${STAFF}|^(une? )?${STAFF}(?=$| ,| svp)`,
      'service (a la )?client(ele)?|(y a t il|il y a) quelqu un|service des pieces',
      `veux pas parler a une? ${MACHINE}`,
    ),
    message: matchAny(
      '(laisser|prendre|transmettre) un message',
      'me rappel(er|le|iez)|rappelez moi|etre rappelee?',
      'vous m avez appelee?|appel manque|retourne votre appel|plainte|me plaindre|reclamation',
    ),
    notice: matchAny(
      '(serai|etre|suis|arriver|arriverai) ... (en|de) retard|(aurai|avoir) ... retard',
      'dites (lui|leur|a)|prevenir que|prevenez',
      '(laisse|oublie) (mon|mes|ma) (cles|portefeuille|telephone|cellulaire|sac|lunettes)',
      'pas (du tout )?(contente?|satisfaite?)|mecontente?|inadmissible|inacceptable|avez (raye|abime|casse|endommage)',
      '(facture|debite|preleve)e? (deux fois|en double|en trop)|rembourse[a-z]*|(mon|un|le) recu|copie de',
      '(mes|les) plaques|carte grise|(changer|mettre a jour) mon (adresse|numero|courriel)',
      'en stock|numero de piece',
      '(arretez|cessez) de m (appeler|envoyer ... (courriels|mails|courrier))',
      'autoriser?|mon accord|liste d attente|envoyer la facture',
    ),
    optOut: matchAny(
      `(arrete|cesse)[rz]? (de (m ecrire|me texter)|(de m envoyer )?(des|les|vos|ces) ${TEXTS})`,
      `(veux|souhaite|desire|m envoyez) (plus|pas)( (recevoir|de|vos|ces|les))* ${TEXTS}|m ecrivez plus`,
      'me (desabonner|desinscrire)(?! .*(courriels?|mails?))|desabonnez moi|(retirez|enlevez) moi de (la|votre) liste(?! d attente)',
    ),
    sales: matchAny(
      '(acheter|vendre|echanger|cherche|interessee? par) (une?|ma|mon)( nouvelle| nouveau| autre)? voiture',
      'acheter une? [a-z]+ (neuve|d occasion)|essai routier|ventes?|vendeur|a vendre|inventaire|voitures (neu(f|ve)s|d occasion|usagee?s)',
    ),
    price: matchAny(
      'combien(?! de temps)( (ca|cela))?( (coute|coutent|couterait))?',
      'prix|tarifs?|cout|coute|devis|estimation|soumission|ma facture',
    ),
    question: matchAny(
      '(avez|offrez|proposez|acceptez|faites|vendez|prenez) vous|vous (avez|offrez|proposez|acceptez|faites|vendez)',
      'est ce qu(e)?|y a t il|comment|pourquoi|combien de temps|quel(le)?s?|question|savoir si',
    ),
    serviceOffer: matchAny(
      '(faites|offrez|vendez|reparez|installez) vous|vous (faites|offrez|vendez|reparez|installez)',
    ),
    advice: matchAny(
      'quel(le)? (type|sorte|taille|marque|huile)|quelle frequence|(c est|est ce) (dangereux|normal|couvert)|des rappels',
    ),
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
    hazard: matchAny(
      'fumee|etincelles|le brule|explos[a-z]+|eclate',
      '(suis|sommes|on est) (sur l autoroute|sur l accotement|au bord de la route|sur la bande)',
      'sang|etourdie?|peur|police|danger|mon dieu',
      '(ai|a) (tres )?mal (au|a la|aux)|douleur|inond[a-z]+|sur le toit|aidez moi',
    ),
    repeat: matchAny(
      'repete[rz]?|redire|encore une fois',
      'pas (bien )?(entendu|compris|saisi)|mal (entendu|compris)',
      'vous (avez dit|disiez)|avez vous dit',
      '^(pardon|comment|quoi|hein)$',
    ),
    wait: matchAny(
      'une? (petite? )?(instant|moment|seconde|minute)|attendez|attends|ne quittez pas|laissez moi (voir|verifier|regarder|reflechir)|je (regarde|verifie)',
    ),
    greeting: matchAny(
      'bonjour|bonsoir|salut|allo|bon matin',
      'merci( beaucoup| bien)?|je vous remercie',
      'vous m entendez',
    ),
    nativeGreeting: matchAny('bonjour|bonsoir'),
    wrongNumber: matchAny('(mauvais|faux|(trompee?|erreur) de) numero'),
    goodbye: matchAny(
      'au revoir|bye|a bientot|a la prochaine|(^|, |merci |tout |alors )a (demain|(lun|mar|mercre|jeu|vendre|same)di)|bonne (fin de )?(journee|soiree|nuit)',
      '(c est|ce sera|ca sera|c etait) tout(?! a fait| bon)|rien d autre',
      'je (vais )?rappell?er(ai)?|je rappelle plus tard',
    ),
  },
  negationPrefix: matchEnd(
    '(pas|jamais|sans|aucune?|personne n est|au lieu)( (besoin|envie|de|d|du|une?|la|le|l|les|ma|mon|pour|bien|tres|changement))*',
    'n',
  ),
  languageCue: matchEnd(
    '(en|parle|parles|parlez|parler|prefere|comprends)( (vous|pas|bien|tres|le|l))*',
    'passer (a l|au)',
  ),
};
