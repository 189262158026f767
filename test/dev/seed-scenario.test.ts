import { loadTodayOverview } from '@/services/today';

import { seedScenario, type ScenarioName } from '../../dev/scenarios/seed-scenario';
import { createTestServices, type TestServices } from '../support/test-services';

async function createSeededServices(name: ScenarioName, options = {}): Promise<TestServices> {
  const services = await createTestServices('2027-01-21 13:12');
  await seedScenario(services, name, options);
  return services;
}

function queryRows(services: TestServices, sql: string): unknown[][] {
  return services.getDatabase().connection.executeQuery(sql).rows;
}

const PAST_DOSES_SQL = "select * from doses where dose_date <= '2027-01-20' order by id";

test('the typical scenario has a 12-day streak', async () => {
  expect(loadTodayOverview(await createSeededServices('typical')).streakDayCount).toBe(12);
});

test('the typical scenario has an adherence of 95%', async () => {
  const sql = `select round(100 * avg(state in ('taken', 'late'))) from doses where state != 'pending'`;
  expect(queryRows(await createSeededServices('typical'), sql)).toEqual([[95]]);
});

test('equal seeds yield equal histories', async () => {
  const first = await createSeededServices('typical');
  const second = await createSeededServices('typical');
  expect(queryRows(second, PAST_DOSES_SQL)).toEqual(queryRows(first, PAST_DOSES_SQL));
});

test('another seed yields another history', async () => {
  const first = await createSeededServices('typical');
  const second = await createSeededServices('typical', { randomSeed: 2 });
  expect(queryRows(second, PAST_DOSES_SQL)).not.toEqual(queryRows(first, PAST_DOSES_SQL));
});

test('a perfect streak spans the whole history', async () => {
  const services = await createSeededServices('typical', { isStreakPerfect: true });
  expect(loadTodayOverview(services).streakDayCount).toBe(682);
});

test('the heavy scenario has the row counts that the performance targets name', async () => {
  const sql = `select
    (select count(*) from doses where dose_date <= '2027-01-21'), (select count(*) from lab_results),
    (select count(*) from imaging_exams), (select count(*) from attachments)`;
  expect(queryRows(await createSeededServices('heavy'), sql)).toEqual([[43_800, 120, 40, 300]]);
});
