const fs = require('node:fs');
const path = require('node:path');
const lockFile = require('../package-lock.json');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/generated/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;

/** Development dependencies whose data ships in the zone catalog. */
const DATA_PACKAGE_NAMES = ['@vvo/tzdb', 'cldr-core', 'moment-timezone'];

function readParagraphs(projectPath) {
  return fs
    .readFileSync(path.join(PROJECT_DIRECTORY, projectPath), 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageLicense(packageDirectory) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, packageDirectory))
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap(fileName => readParagraphs(path.join(packageDirectory, fileName)));
}

// Optional packages are build tools whose presence depends on the machine.
function isProductionPackage({ dev, optional, devOptional }) {
  return !dev && !optional && !devOptional;
}

function listPackages() {
  return Object.entries(lockFile.packages)
    .filter(([directory]) => directory !== '')
    .map(([directory, entry]) => ({
      ...entry,
      directory,
      name: directory.split('node_modules/').at(-1),
    }))
    .filter(
      entry =>
        isProductionPackage(entry) || DATA_PACKAGE_NAMES.includes(entry.name),
    )
    .map(({ name, license, directory }) => ({
      name,
      license,
      paragraphs: readPackageLicense(directory),
    }));
}

/** Lists the installed versions of a package once, with the longest text. */
function listComponents() {
  const font = {
    name: 'Inter',
    license: 'OFL-1.1',
    paragraphs: readParagraphs('assets/fonts/OFL.txt'),
  };
  const componentsByKey = new Map(
    [font, ...listPackages()]
      .sort(
        (first, second) => first.paragraphs.length - second.paragraphs.length,
      )
      .map(component => [
        `${component.name} ${component.license}`.toLowerCase(),
        component,
      ]),
  );
  return [...componentsByKey.keys()]
    .sort()
    .map(key => componentsByKey.get(key));
}

/** Most licenses differ in one paragraph, so each paragraph is stored once. */
function indexParagraphs(components) {
  const paragraphs = [
    ...new Set(components.flatMap(component => component.paragraphs)),
  ];
  return {
    components: components.map(component => ({
      name: component.name,
      license: component.license,
      paragraphIndexes: component.paragraphs.map(text =>
        paragraphs.indexOf(text),
      ),
    })),
    paragraphs,
  };
}

const licenses = indexParagraphs(listComponents());
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses)}\n`);
console.log(`licenses.json: ${licenses.components.length} components`);
