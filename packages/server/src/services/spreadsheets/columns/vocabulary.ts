// The words that headings are made of. Each meaning lists its spellings, folded and without spaces:
// English, German, French and Spanish, then a few from other languages.
/* eslint-disable words/untranslated -- These are matched, never shown. */

const SPELLINGS = {
  // Which end of the trip, or whose
  delivery: `delivery deliveries deliver deliv del dlv dlvy dropoff drop destination dest dst
    liefer lieferung anlieferung zustell zustellung entlade ziel livraison livrer depose entrega reparto destino consegna`,
  shipping: 'shipping ship fulfilment fulfillment versand expedition envio',
  recipient:
    'recipient consignee receiver empfanger warenempfanger destinataire destinatario',
  pickup: `pickup pickupfrom pu collection collect collectfrom origin src shipfrom abhol abholung belade
    enlevement retrait collecte ramassage origine recogida recoleccion origen
    istabholung estunecollecte esrecogida`,
  sender: 'sender shipper consignor absender versender expediteur remitente',
  billing:
    'billing bill billto invoiceto soldto payer payor mailing auftraggeber facturation facturacion fiscal',
  invoice: 'invoice inv rechnung facture factura',
  client:
    'client clients customer customers cust account acct patient kunde kunden cliente paciente klant',
  buyer: 'buyer kaufer besteller acheteur comprador',
  contact:
    'contact contactperson attn ansprechpartner kontakt kontaktperson contacto',
  driver: `driver courier rider technician engineer worker assigned assign assignee fahrer techniker kurier
    chauffeur livreur technicien conductor repartidor chofer tecnico autista`,
  /** What only the office cares about. No field takes a heading that has one of these. */
  office: `seller vendor supplier merchant warehouse depot hub return vehicle van ip web url payment payments paid
    created updated modified entered placed sale shipped fulfilled printed completed arrived delivered actual reporting
    birth expiry tax price cost fee currency method zone timezone drive
    lager lieferant fahrzeug zahlung erstellt geburts beleg preis entrepot fournisseur paiement creation naissance prix
    almacen proveedor vendedor pago creacion nacimiento precio`,

  // What it is about
  task: 'task job visit besuch einsatz tatigkeit leistung visite intervention prestation visita tarea',
  stop: 'stop stopp arret parada',
  site: 'site onsite',
  service: 'service servicio',
  order: `order ordered ord salesorder workorder purchase purchased po booking ticket prescription rx
    auftrag bestell bestellung rezept commande cde ordonnance pedido orden receta`,
  consignment:
    'consignment shipment tracking waybill external internal our sendung lieferschein bon bl albaran',
  item: `item lineitem product products article goods artikel produkt produkte ware
    produit produits marchandise designation articulo producto productos mercancia`,
  sku: 'sku',
  barcode:
    'barcode barcodes ean gtin upc strichcode codebarre codebarres codigodebarras',

  // Places
  address: `address addresses addr adress postaladdress adresse anschrift adressepostale
    direccion direccionpostal domicilio indirizzo adres endereco morada`,
  street: 'street road strasse str rue voie calle via straat',
  location: 'location where standort stelle lieu ubicacion lugar',
  line: 'line zeile ligne linea',
  house: 'house building haus exterior huis civico',
  flat: `apartment apt flat suite ste floor zusatz wohnung etage complement batiment appartement
    piso puerta complemento interior`,
  unit: 'unit',
  city: 'city stadt ort wohnort ville ciudad citta stad cidade plaats woonplaats',
  town: 'town posttown gemeinde commune poblacion municipio comune',
  suburb: 'suburb locality village localite localidad colonia',
  state: 'state etat estado',
  province: 'province bundesland kanton provincia',
  county: 'county region departement',
  st: 'st',
  postcode:
    'postcode postal zip zipcode eircode plz postleitzahl npa cp cap cep postnummer',
  country: 'country land pays pais paese',
  lat: 'latitude lat breitengrad latitud latitudine',
  lng: 'longitude lng lon long langengrad longitud longitudine',
  coordinates:
    'coordinates coordinate coords coord gps geo koordinaten coordonnees coordenadas',

  // Times
  date: 'date datum fecha data',
  day: 'day tag jour dia',
  time: 'time times zeit uhrzeit heure horaire horaires hora horario',
  window:
    'window tw slot range fenster creneau plage franja ventana tramo horaria fasciaoraria tijdvak',
  appointment: 'appointment appt when termin rdv rendezvous cita',
  from: `from start begin open opens earliest after completeafter notbefore von ab beginn fruhestens
    de debut depart desde inicio dalle`,
  to: `to end until till close closes latest before completebefore by notafter deadline bis ende nach spatestens
    a fin limite hasta alle tot`,
  ready: 'ready release bereit abholbereit fertig pret prete listo lista',
  wanted: `requested required require requires needs needed req reqd scheduled planned preferred desired promised promise expected due
    wunsch gewunschte gewunschtes geplante geplantes erforderlich falliger
    souhaite souhaitee prevu prevue demandee requis requise obligatoire
    solicitada prevista programada deseada requerida obligatoria obligatorio`,
  duration:
    'duration dwell dauer standzeit duree temps duracion tiempo durata duur',
  minutes: 'minutes mins min mn minuten minutos',
  timeUnit: `h hr hrs hours s sec secs seconds hhmm std stunden sek sekunden heures secondes horas seg segundos`,

  // Amounts
  load: 'load demand ladung charge carga',
  quantity:
    'quantity qty count numberof noof menge anzahl quantite qte nb nbre cantidad cant aantal',
  parcels: `parcels parcel packages package boxes pallets pieces units cartons crates cases pcs pakete packstucke kisten kartons paletten stuck
    colis nombredecolis palettes bultos numerodebultos nobultos nodebultos paquetes cajas unidades colli`,
  items: 'items articles articulos',
  weight: 'weight gewicht poids peso',
  amount: 'amount balance cash betrag montant importe',
  cashOnDelivery: `cashondelivery nachnahme zukassieren contreremboursement aencaisser montantdu
    contrareembolso contrarreembolso acobrar porcobrar`,
  /** Cash on delivery in English, and a code in Spanish. */
  cod: 'cod',
  total: 'total gross gesamt brutto',

  // The rest
  no: 'no number num nr nbr n nummer numero nro',
  id: 'id',
  code: 'code codigo',
  reference: 'reference ref referenz referencia riferimento referentie',
  name: 'name nom nombre nome naam',
  fullName: 'fullname nomcomplet nombrecompleto',
  givenName: 'firstname givenname forename vorname prenom',
  surname:
    'lastname surname familyname nachname familienname nomdefamille apellido apellidos',
  company:
    'company business firmen unternehmen societe entreprise raisonsociale empresa razonsocial',
  /** A company in German, and a signature in Spanish. */
  firma: 'firma',
  title: 'title subject summary titel betreff titre objet titulo asunto titolo',
  phone: `phone telephone tel ph mobile cell cellphone telefon handy mobil rufnummer portable
    telefono telf tlf movil celular telefoon telefone`,
  email: 'email mail courriel correo correoelectronico',
  notes: `notes note instructions instruction instr comments comment directions bemerkung notiz notizen hinweis hinweise kommentar anmerkung anmerkungen
    remarque commentaire commentaires consignes notas nota observaciones comentarios instrucciones opmerking opmerkingen`,
  remarks: 'remarks bemerkungen remarques',
  description:
    'description desc descr details beschreibung descripcion detalles',
  type: 'type kind action typ art tipo',
  skills: `skills skill qualification qualifications capabilities qualifikation qualifikationen fahigkeiten
    competence competences habilidad habilidades competencias`,
  priority:
    'priority prio urgency prioritat dringlichkeit priorite urgence prioridad urgencia',
  urgent: 'urgent rush dringend eilig urgente',
  pair: 'pair paar paire pareja',
  status: 'status statut estatus',
  cancelled:
    'cancelled canceled storniert annule annulee cancelado cancelada anulado anulada',
  signature: 'signature sig unterschrift',
  photo: 'photo foto',
  scan: 'scan escaneo',
  locked: 'locked fixiert verrouillee fijada',
  vanward: 'vanward',
  first: '1',
  second: '2 2nd 2e second zweites deuxieme segunda segundo',
  third: '3 4 5',
  /** Words that change nothing. */
  filler:
    'full complete completa main primary special financial arrival at for is kg lb lbs deg optional',
};

export type Word = keyof typeof SPELLINGS;

export const WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([word, spellings]) =>
    spellings.split(/\s+/).map(spelling => [spelling, word as Word])
  )
);

/** These mean nothing between two other words, as in "Fecha de entrega". */
export const PARTICLES = new Set(
  'of the and or on in s und der des fur vor zum zur de du d l la le et en sur del el y'.split(
    ' '
  )
);
