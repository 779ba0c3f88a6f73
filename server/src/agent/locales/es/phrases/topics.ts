import { matchAny, matchEnd } from '../../../interpreter/patterns.ts';
import type { TopicPhrases } from '../../../interpreter/phrasebook.ts';

export const topics: TopicPhrases = {
  services: {
    diagnostic: matchAny(
      'diagnostic(o|os|ar)|escane(o|ar)|check engine',
      '(luz|testigo|foco) del? (motor|aceite|tablero|advertencia|check engine)',
      '(fuga de|manchas? de|tira|tirando|pierde|perdiendo|gotea|goteando|quema|botando)( mucho)? aceite',
    ),
    lights: matchAny('(luz|luces) de frenos?|faros?|focos?|bombill[ao]s?|direccionales|calaveras?|luces'),
    transmission: matchAny('(aceite de (la )?)?transmision|caja de (cambios|velocidades)|embrague|clutch'),
    oil: matchAny('aceite y filtro|(filtro de )?aceite|oil change'),
    tireRotation: matchAny('(rotacion|rotar|roten|rotarle)( (de|las))*( llantas| ruedas)?'),
    alignment: matchAny(
      '(alineacion|alineamiento|alinear|alineen)( (de|las))*( llantas| ruedas)?',
      '(jala|jalando|va|tira|desvia|carga) ... (izquierda|derecha|lado)',
    ),
    tires: matchAny('llantas|ponchad[a-z]+|poncho|pinchazo|balanceo'),
    brakes: matchAny('frenos?|frenar|frena|brekas|brecas|balatas|pastillas|discos'),
    keys: matchAny('((pila|bateria) de la )?llaves?|control remoto'),
    battery: matchAny('baterias?|pila|acumulador|alternador'),
    filter: matchAny('filtros?( de (aire|cabina))?'),
    climate: matchAny('(?<!(bolsas?|presion) de |pierde )aire( acondicionado)?|clima|calefaccion|no enfria'),
    coolant: matchAny('anticongelante|refrigerante|radiador'),
    wipers: matchAny('limpiaparabrisas|limpiadores|plumillas|escobillas'),
    glass: matchAny('parabrisas|cristal'),
    exhaust: matchAny('(tubo de|el) escape|mofle|silenciador|catalizador'),
    suspension: matchAny('suspension|amortiguador(es)?'),
    recall: matchAny(
      'recall|llamad[oa] a revision|retiro del mercado|campana de (seguridad|servicio)|aviso de retiro',
    ),
    detailing: matchAny('lavado|lavar|limpieza( detallada)?|detallado|encerado|pulido'),
    bodywork: matchAny('carroceria|hojalateria|abolladuras?|rayon(es)?|defensa|parachoques'),
    inspection: matchAny('inspeccion(ar)?|revision|verificacion|emisiones|chequeo'),
    maintenance: matchAny(
      'mantenimiento( programado)?|afinacion|lo de siempre|le toca (el|su) servicio|servicio (general|de rutina|regular|completo)|tune ?up|bujias|servicio de (los|las) ... (millas|kilometros)',
    ),
  },
  questions: {
    shuttle: matchAny(
      'transporte( de cortesia)?|traslado|shuttle|aventon|raite|me (pueden |puede )?(llevan|llevar)|llevarme',
    ),
    loaner: matchAny(
      'carros? (de (cortesia|reemplazo|sustitucion|prestamo|alquiler|renta)|prestad[oa]s?)|prestan|prestar(me)?|rentar|alquilar',
    ),
    dropOff: matchAny('buzon|dejar(l[oa])? .*(llaves|noche|fuera del? horario|antes de que abran)'),
    location: matchAny(
      '(su|cual es la|da la|dar la) direccion|ubicad[oa]s?|ubicacion|donde (estan|queda|quedan|se encuentran?)|como (llego|llegar)',
    ),
    waitingArea: matchAny('sala de espera|puedo esperar|cafe'),
    wifi: matchAny('wi ?fi|internet'),
    financing: matchAny('financiamiento|financiacion|plan(es)? de pagos?|a plazos|mensualidades'),
    payment: matchAny('tarjetas?( de (credito|debito))?|(formas?|metodos?) de pago|pagar|efectivo|cheques'),
    warranty: matchAny('garantias?'),
    towing: matchAny('grua|remolque|remolcar'),
    walkIn: matchAny('sin cita'),
    discount: matchAny('cupon(es)?|descuentos?|promocion(es)?|ofertas?'),
  },
  symptom: matchAny(
    '(rechin|chill|chirri|vibr|gote|jalone|fall|patin|raspa?|tron|golpete|cascabele)(a|an|ando)|tiembla|temblando|truenan?|suenan?|sonando',
    'ruidos?|ruidito|sonido|rechinido|vibracion|fugas?|humo|huele|olor|jala|tirando|tira|pierde',
    'no (me )?(quiere )?(arranca|prende|enciende|funciona|sirve|enfria|calienta|abre|cierra|sube|baja|carga|acelera)[nr]?',
    'se (me )?(esta )?(apaga|apago|apagando|calienta|calentando|sobrecalienta|prendio|encendio|descompuso|descargo|poncho|rompio)',
    '(rot|descompuest|danad|quebrad|ponchad|pinchad|gastad|fundid|muert|prendid|encendid|estrellad|descargad)[oa]s?',
    'motor|volante|puertas?|ventanas?|vidrio|espejo|cajuela|claxon|bocina|asiento|cinturon|sensor|tablero|bomba|banda|manguera|liquido',
    '(batalla|tarda|le cuesta)( para| en)? (arrancar|prender|encender)|(gasta|consume) much[oa]|zumba|zumbido|bolsas? de aire',
    'luz|lucecita|testigo|alarma|pantalla|radio|camara|cofre|pedal|marcha|charco',
    '(?<!(no hay|sin) )problemas?|averia|algo (raro|mal)|clavo',
  ),
  pastServicePrefix: matchEnd(
    '(hicieron|cambiaron|arreglaron|desde|despues del?)( (el|la|los|las|un|cambio de))+',
  ),
};
