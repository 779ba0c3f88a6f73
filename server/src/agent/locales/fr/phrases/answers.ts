import { matchAny } from '../../../interpreter/patterns.ts';
import type { AnswerPhrases } from '../../../interpreter/phrasebook.ts';

export const answers: AnswerPhrases = {
  yes: matchAny(
    'oui|okay|daccord|bien sur|absolument|tout a fait|certainement|volontiers|entendu|effectivement|affirmatif',
  ),
  acknowledgement: matchAny('okay|daccord|^bon|je vois'),
  interjection: matchAny(
    '(?<=^|[,_] )((ah|oh|eh|tres) )*(bien|bon|parfait|super|excellent|genial|impeccable|nickel)',
  ),
  dismissal: matchAny('ca (ira|va aller)|c est (bon|beau)'),
  politeRefusal: matchAny('^(non|pas|rien)( [^ ]+){0,8} (merci|remercie)'),
  approval: matchAny(
    '^(annulez|deplacez) le',
    'exact|exactement|correct|c est (ca|cela)|voila|je confirme|confirme[z]?|allez y|vas y|allons y|avec plaisir|^svp$',
    'parfait|parfaitement|bien|bon|super|excellent|genial|impeccable|nickel|c est (beau|note)|ca (marche|va|ira|fonctionne|roule)|me (va|convient)|convient|m arrange|je (le |la )?prends|reservez',
    '(celle|celui) la|on (fait|dit) (comme )?ca|j y serai|je serai la',
  ),
  negativeIdiom: matchAny(
    '(pas de|aucun|sans) (probleme|souci)s?|pourquoi pas|pas mal|mais oui',
    '(?<=(oui|bon|parfait) (, )?)je (ne )?travaille pas ce jour la',
  ),
  no: matchAny(
    'non|negatif|faux|incorrect|aucune?|jamais|impossible|erreur|ni l un|le (garder?|maintiens|maintenir)|gardez le|trop (tot|tard|loin)',
    'pas (du tout|vraiment|question|ca|bon|bien|possible|correct|exact|exactement|daccord|maintenant|encore|tout a fait)',
    '(absolument|certainement|surtout|va|convient|marche|arrange|peux|pense|crois|prefere) pas',
  ),
  negation: matchAny('pas|ne|n|rien|occupee?|malheureusement'),
  cancellationReason: matchAny(
    '(ne )?(peux|pourrai|serai) (pas|plus) (venir|etre la|la|disponible)( ce jour la| demain| [a-z]+di)?',
    '(n )?en ai plus besoin|(ne )?viendrai pas',
    'je (vais )?rappell?er(ai)?(?<=oui .*)|malheureusement',
  ),
  hedge: matchAny(
    'sais (pas|plus)|chais pas|pas (trop |tres |vraiment )?(sure?|certaine?)|aucune idee|souviens (pas|plus)',
    'peut etre|ca depend|possiblement|probablement|j hesite|(dois|faut que je|vais) (voir|verifier?|demander?|reflechir)',
    '(vous )?(redis|tiens au courant|reviens)|y (reflechir|penser)|en parler? a',
  ),
  condition: matchAny(
    'mais|sauf|seulement si|a condition|par contre|plutot|cependant|d abord|change[rz]|si(?! vous)',
  ),
  questionStart: matchAny(
    'est ce qu(e)?|combien|quand|comment|quel(le)?s?|(avez|pouvez|pourriez) vous|puis je',
  ),
};
