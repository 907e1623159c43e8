import type { BranchKind } from '../../../domain/content/branch';

const HOURS = {
  branch: {
    it: 'Lun–ven 8:30–13:30 e 14:30–16:30',
    en: 'Mon–Fri 8:30–13:30 and 14:30–16:30',
  },
  adviser: {
    it: 'Su appuntamento, lun–ven 9:00–18:00',
    en: 'By appointment, Mon–Fri 9:00–18:00',
  },
};

type Place = [
  kind: BranchKind,
  name: string,
  city: string,
  address: string,
  areaCode: string,
  lat: number,
  lng: number,
];

// prettier-ignore
const PLACES: Place[] = [
  ['branch', 'Limpida Bari', 'Bari', 'Via degli Ulivi 41', '080', 41.1219, 16.8701],
  ['branch', 'Limpida Bologna', 'Bologna', 'Via dei Canali 7', '051', 44.4968, 11.3396],
  ['branch', 'Limpida Firenze', 'Firenze', 'Via dei Renaioli 18', '055', 43.7713, 11.2486],
  ['branch', 'Limpida Milano', 'Milano', 'Via dei Fontanili 22', '02', 45.4781, 9.2052],
  ['branch', 'Limpida Napoli', 'Napoli', 'Via delle Cisterne 9', '081', 40.8467, 14.2532],
  ['branch', 'Limpida Padova', 'Padova', 'Riviera delle Sorgenti 12', '049', 45.4109, 11.8792],
  ['branch', 'Limpida Palermo', 'Palermo', 'Via delle Zagare 30', '091', 38.1214, 13.3563],
  ['branch', 'Limpida Roma', 'Roma', 'Via degli Acquedotti 64', '06', 41.8986, 12.5035],
  ['branch', 'Limpida Torino', 'Torino', 'Corso dei Mulini 15', '011', 45.0637, 7.6802],
  ['adviser', 'Elena Sanna', 'Cagliari', 'Via delle Saline 5', '070', 39.2173, 9.1149],
  ['adviser', 'Nicolò Ravaglia', 'Forlì', 'Piazza delle Erbe Nuove 3', '0543', 44.2225, 12.0408],
  ['adviser', 'Chiara Baldelli', 'Perugia', 'Via del Pozzo Antico 11', '075', 43.1107, 12.3892],
  ['adviser', 'Samir Di Nardo', 'Pescara', 'Viale dei Trabocchi 27', '085', 42.4643, 14.2142],
  ['adviser', 'Irene Moser', 'Trento', 'Via delle Rogge 8', '0461', 46.0679, 11.1211],
];

export const BRANCHES = PLACES.map(
  ([kind, name, city, address, areaCode, lat, lng]) => ({
    kind,
    name,
    city,
    address,
    lat,
    lng,
    phone: `${areaCode} 000 0100`,
    hours: HOURS[kind],
  }),
);
