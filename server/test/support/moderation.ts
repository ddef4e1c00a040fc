import type { Target } from '@waterspot/core/content/authored';
import { REPORTS_TO_HIDE } from '@waterspot/core/moderation/reports';
import { expect } from 'vitest';
import { addMembers, type TestMember } from './members';
import type { TestServer } from './server';

export const report = (member: Pick<TestMember, 'post'>, { type, id }: Target, reason = 'spam') =>
  member.post('/reports', { targetType: type, targetId: id, reason });

/** New members report the target all at once: by default, just enough of them to hide it. */
export async function reportByMany(server: TestServer, target: Target, count: number = REPORTS_TO_HIDE) {
  const reporters = await addMembers(server, count);
  const replies = await Promise.all(reporters.map((member) => report(member, target)));
  expect(replies.map(({ status }) => status)).toEqual(reporters.map(() => 201));
  return reporters;
}

export const decide = (operator: Pick<TestMember, 'post'>, { type, id }: Target, verdict: 'restore' | 'remove') =>
  operator.post(`/operator/queue/${type}/${id}`, { verdict });
