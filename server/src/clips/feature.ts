import { clipRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/refusal';
import { toClip } from '../profiles/ownClip';
import { chooseEngine, type Engine } from './ffmpeg';
import { eraseAbandonedIntakes } from './intake';
import { serveMedia } from './media';
import { processClip } from './pipeline';
import { purgeDueClips } from './purge';
import { COPY_CLIP, requeueLapsed, TRANSCODE_CLIP } from './queue';
import type { Scorer } from './scorer';
import { modelScreening } from './screening';
import { readClip } from './status';
import { ERASE_FILES, eraseFiles } from './storage';
import { toolsOf } from './tools';
import { serveUpload } from './upload';

/** What an operator or a test may plug in. */
export interface ClipsParts {
  scorer?: Scorer;
  ffmpeg?: Engine;
  /** False loads the screening model at the first clip, not soon after the start. */
  warmScreening?: boolean;
}

/** The start has the processor to itself first. */
const WARM_AFTER_MS = 1000;

export function clipsFeature(parts: ClipsParts): Feature {
  const stopping = new AbortController();
  const models = modelScreening();
  let warming: NodeJS.Timeout | undefined;

  return {
    async register(api) {
      const { platform } = api;
      const { config, jobs } = platform;
      const tools = {
        engine: parts.ffmpeg ?? chooseEngine(),
        scorer: parts.scorer ?? models.score,
      };
      toolsOf.set(platform, tools);

      serveMedia(api);
      serveUpload(api, tools.engine);
      api.route(clipRoutes.read, async call => {
        const clip = await readClip(call, call.params.id);
        if (clip?.ownerId !== call.member.id) throw notFound();
        return toClip(call, clip);
      });

      await jobs.handle(ERASE_FILES, data => eraseFiles(platform, data));
      for (const job of [COPY_CLIP, TRANSCODE_CLIP]) {
        await jobs.handle(job, ({ clipId }) =>
          processClip(platform, tools, clipId, stopping.signal)
        );
      }
      if (config.RUN_JOBS && !parts.scorer && parts.warmScreening !== false) {
        warming = setTimeout(models.warm, WARM_AFTER_MS);
      }
    },
    async sweep(platform) {
      await requeueLapsed(platform);
      await purgeDueClips(platform);
      await eraseAbandonedIntakes(platform);
    },
    async stop() {
      clearTimeout(warming);
      stopping.abort();
      await models.stop();
    },
  };
}
