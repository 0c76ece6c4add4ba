import { account } from './account';
import { artists } from './artists';
import { attendance } from './attendance';
import { auth } from './auth';
import { catalogue } from './catalogue';
import { checkins } from './checkins';
import { cities } from './cities';
import { common } from './common';
import { discover } from './discover';
import { events } from './events';
import { favorites } from './favorites';
import { historyImport } from './historyImport';
import { leaderboards } from './leaderboards';
import { library } from './library';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { proposals } from './proposals';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { spotify } from './spotify';
import { stats } from './stats';
import { venues } from './venues';

export const en = {
  account,
  artists,
  attendance,
  auth,
  catalogue,
  checkins,
  cities,
  common,
  discover,
  events,
  favorites,
  historyImport,
  leaderboards,
  library,
  media,
  moderation,
  notifications,
  onboarding,
  profile,
  proposals,
  saved,
  search,
  settings,
  spotify,
  stats,
  venues,
} as const;
