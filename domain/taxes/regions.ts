/** The regions and autonomous provinces, with the numbers that the F24 knows them by. */
export const REGIONS = [
  'Abruzzo',
  'Basilicata',
  'Bolzano',
  'Calabria',
  'Campania',
  'Emilia-Romagna',
  'Friuli Venezia Giulia',
  'Lazio',
  'Liguria',
  'Lombardia',
  'Marche',
  'Molise',
  'Piemonte',
  'Puglia',
  'Sardegna',
  'Sicilia',
  'Toscana',
  'Trento',
  'Umbria',
  'Valle d’Aosta',
  'Veneto',
].map((name, index) => ({ code: String(index + 1).padStart(2, '0'), name }));

export const regionName = (code: string) =>
  REGIONS.find(region => region.code === code)?.name;
