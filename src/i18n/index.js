import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import app from './en/app.json';
import billing from './en/billing.json';
import coach from './en/coach.json';
import common from './en/common.json';
import connections from './en/connections.json';
import fitness from './en/fitness.json';
import legal from './en/legal.json';
import plan from './en/plan.json';
import planChanges from './en/planChanges.json';
import player from './en/player.json';
import rides from './en/rides.json';

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: {
      account,
      app,
      billing,
      coach,
      common,
      connections,
      fitness,
      legal,
      plan,
      planChanges,
      player,
      rides,
    },
  },
  defaultNS: 'common',
  initAsync: false,
  // Text components do not interpret markup.
  interpolation: { escapeValue: false },
});

export { i18n };
