// https://download.geonames.org/export/dump/readme.txt
const COLUMNS = [
  'id',
  'name',
  'asciiName',
  'alternateNames',
  'lat',
  'lon',
  'featureClass',
  'featureCode',
  'countryCode',
  'alternateCountryCodes',
  'regionCode',
  'admin2Code',
  'admin3Code',
  'admin4Code',
  'population',
  'elevation',
  'digitalElevation',
  'tz',
  'modificationDate',
];

function parseRow(line) {
  const values = line.split('\t');
  const getValue = column => values[COLUMNS.indexOf(column)];
  return {
    lat: Number(getValue('lat')),
    lon: Number(getValue('lon')),
    countryCode: getValue('countryCode'),
    regionCode: getValue('regionCode'),
    population: Number(getValue('population')),
    tz: getValue('tz'),
  };
}

function formatRow(row) {
  return COLUMNS.map(column => row[column] ?? '').join('\t');
}

module.exports = { formatRow, parseRow };
