// The set-based statements, written in SQL because Drizzle's builder cannot express them.
// Each has a name, so a connection prepares it once.

const ACCOUNT_COLUMNS = `
  user_id as "userId", epoch, wipe_epoch as "wipeEpoch",
  last_stamp as "lastStamp", purged_through as "purgedThrough"`;

/** $1 token hashes. `offset 0` forces one index lookup per hash. */
export const FIND_SESSIONS = {
  name: 'find_sessions',
  text: `
    select "lookupNumber", stored.*
    from unnest($1::text[]) with ordinality as lookup(hash, "lookupNumber"),
    lateral (
      select ${ACCOUNT_COLUMNS},
        last_used_at as "lastUsedAt", paging_purged_through as "pagingPurgedThrough"
      from sessions join accounts using (user_id)
      where token_hash = lookup.hash
      offset 0
    ) as stored`,
};

/**
 * $1 user ids, $2 the comma-separated record ids of each. `offset 0` forces one index lookup
 * per id, never a scan of the account.
 */
export const FIND_RECORDS = {
  name: 'find_records',
  text: `
    select "lookupNumber", stored.*
    from unnest($1::uuid[], $2::text[]) with ordinality as lookup(user_id, ids, "lookupNumber"),
    unnest(string_to_array(lookup.ids, ',')::uuid[]) as requested(id),
    lateral (
      select kind, id, stamp, body as json, is_deleted as "isDeleted", clamped_from as "clampedFrom"
      from records
      where records.user_id = lookup.user_id and records.id = requested.id
      offset 0
    ) as stored`,
};

/**
 * $1 user id, $2 epoch, $3 now, $4 write count, $5 to $9 one array element per write, and $10 one
 * line of JSON per write. The account's row stays locked until commit, so stamps commit in order.
 */
export const WRITE_RECORDS = {
  name: 'write_records',
  text: `
    with locked as (
      select last_stamp as previous_stamp, greatest(last_stamp, $3::bigint - 1) as base_stamp
      from accounts
      where user_id = $1 and epoch = $2
      for no key update
    ), stamped as (
      update accounts set last_stamp = base_stamp + $4::integer
      from locked
      where user_id = $1
      returning previous_stamp, base_stamp, last_stamp
    ), written as (
      insert into records (user_id, id, kind, stamp, is_deleted, clamped_from, body)
      select $1, id, kind, base_stamp + ordinal, is_deleted, clamped_from, body
      from stamped, unnest(
        $5::uuid[], $6::record_kind[], $7::boolean[], $8::jsonb[], string_to_array($10, chr(10))
      ) with ordinality as writes(id, kind, is_deleted, clamped_from, body, ordinal)
      on conflict (user_id, id, kind) do update
      set stamp = excluded.stamp, is_deleted = excluded.is_deleted,
        clamped_from = excluded.clamped_from, body = excluded.body
      where records.stamp = ($9::bigint[])[excluded.stamp - (select base_stamp from stamped)]
      returning 1
    )
    select previous_stamp as "previousStamp", last_stamp as "lastStamp",
      (select count(*) from written) as "writtenCount"
    from stamped`,
};

/** $1 user id, $2 since, $3 limit. */
export const READ_PAGE = {
  name: 'read_page',
  text: `
    select ${ACCOUNT_COLUMNS}, page.*
    from accounts, (
      select
        concat('[', string_agg(body, ',') filter (where kind = 'transaction'), ']') as "transactionsJson",
        concat('[', string_agg(body, ',') filter (where kind = 'party'), ']') as "partiesJson",
        count(*) as "recordCount", coalesce(max(stamp), 0) as "endStamp"
      from (
        select kind, body, stamp from records
        where user_id = $1 and stamp > $2
        order by stamp
        limit $3
      ) as changed
    ) as page
    where user_id = $1`,
};

/** $1 user id, $2 epoch, $3 last stamp, $4 purgedThrough, $5 record ids, $6 their kinds. */
export const PURGE_RECORDS = {
  name: 'purge_records',
  text: `
    with unchanged as (
      update accounts set purged_through = greatest(purged_through, $4)
      where user_id = $1 and epoch = $2 and last_stamp = $3
      returning user_id
    )
    insert into records (user_id, id, kind)
    select user_id, id, kind
    from unchanged, unnest($5::uuid[], $6::record_kind[]) as purged(id, kind)
    on conflict (user_id, id, kind) do update
    set stamp = null, is_deleted = false, clamped_from = null, body = null`,
};
