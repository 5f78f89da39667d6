ALTER TABLE payer_totals RENAME TO old_payer_totals;
--> statement-breakpoint
-- category is 'upi', 'none' (cash) or 'creditGiven'. partyId is '' for rows that are not linked.
CREATE TABLE payer_totals (
  category text NOT NULL,
  nameKey text NOT NULL,
  partyId text NOT NULL,
  amountPaise integer,
  rowCount integer,
  PRIMARY KEY (category, nameKey, partyId)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO payer_totals SELECT * FROM old_payer_totals;
--> statement-breakpoint
DROP TABLE old_payer_totals;
--> statement-breakpoint
-- Like payer_totals, for a search within an app or a year. Here and in amount_counts, category
-- is the app or 'creditGiven'. A financial year starts on 1 April, Indian time. Its formula counts
-- quarter days from 1 April 1968, and is exact until 2100.
CREATE TABLE payer_year_totals (
  category text NOT NULL,
  financialYear integer NOT NULL,
  nameKey text NOT NULL,
  partyId text NOT NULL,
  amountPaise integer,
  rowCount integer,
  PRIMARY KEY (category, financialYear, nameKey, partyId)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO payer_year_totals (category, financialYear, nameKey, partyId, amountPaise, rowCount)
  SELECT iif(direction = 'given', 'creditGiven', upiApp),
    1968 + ((occurredAt + 19800000) / 86400000 * 4 + 2563) / 1461,
    nameKey, coalesce(partyId, ''), sum(amountPaise), count(*)
  FROM transaction_rows GROUP BY 1, 2, 3, 4;
--> statement-breakpoint
DROP TABLE amount_counts;
--> statement-breakpoint
CREATE TABLE amount_counts (
  amountPaise integer NOT NULL,
  category text NOT NULL,
  rowCount integer,
  PRIMARY KEY (amountPaise, category)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO amount_counts (amountPaise, category, rowCount)
  SELECT amountPaise, iif(direction = 'given', 'creditGiven', upiApp), count(*)
  FROM transaction_rows GROUP BY 1, 2;
--> statement-breakpoint
-- transaction_rows is only inserted into and deleted from, so no UPDATE trigger is needed.
CREATE TRIGGER rows_after_insert AFTER INSERT ON transaction_rows BEGIN
  INSERT INTO day_totals (utcDay, direction, upiApp, amountPaise, rowCount)
    VALUES (new.occurredAt / 86400000, new.direction, new.upiApp, new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO payer_totals (category, nameKey, partyId, amountPaise, rowCount)
    VALUES (iif(new.direction = 'given', 'creditGiven', iif(new.upiApp = 'none', 'none', 'upi')), new.nameKey, coalesce(new.partyId, ''), new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO payer_year_totals (category, financialYear, nameKey, partyId, amountPaise, rowCount)
    VALUES (iif(new.direction = 'given', 'creditGiven', new.upiApp),
      1968 + ((new.occurredAt + 19800000) / 86400000 * 4 + 2563) / 1461,
      new.nameKey, coalesce(new.partyId, ''), new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO amount_counts (amountPaise, category, rowCount)
    VALUES (new.amountPaise, iif(new.direction = 'given', 'creditGiven', new.upiApp), 1)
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
  UPDATE payer_year_totals SET amountPaise = amountPaise - old.amountPaise, rowCount = rowCount - 1
    WHERE category = iif(old.direction = 'given', 'creditGiven', old.upiApp)
      AND financialYear = 1968 + ((old.occurredAt + 19800000) / 86400000 * 4 + 2563) / 1461
      AND nameKey = old.nameKey AND partyId = coalesce(old.partyId, '');
  DELETE FROM payer_year_totals
    WHERE category = iif(old.direction = 'given', 'creditGiven', old.upiApp)
      AND financialYear = 1968 + ((old.occurredAt + 19800000) / 86400000 * 4 + 2563) / 1461
      AND nameKey = old.nameKey AND partyId = coalesce(old.partyId, '') AND rowCount = 0;
  UPDATE amount_counts SET rowCount = rowCount - 1
    WHERE amountPaise = old.amountPaise AND category = iif(old.direction = 'given', 'creditGiven', old.upiApp);
  UPDATE party_balances
    SET balancePaise = balancePaise - iif(old.direction = 'given', old.amountPaise, -old.amountPaise), rowCount = rowCount - 1
    WHERE partyId = old.partyId;
END;

