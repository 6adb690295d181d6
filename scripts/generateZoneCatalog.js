const fs = require('node:fs');
const path = require('node:path');
const { buildCatalog } = require('./zoneCatalog/buildCatalog');
const { buildSearchIndex } = require('./zoneCatalog/buildSearchIndex');
const { loadCities } = require('./zoneCatalog/cities');

// A constant keeps the output reproducible. Set it to the current date when
// upgrading moment-timezone: the outdated-tzdata check covers the year before.
const GENERATION_DATE = '2027-01-09';
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'src', 'generated');

function writeJson(fileName, value) {
  const json = `${JSON.stringify(value)}\n`;
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}

const catalog = buildCatalog(GENERATION_DATE);
writeJson('zoneCatalog.json', catalog);
writeJson(
  'zoneSearchIndex.json',
  buildSearchIndex(catalog, loadCities(catalog)),
);
