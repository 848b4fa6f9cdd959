// The headings that people and other systems give each field, the surest first.
import type { ImportField } from '@vanward/shared';

const person = (...endings: string[]) =>
  ['recipient', 'consignee', 'receiver', 'client', 'customer', 'contact']
    .flatMap(who => endings.map(ending => who + ending))
    .join(' ');

const numbered = (...things: string[]) =>
  things
    .flatMap(thing =>
      ['reference', 'ref', 'number', 'no', 'nr', 'num', 'id'].map(
        ending => thing + ending
      )
    )
    .join(' ');

/** Folded, without spaces. Fields choose in this order, so a lone "Name" is the client's and a spare one the title. */
export const HEADINGS: Record<ImportField, string> = {
  id: 'vanwardid',
  reference: `reference ref ${numbered('order', 'reference', 'ref', 'job', 'task', 'delivery', 'workorder', 'external', 'internal', 'our', 'booking', 'consignment', 'shipment', 'tracking', 'ticket', 'invoice', 'po')}
    order salesorder workorder invoice referenz auftrag auftragsnummer auftragsnr bestellnummer bestellnr commande nocommande ncommande
    numerodecommande referencia pedido riferimento referentie ordernummer id`,
  address: `address fulladdress streetaddress addressline1 address1 line1 street1 addr addr1 street streetname road
    ${person('address')} adresse anschrift strasse str strassehausnummer strassenr rue direccion calle indirizzo via adres straat
    endereco morada adress destination location where dropoff deliverto shipto to stop`,
  houseNumber:
    'housenumber houseno streetnumber streetno buildingnumber hausnummer hausnr huisnummer civico',
  addressExtra:
    'addressline2 address2 line2 street2 addr2 addressline3 address3 apartment apt flat suite aptsuite floor unitnumber adresszusatz complement complementdadresse',
  town: 'town city cityortown citytown towncity posttown suburb locality village ort stadt gemeinde ville commune ciudad localidad citta comune plaats woonplaats stad cidade',
  region:
    'countyorstate stateprovince province state county bundesland provincia st',
  postcode:
    'postcode postalcode zip zipcode zippostalcode postcodezip postal plz postleitzahl codepostal codigopostal cp cap cep postnummer eircode',
  country: 'country countrycode land pays pais paese',
  lat: 'latitude lat gpslat breitengrad latitud latitudine',
  lng: 'longitude lng lon long gpslng gpslon langengrad longitud longitudine',
  coordinates:
    'coordinates coords latlng latlong latlon latitudelongitude gps koordinaten coordonnees',
  date: 'date scheduleddate servicedate visitdate appointmentdate duedate scheduledat scheduledfor scheduled datetime day due datum lieferdatum liefertag datedelivraison fecha fechadeentrega data',
  windowStart: `windowstart timewindowstart completeafter after deliverafter windowfrom timewindowfrom timefrom fromtime starttime timestart
    twstart twopen opens slotstart earliest earliesttime earliestarrival notbefore start from von ab debut heurededebut desde dalle`,
  windowEnd: `windowend timewindowend completebefore before deliverbefore deliverby windowto timewindowto timeto totime endtime timeend
    twend twclose closes slotend latest latesttime latestarrival notafter deadline end until to bis fin heuredefin hasta alle tot`,
  window:
    'timewindow window timeslot slot timerange time times appointment appointmenttime when zeitfenster lieferzeit uhrzeit zeit creneau creneauhoraire horaire heure horario franja hora fasciaoraria tijdvak',
  durationMin:
    'duration durationmin servicetime serviceduration servicemin serviceminutes timeonsite timeatstop stoptime dwelltime minutes mins service dauer duree duracion durata duur',
  load: 'load quantity qty demand parcels packages boxes pallets pieces units lineitemquantity menge anzahl pakete kisten kartons paletten stuck colis cartons crates cases itemcount pcs quantite cantidad bultos colli aantal weight gewicht poids peso',
  type: 'type ordertype servicetype kind action deliverypickup pickupdelivery pickupordelivery deliveryorpickup pickupdropoff typ art tipo task job service',
  isPickup: 'ispickup pickup pickuptask',
  driver:
    'driveremail driver drivername assigneddriver assignedto assignee courier rider technician worker fahrer chauffeur livreur conductor autista',
  locked: 'locked',
  signatureRequired:
    'signaturerequired requiresignature requiressignature needssignature signature unterschrift',
  clientName: `${person('name', '')} contactperson accountname fullname deliverto shipto name kunde kundenname empfanger destinataire nom cliente nombre nome klant naam`,
  clientPhone: `${person('phone', 'phonenumber', 'mobile', 'tel', 'telephone')} phone phonenumber phoneno telephone telephonenumber tel telno contactnumber contactno
    mobile mobilenumber mobileno mobilephone cell cellno cellphone telefon telefonnummer handy portable telefono telefoon telefone customercontact clientcontact contact number`,
  clientEmail: `${person('email', 'emailaddress')} email emailaddress mail courriel correo contact`,
  title:
    'title taskname jobname stopname task job subject summary titel titre titulo titolo addressname company companyname business businessname firma name stop',
  notes: `taskdetails notes note ${person('notes', 'note')} drivernotes ordernotes instructions specialinstructions comments comment remarks details description
    bemerkung bemerkungen notiz notizen hinweis hinweise kommentar remarque remarques commentaire commentaires notas observaciones opmerking opmerkingen`,
  cancelled: 'cancelled cancelledat canceled canceledat',
};

/** Words that offices cut short in a heading. */
export const ABBREVIATIONS = new Map(
  Object.entries({
    account: 'acct',
    address: 'addr',
    appointment: 'appt',
    customer: 'cust',
    delivery: 'del deliv dlv dlvy',
    description: 'desc descr',
    instructions: 'instr',
    invoice: 'inv',
    order: 'ord',
    phone: 'ph',
    required: 'req reqd',
    signature: 'sig',
    suite: 'ste',
  }).flatMap(([word, shorts]) => shorts.split(' ').map(short => [short, word]))
);
