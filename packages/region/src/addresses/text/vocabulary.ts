// The words that street names share, folded, in the languages that we know.
// Spellings joined by "=" mean the same, and the first stands for them all.
// Stored address indexes and remembered pins are filed by these, so a change needs both filed anew.

type Role = 'name' | 'type' | 'direction' | 'particle';

export interface Word {
  text: string;
  /** What all of its abbreviations come to. */
  short: string;
  role: Role;
}

/** Types that may also be written as the end of a longer word. */
const JOINED_TYPES = `
  str=strasse=straat=strada=straede=stras g=gasse=gatan=gata=gade=gaten=gat pl=platz=plein=plads=plass
  weg=wg allee=alle=al ln=laan gr=gracht stwg=steenweg v=vagen=vag=vej=veien=vei=vegen=vn
  ring damm ufer steig pfad graben kade singel dijk dreef steeg katu tie kuja torg=torget=torv`;

const TYPES = `
  st=street=saint=sankt=sint=sant=san ste=sainte sta=santa rd=road ave=avenue=av=avenida=avda=avinguda=aven
  blvd=boulevard=bd=boul=bld=bvd=bulevar=bulevardul=bul dr=drive=drv=doctor=doktor=docteur ln=lane ct=court=crt
  pl=place=plaza=plac=placa=plz=pza=piazza=pzza sq=square ter=terrace=terr=tce cres=crescent cl=close
  gr=grove=gro gdns=gardens hwy=highway pkwy=parkway=pky cir=circle trl=trail aly=alley way=wy
  expy=expressway fwy=freeway tpke=turnpike pde=parade esp=esplanade xing=crossing mews walk
  r=rue=rua ch=chemin=chem imp=impasse rte=route crs=cours fg=faubourg=fbg quai chee=chaussee
  pass=passage allee=all=aleja=aleje=alameda=aleea c=calle=carrer=cll cra=carrera=kr ctra=carretera
  po=paseo=passeig=pg=pso cno=camino pje=pasaje=passatge=ptge rda=ronda rbla=rambla
  tv=travessa=travesia=trav pc=praca=pca estr=estrada lg=largo=lgo v=via vle=viale cso=corso vic=vicolo
  ple=piazzale ul=ulica=ulice os=osiedle nam=namesti=namestie u=utca krt=korut
  cad=caddesi=cd=cadde sk=sokak=sok=sokagi jl=jalan=jln tn=tanav mnt=maantee iela g=gatve
  ул=улица вул=вулиця пр=проспект=просп пер=переулок бул=бульвар=булевард пл=площадь наб=набережная
  οδος λεωφ=λεωφορος`;

const DIRECTIONS = `
  n=north=nth s=south=sth e=east w=west ne=northeast nw=northwest se=southeast sw=southwest`;

const PARTICLES = `
  the of and de des du d la le les l el los las del dels di da do dos das della delle dei degli dell
  der den dem van von het und et y am an im in auf zum zur`;

const NAMES = `
  mt=mount ft=fort pk=park hts=heights ctr=centre=center gt=great upr=upper lwr=lower jr=junior
  prof=professor=profesor=professeur gen=general=gal=gral=generala mal=marechal pres=president=presidente=pdt
  bgm=burgermeister=buergermeister hl=heiligen sv=svateho ks=ksiedza sra=senhora=senora sto=santo
  hbf=hauptbahnhof bhf=bahnhof stn=station univ=university hosp=hospital
  1=first 2=second 3=third 4=fourth 5=fifth 6=sixth 7=seventh 8=eighth 9=ninth 10=tenth 11=eleventh 12=twelfth`;

function readWords(list: string, role: Role): Word[] {
  return list
    .replaceAll('ς', 'σ')
    .trim()
    .split(/\s+/)
    .flatMap(group =>
      group.split('=').map((text, _, [short = text]) => ({ text, short, role }))
    );
}

const joinedTypes = readWords(JOINED_TYPES, 'type');

export const KNOWN = new Map(
  [
    ...joinedTypes,
    ...readWords(TYPES, 'type'),
    ...readWords(DIRECTIONS, 'direction'),
    ...readWords(PARTICLES, 'particle'),
    ...readWords(NAMES, 'name'),
  ].map(word => [word.text, word])
);

const endingIn = (words: Word[]) =>
  new RegExp(
    `^(\\p{L}{2,}?)(${words.map(({ text }) => text).join('|')})$`,
    'u'
  );
const COMPOUND = endingIn(
  joinedTypes.filter(({ text }) => text.length > 2 || text === 'pl')
);
// Only a full stop tells "Herreng." from "Freiburg".
const CLIPPED_COMPOUND = endingIn(joinedTypes);

function toWord(text: string): Word {
  return (
    KNOWN.get(text) ?? {
      text,
      short: text.replace(/^(\d+)(?:st|nd|rd|th|er|e|de|o)$/, '$1'),
      role: 'name',
    }
  );
}

/** A folded token's words: two for "hauptstrasse", otherwise one. */
export function wordsIn(token: string, clipped: boolean): Word[] {
  const parts =
    !KNOWN.has(token) && (clipped ? CLIPPED_COMPOUND : COMPOUND).exec(token);
  return parts ? parts.slice(1).map(toWord) : [toWord(token)];
}
