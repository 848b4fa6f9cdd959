CREATE INDEX "mails_waiting" ON "mails" USING btree ("org_id") WHERE "mails"."status" = 'waiting';
