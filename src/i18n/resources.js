import about from './areas/about.json';
import alertCheck from './areas/alertCheck.json';
import backup from './areas/backup.json';
import calendar from './areas/calendar.json';
import cloudBackups from './areas/cloudBackups.json';
import common from './areas/common.json';
import detail from './areas/detail.json';
import directions from './areas/directions.json';
import editor from './areas/editor.json';
import feedback from './areas/feedback.json';
import format from './areas/format.json';
import guide from './areas/guide.json';
import navigation from './areas/navigation.json';
import notification from './areas/notification.json';
import places from './areas/places.json';
import premium from './areas/premium.json';
import recents from './areas/recents.json';
import recovery from './areas/recovery.json';
import schedule from './areas/schedule.json';
import settings from './areas/settings.json';
import sync from './areas/sync.json';
import zonePicker from './areas/zonePicker.json';

const AREAS = {
  about,
  alertCheck,
  backup,
  calendar,
  cloudBackups,
  common,
  detail,
  directions,
  editor,
  feedback,
  format,
  guide,
  navigation,
  notification,
  places,
  premium,
  recents,
  recovery,
  schedule,
  settings,
  sync,
  zonePicker,
};

function collectStrings(language) {
  return Object.fromEntries(
    Object.entries(AREAS).map(([name, area]) => [name, area[language]]),
  );
}

export const resources = Object.fromEntries(
  Object.keys(common).map(language => [
    language,
    { translation: collectStrings(language) },
  ]),
);
