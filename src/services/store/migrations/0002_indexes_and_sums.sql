DROP TRIGGER `rows_after_insert`;--> statement-breakpoint
DROP TRIGGER `rows_after_delete`;--> statement-breakpoint
DROP INDEX `rows_by_reference_prefix`;--> statement-breakpoint
DROP INDEX `rows_by_reference_suffix`;--> statement-breakpoint
DROP INDEX `rows_by_name`;--> statement-breakpoint
ALTER TABLE `transaction_rows` ADD `referenceSuffix` text;--> statement-breakpoint
UPDATE `transaction_rows` SET referenceSuffix = lower(substr(upiRef, -4)) WHERE upiRef is not null;--> statement-breakpoint
CREATE INDEX `rows_by_reference_suffix` ON `transaction_rows` (`referenceSuffix`) WHERE referenceSuffix is not null;--> statement-breakpoint
CREATE INDEX `rows_by_name` ON `transaction_rows` (`nameKey`,`partyId`,`occurredAt`,`direction`,`upiApp`,`amountPaise`);--> statement-breakpoint
CREATE TABLE `__new_day_totals` (
	`utcDay` integer NOT NULL,
	`direction` text NOT NULL,
	`upiApp` text NOT NULL,
	`amountPaise` integer,
	`rowCount` integer,
	PRIMARY KEY(`utcDay`, `direction`, `upiApp`)
);
--> statement-breakpoint
INSERT INTO `__new_day_totals`("utcDay", "direction", "upiApp", "amountPaise", "rowCount") SELECT "utcDay", "direction", "upiApp", "amountPaise", "rowCount" FROM `day_totals`;--> statement-breakpoint
DROP TABLE `day_totals`;--> statement-breakpoint
ALTER TABLE `__new_day_totals` RENAME TO `day_totals`;--> statement-breakpoint
CREATE TABLE `__new_party_balances` (
	`partyId` text PRIMARY KEY NOT NULL,
	`balancePaise` integer,
	`rowCount` integer
);
--> statement-breakpoint
INSERT INTO `__new_party_balances`("partyId", "balancePaise", "rowCount") SELECT "partyId", "balancePaise", "rowCount" FROM `party_balances`;--> statement-breakpoint
DROP TABLE `party_balances`;--> statement-breakpoint
ALTER TABLE `__new_party_balances` RENAME TO `party_balances`;--> statement-breakpoint
ALTER TABLE `transactions` ADD `rearrangedAt` integer;--> statement-breakpoint
CREATE INDEX `transactions_far_reaching` ON `transactions` (`amountPaise`,`occurredAt`) WHERE (memberIds is not null or offlineSince is not null or sentAt - occurredAt not between -3600000 and 3600000);--> statement-breakpoint
CREATE INDEX `transactions_by_reference` ON `transactions` (upiRef collate nocase) WHERE upiRef is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_app_id` ON `transactions` (`appTransactionId`) WHERE appTransactionId is not null;--> statement-breakpoint
-- Groups that were cached under the rules of 1.0.0 are regrouped once.
INSERT INTO metadata (key, value) SELECT 'regroupCursor', '[0,0,0]' WHERE EXISTS (SELECT 1 FROM transactions);
