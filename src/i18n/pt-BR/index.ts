import type { en } from '../en';
import { account } from './account';
import { adherence } from './adherence';
import { assessments } from './assessments';
import { auth } from './auth';
import { companion } from './companion';
import { consultations } from './consultations';
import { energyNeeds } from './energyNeeds';
import { evolution } from './evolution';
import { finance } from './finance';
import { foodImport } from './foodImport';
import { foods } from './foods';
import { history } from './history';
import { home } from './home';
import { invites } from './invites';
import { lock } from './lock';
import { overview } from './overview';
import { patients } from './patients';
import { planTools } from './planTools';
import { plans } from './plans';
import { schedule } from './schedule';
import { settings } from './settings';
import { sync } from './sync';
import * as shared from './common';

export const ptBR: typeof en = {
  ...shared,
  account,
  adherence,
  assessments,
  auth,
  companion,
  consultations,
  energyNeeds,
  evolution,
  finance,
  foodImport,
  foods,
  history,
  home,
  invites,
  lock,
  overview,
  patients,
  planTools,
  plans,
  schedule,
  settings,
  sync,
};
