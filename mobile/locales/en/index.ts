import { account } from './account';
import { clips } from './clips';
import { common } from './common';
import { errors } from './errors';
import { knocks } from './knocks';
import { live } from './live';
import { lounge } from './lounge';
import { party } from './party';
import { plus } from './plus';
import { safety } from './safety';
import { sparks } from './sparks';
import { teams } from './teams';

export const en = {
  account,
  clips,
  common,
  errors,
  knocks,
  live,
  lounge,
  party,
  plus,
  safety,
  sparks,
  teams,
};
