import { MEDIA_LIMITS, type MediaRule } from '@waterspot/core/media/rules';
import { i18n } from '@/locales';
import type { Problem } from '@/utils/media/prepare';

const seconds = MEDIA_LIMITS.videoSeconds;

export function ruleLabel({ photo, video }: MediaRule): string {
  return i18n.t(`media:label.${video === 0 ? 'photo' : photo === 1 ? 'one' : 'both'}`);
}

export function allowedText({ photo, video, mixed }: MediaRule): string {
  const shape = video === 0 ? 'photo' : mixed ? 'mixed' : photo === 1 ? 'one' : 'either';
  return i18n.t(`media:allowed.${shape}`, { photos: photo, seconds });
}

export function problemText(problem: Problem, rule: MediaRule): string {
  const megabytes = MEDIA_LIMITS.videoBytes / 1024 / 1024;
  return i18n.t(`media:problem.${problem}`, { allowed: allowedText(rule), seconds, megabytes });
}
