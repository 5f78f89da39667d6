DROP INDEX `rows_by_name`;--> statement-breakpoint
CREATE INDEX `rows_by_name` ON `transaction_rows` (`nameKey`,`partyId`,`occurredAt`,`direction`,`upiApp`,`amountPaise`);--> statement-breakpoint
ALTER TABLE `transactions` ADD `rearrangedAt` integer;--> statement-breakpoint
CREATE INDEX `transactions_far_reaching` ON `transactions` (`amountPaise`,`occurredAt`) WHERE (memberIds is not null or offlineSince is not null or sentAt - occurredAt not between -3600000 and 3600000);--> statement-breakpoint
CREATE INDEX `transactions_by_reference` ON `transactions` (upiRef collate nocase) WHERE upiRef is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_app_id` ON `transactions` (`appTransactionId`) WHERE appTransactionId is not null;