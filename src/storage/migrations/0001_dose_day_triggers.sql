CREATE TRIGGER `doses_after_insert` AFTER INSERT ON `doses` BEGIN
	INSERT INTO `dose_days` (`date`, `pending`, `taken`, `late`, `skipped`, `missed`)
	VALUES (new.`dose_date`, new.`state` = 'pending', new.`state` = 'taken', new.`state` = 'late', new.`state` = 'skipped', new.`state` = 'missed')
	ON CONFLICT (`date`) DO UPDATE SET
		`pending` = `pending` + excluded.`pending`,
		`taken` = `taken` + excluded.`taken`,
		`late` = `late` + excluded.`late`,
		`skipped` = `skipped` + excluded.`skipped`,
		`missed` = `missed` + excluded.`missed`;
END;
--> statement-breakpoint
CREATE TRIGGER `doses_after_delete` AFTER DELETE ON `doses` BEGIN
	UPDATE `dose_days` SET
		`pending` = `pending` - (old.`state` = 'pending'),
		`taken` = `taken` - (old.`state` = 'taken'),
		`late` = `late` - (old.`state` = 'late'),
		`skipped` = `skipped` - (old.`state` = 'skipped'),
		`missed` = `missed` - (old.`state` = 'missed')
	WHERE `date` = old.`dose_date`;
	DELETE FROM `dose_days`
	WHERE `date` = old.`dose_date` AND `pending` + `taken` + `late` + `skipped` + `missed` = 0;
END;
--> statement-breakpoint
CREATE TRIGGER `doses_after_update` AFTER UPDATE OF `dose_date`, `state` ON `doses` BEGIN
	UPDATE `dose_days` SET
		`pending` = `pending` - (old.`state` = 'pending'),
		`taken` = `taken` - (old.`state` = 'taken'),
		`late` = `late` - (old.`state` = 'late'),
		`skipped` = `skipped` - (old.`state` = 'skipped'),
		`missed` = `missed` - (old.`state` = 'missed')
	WHERE `date` = old.`dose_date`;
	DELETE FROM `dose_days`
	WHERE `date` = old.`dose_date` AND `pending` + `taken` + `late` + `skipped` + `missed` = 0;
	INSERT INTO `dose_days` (`date`, `pending`, `taken`, `late`, `skipped`, `missed`)
	VALUES (new.`dose_date`, new.`state` = 'pending', new.`state` = 'taken', new.`state` = 'late', new.`state` = 'skipped', new.`state` = 'missed')
	ON CONFLICT (`date`) DO UPDATE SET
		`pending` = `pending` + excluded.`pending`,
		`taken` = `taken` + excluded.`taken`,
		`late` = `late` + excluded.`late`,
		`skipped` = `skipped` + excluded.`skipped`,
		`missed` = `missed` + excluded.`missed`;
END;
