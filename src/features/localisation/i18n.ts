import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import backup from './en/backup.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import doses from './en/doses.json';
import errors from './en/errors.json';
import events from './en/events.json';
import family from './en/family.json';
import medicines from './en/medicines.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import pins from './en/pins.json';
import recovery from './en/recovery.json';
import reminders from './en/reminders.json';
import report from './en/report.json';
import settings from './en/settings.json';
import units from './en/units.json';

const en = {
  backup,
  calendar,
  common,
  doses,
  errors,
  events,
  family,
  medicines,
  notifications,
  onboarding,
  pins,
  recovery,
  reminders,
  report,
  settings,
  units,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
