import {
  findMaximum,
  findMinimum,
  groupByKey,
  type NonEmptyArray,
} from '../../utils/collections';
import { HOUR_MS } from '../../utils/durations';
import {
  findFirstAffectedTime,
  findLastAffectedTime,
} from '../grouping/affectedTimes';
import { groupSightingsOfAmount } from '../grouping/groupSightings';
import {
  getEarliestMatchTime,
  getLatestTime,
  IDENTITY_WINDOW_MS,
  LATE_WINDOW_MS,
} from '../grouping/matchRules';
import { IS_FAR_REACHING } from './schema';
import type { Database } from './store';
import { selectTransactions, type StoredTransaction } from './transactionTable';

export type StoredGroup = NonEmptyArray<StoredTransaction>;

/** The changed sightings of one amount, and the inclusive time window loaded around them. */
interface RegroupTask {
  changed: StoredGroup;
  from: number;
  to: number;
}

// Makes a second load of the window rare.
const WINDOW_MARGIN_MS = HOUR_MS;

// Selects whole groups: those with a member in a task's window, and those up to IDENTITY_WINDOW_MS
// outside it that a late delivery, an owner's action or an identifier may tie to a change.
const CONTEXT_CONDITION = `source <> 'manual' AND groupId IN (
  WITH task AS MATERIALIZED (
    SELECT value ->> 0 AS amountPaise, value ->> 1 AS fromTime, value ->> 2 AS toTime FROM jsonb_each(?))
  SELECT groupId FROM task CROSS JOIN transactions INDEXED BY transactions_by_amount USING (amountPaise)
  WHERE occurredAt BETWEEN fromTime - ${HOUR_MS} AND toTime + ${HOUR_MS}
    AND (occurredAt BETWEEN fromTime AND toTime OR sentAt BETWEEN fromTime AND toTime)
  UNION ALL
  SELECT groupId FROM task CROSS JOIN transactions INDEXED BY transactions_far_reaching USING (amountPaise)
  WHERE ${IS_FAR_REACHING}
    AND occurredAt BETWEEN fromTime - ${IDENTITY_WINDOW_MS} AND toTime + ${IDENTITY_WINDOW_MS}
    AND (memberIds IS NOT NULL
      OR ((occurredAt >= fromTime OR sentAt >= fromTime)
        AND (occurredAt <= toTime OR sentAt <= toTime
          OR offlineSince + min(coalesce(sentAt - occurredAt, 0), 0) <= toTime)))
  UNION ALL
  SELECT groupId FROM (
    SELECT groupId, occurredAt FROM json_each(?) CROSS JOIN transactions ON upiRef = value COLLATE NOCASE
    UNION ALL
    SELECT groupId, occurredAt FROM json_each(?) CROSS JOIN transactions ON appTransactionId = value
    UNION ALL
    SELECT groupId, occurredAt FROM json_each(?) CROSS JOIN transactions ON transactions.id = value)
  WHERE occurredAt BETWEEN ? AND ?)`;

function createTask(
  changed: StoredGroup,
  earliestTime: number,
  latestTime: number
): RegroupTask {
  return {
    changed,
    from: earliestTime - WINDOW_MARGIN_MS,
    to: latestTime + WINDOW_MARGIN_MS,
  };
}

async function loadContext(
  database: Database,
  tasks: readonly RegroupTask[]
): Promise<Map<number, StoredGroup>> {
  const changed = tasks.flatMap((task) => task.changed);
  const stored = await selectTransactions(database, CONTEXT_CONDITION, [
    ...[
      tasks.map((task) => [task.changed[0].amountPaise, task.from, task.to]),
      changed.flatMap((sighting) => sighting.upiRef ?? []),
      changed.flatMap((sighting) => sighting.appTransactionId ?? []),
      changed.flatMap((sighting) => sighting.memberIds ?? []),
    ].map((values) => JSON.stringify(values)),
    findMinimum(tasks, (task) => task.from) - IDENTITY_WINDOW_MS,
    findMaximum(tasks, (task) => task.to) + IDENTITY_WINDOW_MS,
  ]);
  return groupByKey(stored, (sighting) => sighting.amountPaise);
}

/** Returns the groups that differ from the cache, or a wider task when `stored` is too narrow to tell. */
function runTask(
  task: RegroupTask,
  stored: readonly StoredTransaction[]
): StoredGroup[] | RegroupTask {
  if (stored.length === 0 && task.changed.length === 1) {
    return [task.changed];
  }
  const changedIds = new Set(task.changed.map((sighting) => sighting.id));
  const sightings = [
    ...stored.filter((sighting) => !changedIds.has(sighting.id)),
    ...task.changed,
  ];
  const firstAffectedTime = findFirstAffectedTime(task.changed, stored);
  const cachedGroups = groupByKey(stored, (sighting) => sighting.groupId);

  const changedGroups = groupSightingsOfAmount(sightings, ([first]) =>
    first.occurredAt < firstAffectedTime ? first : null
  ).filter(
    ({ members, members: [first], rearrangedAt }) =>
      cachedGroups.get(first.groupId)?.length !== members.length ||
      // Beyond the window, the sightings that rearranged a group are not loaded.
      (first.rearrangedAt !== rearrangedAt && first.occurredAt <= task.to) ||
      members.some(
        (member) =>
          changedIds.has(member.id) || member.groupId !== first.groupId
      )
  );

  const regrouped = sightings.filter(
    (sighting) => sighting.occurredAt >= firstAffectedTime
  );
  const earliestTime = findMinimum(regrouped, getEarliestMatchTime);
  const latestTime = findLastAffectedTime(changedGroups, regrouped);
  if (earliestTime < task.from || latestTime > task.to) {
    return createTask(
      task.changed,
      Math.min(earliestTime, task.from),
      Math.max(latestTime, task.to)
    );
  }
  return changedGroups.map(({ members, rearrangedAt }) => {
    for (const member of members) {
      member.rearrangedAt = rearrangedAt;
    }
    return members;
  });
}

/**
 * Regroups the sightings around `changed`, which are not yet written, and returns
 * every group that differs from the cache. The result equals `groupSightings` over the whole store.
 */
export async function findChangedGroups(
  database: Database,
  changed: readonly StoredTransaction[]
): Promise<StoredGroup[]> {
  const changedGroups: StoredGroup[][] = [];
  let tasks = [
    ...groupByKey(changed, (sighting) => sighting.amountPaise).values(),
  ].map((sameAmount) =>
    createTask(
      sameAmount,
      findMinimum(sameAmount, getEarliestMatchTime),
      findMaximum(sameAmount, getLatestTime) + LATE_WINDOW_MS
    )
  );
  while (tasks.length > 0) {
    const storedByAmount = await loadContext(database, tasks);
    const widenedTasks: RegroupTask[] = [];
    for (const task of tasks) {
      const outcome = runTask(
        task,
        storedByAmount.get(task.changed[0].amountPaise) ?? []
      );
      if (Array.isArray(outcome)) {
        changedGroups.push(outcome);
      } else {
        widenedTasks.push(outcome);
      }
    }
    tasks = widenedTasks;
  }
  return changedGroups.flat();
}
