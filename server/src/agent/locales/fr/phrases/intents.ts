import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { IntentPhrases } from '../../../interpreter/phrasebook.ts';

const STAFF =
  '(personne|humain|agent|conseill(er|ere)|representante?|receptionniste|prepose|responsable|gerante?|directeur|mecanicien)';
const MACHINE = '(robot|bot|machine|ordinateur|repondeur|ia|intelligence artificielle)';
/** Excludes the messages that a vehicle displays. */
const TEXTS = '(textos?|sms|messages)(?! (sur|du|de|au)( le| l| mon)? (tableau|ecran))';
/** What a caller may cancel at a dealership, besides a service appointment. */
const OTHER_BUSINESS =
  '(garantie|pieces?|commande|abonnement|contrat|assurance|location|paiement|prelevement|achat|essai|navette|voiture de (courtoisie|pret))';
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
    need: matchAny(
      '(voudrais|veux|aimerais|voulais|souhaite|souhaiterais)(?! savoir| dire| demander| vous (dire|remercier))|besoin|faut|faudrait|dois|doit|due? pour|(c est|serait|c etait|j appelle) pour(?! savoir)|faire [a-z]+(er|re)',
      '(pouvez|pourriez|peut|peux)( vous| on)?( aussi)? (faire|me prendre|regarder|verifier|changer|reparer|poser|remplacer|ajouter)',
      '(lettre|courrier|avis) ... rappel',
    ),
    reschedule: matchAny(
      '^deplacez le$',
      'reprogrammer|replanifier',
      '(deplacer|changer|reporter|decaler|modifier|repousser|avancer|remettre)( (l heure|la date|le jour) de)? (mon|le|un|notre) rendezvous',
      'rendezvous .*le (deplacer|changer|reporter|decaler|repousser)',
      '(peux|pourrai) pas ... (a mon|au) rendezvous',
      'annule[rz] .*((et|mais) (venir|passer|le mettre|en prendre|reprendre)|a la place)',
    ),
    impliedReschedule: matchAny(
      'le (deplacer|changer|reporter|decaler|repousser)',
      '(peux|pourrai) (pas|plus) (venir|etre la)',
      'un (empechement|imprevu|contretemps)',
      'rendezvous .*((arrange|convient|va|possible) (pas|plus)|(pas|plus) possible|plutot|a la place)|venir un autre (jour|moment)',
      '(mettre|remettre|faire|deplacer|decaler) ca',
      '(arriver|venir|passer) ... (au lieu|plutot que)|le (passer|mettre) (a|au)|(reporter|decaler|repousser) (a|au)',
    ),
    duration: matchAny('combien de temps|c est long'),
    cancel: matchAny(
      `(?<!(si j|ete|avez|est|frais d) )(annul(er|ez|e|ation)|decommander|canceller)(?! (mon|ma|mes|le|la|les|l|une?) ${OTHER_BUSINESS})`,
      '(plus besoin (du|de mon)|(supprim|enlev|retir|effac)e[rz] (le|mon)) rendezvous|(viendrai|viendrons) (finalement )?(pas|plus)',
    ),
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
      'ouvrez|fermez|(etes|vous|c est|garage est|serez) (ouverts?|fermes?)|jusqu a quelle heure|travaillez( vous)? (le|les|demain|ce|[a-z]+di|dimanche)|(ca|garage|atelier) (ouvre|ferme) (a|le|quand)',
      'vous (finissez|terminez|commencez) a quelle heure|quelle heure (finissez|terminez|commencez)',
    ),
    repairStatus: matchAny(
      '(est|sera|sont|seront)( t)?( elles?| ils?)?( deja| bientot)? (pret|termine|fini|repare)e?s?',
      'ou (ca )?en (est|etait|sont|etes)|avez (vous )?(fini|termine)',
      '(etat|statut|nouvelles|avancement) (de (ma|mon|la)|des) (voiture|reparations?|travaux)',
      '(peux|puis|pourrai)( je)?( venir| passer)?(( la| le)? (recuperer|chercher|reprendre)| la prendre)',
      'j ai (depose|laisse) (ma|mon) voiture|vous ai (depose|laisse)|se passe avec (ma|mon) voiture',
      'pieces? (est|sont)( elles?)? arrivees?|recu (la|les) pieces?|avez (vous )?trouve',
      'eu le temps de (regarder|voir)',
      '(est|se trouve) (chez vous|(dans votre|a l) atelier|au garage)|vous avez (ma|mon) voiture|du nouveau|ca avance|ca en est ou',
      '(amene|apporte|emmene)e? ((ma|mon|la) voiture )?(aujourdhui|hier)(?<=ai .*)',
      '(avez|aviez) (vous )?(pu|deja|commence)',
    ),
    appointmentQuery: matchAny(
      '(quand|quelle heure|quel jour|rappeler (l heure|la date|le jour)) ... mon rendezvous',
      'mon rendezvous (, )?(c )?est (quand|a quelle heure)',
      '(confirmer|verifier) mon rendezvous',
      '(est ce que j ai|ai je|si j ai) (bien )?(un )?rendezvous',
      '(pour|voulais|voudrais) confirmer(?! (votre|le prix|l adresse))|(tient|est) toujours( bon| maintenu|(?<=tient toujours))',
      '(c est bien|quand|quelle heure|quel jour) ... (je dois|dois je|je suis censee?) (venir|passer|amener|apporter)',
      'oublie (la date|l heure|le jour)',
    ),
    assistantIdentity: matchAny(
      `(etes vous|vous etes|es tu|tu es|c est|je parle a)( une?)?( vraie?)? (${MACHINE}|personne|humaine?|reel)`,
      'qui (etes vous|est a l appareil)|a qui je parle',
    ),
    person: matchAny(
      '(parler|discuter) (a|au|avec)|passez moi|me passer|transfere[rz]',
      `(veux|voudrais|joindre|avoir|besoin d) (une?|le|la|mon) ${STAFF}|vraie? ${STAFF}|^(une? )?${STAFF}(?=$| ,| svp)`,
      'service (a la )?client(ele)?|(y a t il|il y a) quelqu un|(service|comptoir|departement) des pieces|^(les |aux )?pieces(?=$| ,| svp)|est ce que [a-z]+ est (la|disponible)$',
      `veux pas parler a une? ${MACHINE}`,
    ),
    message: matchAny(
      '(laisser|prendre|transmettre) un message',
      'me rappel(er|le|iez)(?! (l heure|la date|le jour|quand|a quelle))|rappelez moi|etre rappelee?',
      'vous m avez appelee?|appel manque|retourne votre appel|plainte|me plaindre|reclamation',
    ),
    parts: matchAny(
      '(commander|acheter) (une?|des|deux|de l)(?! (nouvelle |autre )?voiture)(?!.* (install|pos|mont)er)',
      '(cherche|besoin d|faut) une piece',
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
      `(annuler|resilier|retourner) (mon|ma|mes|le|la|les|l|une?) ${OTHER_BUSINESS}`,
      '(passerai|viendrai|vais (passer|venir)|passe|viens) ... (la|le) (chercher|recuperer|prendre)',
    ),
    optOut: matchAny(
      `(arrete|cesse)[rz]? (de (m ecrire|me texter)|(de m envoyer )?(des|les|vos|ces) ${TEXTS})`,
      `(veux|souhaite|desire|m envoyez) (plus|pas)( (recevoir|de|vos|ces|les))* ${TEXTS}|m ecrivez plus`,
      'me (desabonner|desinscrire)(?! .*(courriels?|mails?))|desabonnez moi|(retirez|enlevez) moi de (la|votre) liste(?! d attente)',
      `(assez|marre) de (vos|ces) ${TEXTS}`,
    ),
    sales: matchAny(
      '(acheter|vendre|echanger|cherche|interessee? par) (une?|ma|mon)( nouvelle| nouveau| autre)? voiture',
      'acheter une? [a-z]+ (neuve|d occasion)|essai routier|ventes?|vendeur|a vendre|inventaire|voitures (neu(f|ve)s|d occasion|usagee?s)',
      'vu (une?|le|la) ... (sur (votre|le) site|en ligne|sur internet|dans (votre|l) annonce)|reprise de|votre annonce',
      'magasine',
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
    '(pas|jamais|sans|aucune?|personne n est|au lieu|garde[rz]?)( (besoin|envie|de|d|du|une?|la|le|l|les|ma|mon|pour|bien|tres|changement))*',
    'n',
  ),
  languageCue: matchEnd(
    '(en|parle|parles|parlez|parler|prefere|comprends)( (vous|pas|bien|tres|le|l))*',
    'passer (a l|au)',
  ),
};
