import { buildJob } from '../../test/factories';
import { isOwed } from './jobs';

test('a completed job with a balance is owed', () => {
  expect(isOwed(buildJob({ status: 'completed' }))).toBe(true);
});

test('a completed job without a price is not owed', () => {
  const job = buildJob({ status: 'completed', priceCents: 0, totalCents: 0 });

  expect(isOwed(job)).toBe(false);
});
