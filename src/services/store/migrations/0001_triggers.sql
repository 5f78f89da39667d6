-- transaction_rows is only inserted into and deleted from, so no UPDATE trigger is needed.
CREATE TRIGGER rows_after_insert AFTER INSERT ON transaction_rows BEGIN
  INSERT INTO day_totals (utcDay, direction, upiApp, amountPaise, rowCount)
    VALUES (new.occurredAt / 86400000, new.direction, new.upiApp, new.amountPaise, 1)
    ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise, rowCount = rowCount + 1;
  INSERT INTO party_balances (partyId, balancePaise, rowCount)
    SELECT new.partyId, iif(new.direction = 'given', new.amountPaise, -new.amountPaise), 1
    WHERE new.partyId IS NOT NULL
    ON CONFLICT DO UPDATE SET balancePaise = balancePaise + excluded.balancePaise, rowCount = rowCount + 1;
END;
--> statement-breakpoint
CREATE TRIGGER rows_after_delete AFTER DELETE ON transaction_rows BEGIN
  UPDATE day_totals SET amountPaise = amountPaise - old.amountPaise, rowCount = rowCount - 1
    WHERE utcDay = old.occurredAt / 86400000 AND direction = old.direction AND upiApp = old.upiApp;
  UPDATE party_balances
    SET balancePaise = balancePaise - iif(old.direction = 'given', old.amountPaise, -old.amountPaise), rowCount = rowCount - 1
    WHERE partyId = old.partyId;
END;
