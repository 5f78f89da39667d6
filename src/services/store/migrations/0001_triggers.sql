-- Summaries of transaction_rows, so the total of a search reads payers or amounts and not rows.
-- category is 'upi', 'none' (cash) or 'creditGiven'. partyId is '' for rows that are not linked.
CREATE TABLE payer_totals (
  category text NOT NULL,
  nameKey text NOT NULL,
  partyId text NOT NULL,
  amountPaise integer NOT NULL,
  rowCount integer NOT NULL,
  PRIMARY KEY (category, nameKey, partyId)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE amount_counts (
  amountPaise integer NOT NULL,
  category text NOT NULL,
  rowCount integer NOT NULL,
  PRIMARY KEY (amountPaise, category)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX rows_by_reference_prefix ON transaction_rows (lower(substr(upiRef, 1, 6))) WHERE upiRef IS NOT NULL;
--> statement-breakpoint
CREATE INDEX rows_by_reference_suffix ON transaction_rows (lower(substr(upiRef, -4))) WHERE upiRef IS NOT NULL;
--> statement-breakpoint
-- transaction_rows is only inserted into and deleted from, so no UPDATE trigger is needed.
CREATE TRIGGER rows_after_insert AFTER INSERT ON transaction_rows BEGIN
  INSERT INTO day_totals (utcDay, direction, upiApp, amountPaise, rowCount)
    VALUES (new.occurredAt / 86400000, new.direction, new.upiApp, new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO payer_totals (category, nameKey, partyId, amountPaise, rowCount)
    VALUES (iif(new.direction = 'given', 'creditGiven', iif(new.upiApp = 'none', 'none', 'upi')), new.nameKey, coalesce(new.partyId, ''), new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO amount_counts (amountPaise, category, rowCount)
    VALUES (new.amountPaise, iif(new.direction = 'given', 'creditGiven', iif(new.upiApp = 'none', 'none', 'upi')), 1)
    ON CONFLICT DO UPDATE SET rowCount = rowCount + 1;
  INSERT INTO party_balances (partyId, balancePaise, rowCount)
    SELECT new.partyId, iif(new.direction = 'given', new.amountPaise, -new.amountPaise), 1
    WHERE new.partyId IS NOT NULL
    ON CONFLICT DO UPDATE SET balancePaise = balancePaise + excluded.balancePaise, rowCount = rowCount + 1;
END;
--> statement-breakpoint
CREATE TRIGGER rows_after_delete AFTER DELETE ON transaction_rows BEGIN
  UPDATE day_totals SET amountPaise = amountPaise - old.amountPaise, rowCount = rowCount - 1
    WHERE utcDay = old.occurredAt / 86400000 AND direction = old.direction AND upiApp = old.upiApp;
  UPDATE payer_totals SET amountPaise = amountPaise - old.amountPaise, rowCount = rowCount - 1
    WHERE category = iif(old.direction = 'given', 'creditGiven', iif(old.upiApp = 'none', 'none', 'upi'))
      AND nameKey = old.nameKey AND partyId = coalesce(old.partyId, '');
  DELETE FROM payer_totals
    WHERE category IN ('upi', 'none', 'creditGiven') AND nameKey = old.nameKey AND partyId = coalesce(old.partyId, '') AND rowCount = 0;
  UPDATE amount_counts SET rowCount = rowCount - 1
    WHERE amountPaise = old.amountPaise AND category = iif(old.direction = 'given', 'creditGiven', iif(old.upiApp = 'none', 'none', 'upi'));
  UPDATE party_balances
    SET balancePaise = balancePaise - iif(old.direction = 'given', old.amountPaise, -old.amountPaise), rowCount = rowCount - 1
    WHERE partyId = old.partyId;
END;
