const en = {
  locale: 'en-US',
  openChat: 'Chat with us',
  unreadReplies: (count: number) => `Chat with us, unread replies: ${count}`,
  closeChat: 'Close chat',
  callUs: 'Call us',
  open: 'Open now',
  closed: 'Closed now',
  closedNotice: 'We’re closed right now. We’ll reply when we’re back.',
  closedUntil: (weekday: string, time: string) =>
    `We’re closed right now. We’ll reply after we open on ${weekday} at ${time}.`,
  heading: 'How can we help?',
  replyMethod: 'How should we reply?',
  textMe: 'Text me',
  chatHere: 'Chat here',
  name: 'Your name',
  phone: 'Mobile number',
  message: 'Message',
  consent: (dealershipName: string) =>
    `By sending, you agree to receive texts from ${dealershipName} about your request, some of them automated. Consent is not a condition of purchase. Message frequency varies, and message and data rates may apply. Reply STOP to opt out or HELP for help.`,
  send: 'Send',
  startChat: 'Start chat',
  sending: 'Sending…',
  nameError: 'Enter your name.',
  phoneError: 'Enter a mobile number we can text, with its area code.',
  messageError: 'Write a message.',
  rateLimitError: 'Too many messages. Wait a few minutes, or call us.',
  sendError: 'We couldn’t send that. Check your connection and try again.',
  retry: 'Not sent — try again',
  reconnecting: 'Reconnecting…',
  awaitingReply: 'Our reply will appear here, even if you leave this page and come back.',
  you: 'You',
  composerPlaceholder: 'Write a message',
  textConfirmationTitle: 'We’ll text you',
  textConfirmation: (phone: string) =>
    `We got your message. Our reply goes to ${phone}, so you can leave this page.`,
  startOver: 'Send another message',
};

export type Translations = typeof en;

const es: Translations = {
  locale: 'es-US',
  openChat: 'Escríbanos',
  unreadReplies: (count) => `Escríbanos, respuestas sin leer: ${count}`,
  closeChat: 'Cerrar el chat',
  callUs: 'Llámenos',
  open: 'Abierto ahora',
  closed: 'Cerrado ahora',
  closedNotice: 'Estamos cerrados. Le responderemos al volver.',
  closedUntil: (weekday, time) => `Estamos cerrados. Abrimos el ${weekday} a las ${time} y le responderemos.`,
  heading: '¿Cómo podemos ayudarle?',
  replyMethod: '¿Cómo le respondemos?',
  textMe: 'Por SMS',
  chatHere: 'Por chat',
  name: 'Su nombre',
  phone: 'Número de celular',
  message: 'Mensaje',
  consent: (dealershipName) =>
    `Al enviar, acepta recibir mensajes de texto de ${dealershipName} sobre su consulta, algunos automáticos. El consentimiento no es condición de compra. La frecuencia varía y pueden aplicarse tarifas de mensajes y datos. Responda STOP para darse de baja o HELP para obtener ayuda.`,
  send: 'Enviar',
  startChat: 'Iniciar el chat',
  sending: 'Enviando…',
  nameError: 'Escriba su nombre.',
  phoneError: 'Escriba un celular que reciba SMS, con su código de área.',
  messageError: 'Escriba un mensaje.',
  rateLimitError: 'Demasiados mensajes. Espere unos minutos o llámenos.',
  sendError: 'No se pudo enviar. Revise su conexión e inténtelo de nuevo.',
  retry: 'No se envió — reintentar',
  reconnecting: 'Reconectando…',
  awaitingReply: 'Nuestra respuesta aparecerá aquí, aunque salga de esta página y vuelva.',
  you: 'Usted',
  composerPlaceholder: 'Escriba un mensaje',
  textConfirmationTitle: 'Le enviaremos un SMS',
  textConfirmation: (phone) =>
    `Recibimos su mensaje. Responderemos al ${phone}, así que puede salir de esta página.`,
  startOver: 'Enviar otro mensaje',
};

const fr: Translations = {
  locale: 'fr-CA',
  openChat: 'Écrivez-nous',
  unreadReplies: (count) => `Écrivez-nous, réponses non lues : ${count}`,
  closeChat: 'Fermer la discussion',
  callUs: 'Appelez-nous',
  open: 'Ouvert',
  closed: 'Fermé',
  closedNotice: 'Nous sommes fermés. Nous répondrons à notre retour.',
  closedUntil: (weekday, time) => `Nous sommes fermés. Nous répondrons ${weekday} à partir de ${time}.`,
  heading: 'Comment vous aider ?',
  replyMethod: 'Comment vous répondre ?',
  textMe: 'Par texto',
  chatHere: 'Discuter ici',
  name: 'Votre nom',
  phone: 'Numéro de cellulaire',
  message: 'Message',
  consent: (dealershipName) =>
    `En envoyant, vous acceptez de recevoir des textos de ${dealershipName} au sujet de votre demande, dont certains automatisés. Ce consentement n’est pas une condition d’achat. La fréquence varie et des frais de messagerie et de données peuvent s’appliquer. Répondez ARRET pour vous désabonner ou AIDE pour de l’aide.`,
  send: 'Envoyer',
  startChat: 'Lancer la discussion',
  sending: 'Envoi…',
  nameError: 'Entrez votre nom.',
  phoneError: 'Entrez un numéro de cellulaire avec son indicatif régional.',
  messageError: 'Écrivez un message.',
  rateLimitError: 'Trop de messages. Attendez quelques minutes ou appelez-nous.',
  sendError: 'L’envoi a échoué. Vérifiez votre connexion et réessayez.',
  retry: 'Non envoyé — réessayer',
  reconnecting: 'Reconnexion…',
  awaitingReply: 'Notre réponse s’affichera ici, même si vous quittez cette page et y revenez.',
  you: 'Vous',
  composerPlaceholder: 'Écrivez un message',
  textConfirmationTitle: 'Nous vous écrirons par texto',
  textConfirmation: (phone) => `Message reçu. Nous répondrons au ${phone}; vous pouvez quitter cette page.`,
  startOver: 'Envoyer un autre message',
};

export const TRANSLATIONS = { en, es, fr };
export type Language = keyof typeof TRANSLATIONS;

/** The widget speaks the language of the page around it. */
export function getPageLanguage(): Language {
  const language = (document.documentElement.lang || navigator.language).slice(0, 2).toLowerCase();
  return language === 'es' || language === 'fr' ? language : 'en';
}
