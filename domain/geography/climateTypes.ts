/** `reason` says what on the chart identifies these stations. */
type StationGroup = { stationIds: string[]; reason: string };

/**
 * The model-labelled stations that have one climate type in Romanian textbooks. Transitional and
 * disputed stations (Berlin, Prague, Vienna, Madrid, Reykjavík, all of Romania) have none.
 */
export const CLIMATE_TYPES: (StationGroup & { name: string })[] = [
  {
    name: 'Temperat-oceanic',
    stationIds: ['valentia', 'brest', 'bergen', 'londra-heathrow'],
    reason: 'Iernile sunt blânde, verile răcoroase, iar precipitațiile cad tot anul.',
  },
  {
    name: 'Temperat-continental',
    stationIds: ['moscova', 'kiev', 'astrahan'],
    reason: 'Iernile sunt reci, verile calde, iar amplitudinea termică este mare.',
  },
  {
    name: 'Mediteranean',
    stationIds: ['sevilla', 'larnaca', 'marsilia-marignane'],
    reason: 'Verile sunt fierbinți și secetoase, iar ploile cad mai ales toamna și iarna.',
  },
  {
    name: 'Subpolar',
    stationIds: ['vardo'],
    reason: 'Iarna este lungă, cu medii negative, iar vara este scurtă și rece.',
  },
];

/** Romanian stations that differ enough for a chart to identify each among the others. */
export const ROMANIAN_LOCATIONS: StationGroup[] = [
  {
    stationIds: ['varful-omu'],
    reason: 'Media anuală negativă și precipitațiile bogate indică etajul alpin.',
  },
  {
    stationIds: ['sulina'],
    reason: 'Verile calde și cele mai puține precipitații din țară indică Delta Dunării.',
  },
  {
    stationIds: ['miercurea-ciuc'],
    reason:
      'Iernile geroase și verile răcoroase indică o depresiune intramontană, cu inversiuni termice.',
  },
  {
    stationIds: ['drobeta-turnu-severin'],
    reason:
      'Iernile blânde și al doilea maxim de precipitații, în sezonul rece, indică influențe submediteraneene.',
  },
];
