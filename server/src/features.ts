import { authFeature } from './auth/feature';
import { clipsFeature, type ClipsParts } from './clips/feature';
import { flowsFeature } from './flows/feature';
import { knocksFeature } from './knocks/feature';
import { likesFeature } from './likes/feature';
import { liveFeature } from './live/feature';
import { loungeFeature } from './lounge/feature';
import { partyFeature } from './party/feature';
import { plusFeature, type PlusParts } from './plus/feature';
import { profilesFeature } from './profiles/feature';
import { pushFeature, type PushParts } from './push/feature';
import { roomsFeature } from './rooms/feature';
import { safetyFeature } from './safety/feature';
import { samplesFeature } from './samples/feature';
import { sparksFeature } from './sparks/feature';
import { teamsFeature } from './teams/feature';
import type { Feature } from './platform/feature';
import type { PlatformParts } from './platform/open';

/** The parts that an operator or a test may replace. */
export type Parts = PlatformParts & ClipsParts & PlusParts & PushParts;

/** In the order in which they register and sweep. */
export function createFeatures(parts: Parts): Feature[] {
  return [
    authFeature(),
    profilesFeature(),
    pushFeature(parts),
    plusFeature(parts),
    clipsFeature(parts),
    sparksFeature(),
    teamsFeature(),
    loungeFeature(),
    likesFeature(),
    roomsFeature(),
    partyFeature(),
    liveFeature(),
    knocksFeature(),
    safetyFeature(),
    flowsFeature(),
    samplesFeature(),
  ];
}
