CREATE TABLE `day_totals` (
	`utcDay` integer NOT NULL,
	`direction` text NOT NULL,
	`upiApp` text NOT NULL,
	`amountPaise` integer NOT NULL,
	`rowCount` integer NOT NULL,
	PRIMARY KEY(`utcDay`, `direction`, `upiApp`)
);
--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parser_rules` (
	`position` integer PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`rule` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`rememberedNames` text NOT NULL,
	`openingBalancePaise` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`syncState` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `party_balances` (
	`partyId` text PRIMARY KEY NOT NULL,
	`balancePaise` integer NOT NULL,
	`rowCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `party_names` (
	`nameKey` text NOT NULL,
	`partyId` text NOT NULL,
	PRIMARY KEY(`nameKey`, `partyId`)
);
--> statement-breakpoint
CREATE TABLE `review_items` (
	`id` text PRIMARY KEY NOT NULL,
	`occurredAt` integer NOT NULL,
	`rulesVersion` integer NOT NULL,
	`doubtfulPayment` text
);
--> statement-breakpoint
CREATE TABLE `transaction_rows` (
	`groupId` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`amountPaise` integer NOT NULL,
	`direction` text NOT NULL,
	`partyName` text NOT NULL,
	`partyId` text,
	`isAutoLinked` integer NOT NULL,
	`upiApp` text NOT NULL,
	`upiRef` text,
	`occurredAt` integer NOT NULL,
	`source` text NOT NULL,
	`note` text,
	`pairing` text NOT NULL,
	`nameKey` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rows_by_time` ON `transaction_rows` (`occurredAt`);--> statement-breakpoint
CREATE INDEX `rows_by_name` ON `transaction_rows` (`nameKey`,`partyId`,`occurredAt`);--> statement-breakpoint
CREATE INDEX `rows_by_party` ON `transaction_rows` (`partyId`,`occurredAt`,`groupId`,`direction`,`upiApp`,`amountPaise`) WHERE partyId is not null;--> statement-breakpoint
CREATE INDEX `rows_by_app` ON `transaction_rows` (`upiApp`,`direction`,`occurredAt`,`groupId`,`nameKey`,`partyId`,`amountPaise`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`localId` integer PRIMARY KEY NOT NULL,
	`groupId` integer NOT NULL,
	`id` text NOT NULL,
	`amountPaise` integer NOT NULL,
	`direction` text NOT NULL,
	`partyName` text NOT NULL,
	`partyId` text,
	`isAutoLinked` integer NOT NULL,
	`upiApp` text NOT NULL,
	`upiRef` text,
	`occurredAt` integer NOT NULL,
	`source` text NOT NULL,
	`note` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`syncState` text NOT NULL,
	`rawHash` text NOT NULL,
	`deviceId` text,
	`detectedName` text,
	`appTransactionId` text,
	`notificationKey` text,
	`notificationWhen` integer,
	`isKeyReused` integer NOT NULL,
	`offlineSince` integer,
	`sentAt` integer,
	`memberIds` text,
	`separatedIds` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_id_unique` ON `transactions` (`id`);--> statement-breakpoint
CREATE INDEX `transactions_by_amount` ON `transactions` (`amountPaise`,`occurredAt`);--> statement-breakpoint
CREATE INDEX `transactions_by_group` ON `transactions` (`groupId`);--> statement-breakpoint
CREATE INDEX `transactions_by_notification` ON `transactions` (`notificationWhen`) WHERE notificationWhen is not null;--> statement-breakpoint
CREATE INDEX `transactions_unsynced` ON `transactions` (`occurredAt`) WHERE syncState <> 'synced';--> statement-breakpoint
CREATE INDEX `transactions_deleted` ON `transactions` (`deletedAt`) WHERE deletedAt is not null;