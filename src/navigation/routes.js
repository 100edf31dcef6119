import * as account from '../screens/Account/routes.js';
import * as exchange from '../screens/Exchange/routes.js';
import * as fields from '../screens/Fields/routes.js';
import * as notes from '../screens/Notes/routes.js';
import * as planner from '../screens/Planner/routes.js';
import * as rotation from '../screens/Rotation/routes.js';
import * as support from '../screens/Support/routes.js';
import * as weather from '../screens/Weather/routes.js';

const { Fields, Notes, Weather, Rotation, Account, ...overTabs } = {
  ...account,
  ...exchange,
  ...fields,
  ...notes,
  ...planner,
  ...rotation,
  ...support,
  ...weather,
};

export const TABS = [
  { name: 'Fields', icon: 'map', component: Fields },
  { name: 'Notes', icon: 'document-text', component: Notes },
  { name: 'Weather', icon: 'partly-sunny', component: Weather },
  { name: 'Rotation', icon: 'grid', component: Rotation },
  { name: 'Account', icon: 'person', component: Account },
];

export const STACK_SCREENS = overTabs;
