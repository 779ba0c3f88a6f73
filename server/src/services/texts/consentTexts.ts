import type { Queryable } from '../../db/database.ts';
import type { DealershipRow } from '../../db/schema/dealerships.ts';
import { formatPhoneNumber } from '../../utils/phoneNumbers.ts';
import { getConversationCustomer } from '../customers/customerRecords.ts';

type ConsentTexts = Record<'disclosure' | 'optOut' | 'optIn' | 'help', string>;

/** Returns the texts that consent rules require, in the customer's language where there is a translation. */
export async function getConsentTexts(
  db: Queryable,
  dealership: DealershipRow,
  customerId: string,
): Promise<ConsentTexts> {
  const customer = await getConversationCustomer(db, { customerId });
  const [language] = (customer.preferredLanguage ?? dealership.language).split('-');
  const { name } = dealership;
  const phone = formatPhoneNumber(dealership.dealershipNumber);

  switch (language) {
    case 'es':
      return {
        disclosure: `${name}: responda STOP para darse de baja.`,
        optOut: `${name}: ya no le enviaremos mensajes. Responda START para volver a recibirlos.`,
        optIn: `${name}: le enviaremos mensajes de nuevo. Responda STOP para darse de baja o HELP para ayuda.`,
        help: `${name}: para obtener ayuda, llame al ${phone}. Responda STOP para darse de baja.`,
      };
    case 'fr':
      return {
        disclosure: `${name} : répondez ARRET pour vous désabonner.`,
        optOut: `${name} : vous ne recevrez plus de textos. Répondez START pour vous réabonner.`,
        optIn: `${name} : vous recevrez de nouveau nos textos. Répondez ARRET pour vous désabonner ou AIDE pour de l'aide.`,
        help: `${name} : pour de l'aide, appelez le ${phone}. Répondez ARRET pour vous désabonner.`,
      };
    default:
      return {
        disclosure: `${name}: Reply STOP to opt out.`,
        optOut: `${name}: You are unsubscribed and will get no more texts. Reply START to resubscribe.`,
        optIn: `${name}: You will get our texts again. Reply STOP to opt out or HELP for help.`,
        help: `${name}: For help, call ${phone}. Reply STOP to opt out.`,
      };
  }
}
