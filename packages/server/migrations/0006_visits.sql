CREATE TABLE "visits" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"driver_id" uuid,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"reference" text,
	"client_name" text,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"date" date NOT NULL,
	"window_start" timestamp (3) with time zone,
	"window_end" timestamp (3) with time zone,
	"state" text NOT NULL,
	"recorded" boolean NOT NULL,
	"by_office" boolean NOT NULL,
	"started_at" timestamp (3) with time zone,
	"drive_ended_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"loading_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"end_event_id" uuid,
	"signer_name" text,
	"fail_reason" text,
	"drive_seconds" bigint,
	"load_seconds" bigint,
	"distance_m" bigint,
	"on_time" boolean,
	CONSTRAINT "visits_org_id_task_id_number_pk" PRIMARY KEY("org_id","task_id","number")
);
--> statement-breakpoint
ALTER TABLE "task_events" ADD COLUMN "metres_from_pin" integer;--> statement-breakpoint
ALTER TABLE "task_events" ADD COLUMN "created" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "task_events" ADD COLUMN "changes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "task_events" ADD COLUMN "version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "failed_under_way" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "visits_by_day" ON "visits" USING btree ("org_id","date","driver_id","state","recorded","drive_seconds","load_seconds","distance_m","on_time") WHERE "visits"."date" is not null;--> statement-breakpoint
CREATE INDEX "visits_by_driver" ON "visits" USING btree ("driver_id","drive_ended_at") WHERE "visits"."driver_id" is not null;--> statement-breakpoint
CREATE INDEX "task_events_located" ON "task_events" USING btree ("org_id","at") WHERE "task_events"."lat" is not null;--> statement-breakpoint
-- Each driver's stored steps are cut into visits by the rules in docs/sync.md.
WITH history AS (
	SELECT org_id, task_id, seq, id, member_id, by_driver, from_state, to_state, at, recorded, reason, signer_name,
		row_number() OVER received AS place,
		count(*) FILTER (WHERE NOT recorded) OVER received AS moves
	FROM task_events
	WINDOW received AS (PARTITION BY org_id, task_id ORDER BY seq, ordinal)
), steps AS (
	SELECT *,
		to_state = 'en_route'
			OR coalesce(lag(to_state) OVER own IN ('completed', 'failed', 'assigned'), true)
			OR (NOT recorded AND to_state <> 'completed' AND NOT lag(recorded) OVER own AND moves > lag(moves) OVER own + 1)
		AS begins
	FROM history WHERE by_driver
	WINDOW own AS (PARTITION BY org_id, task_id, member_id ORDER BY place)
), attempts AS (
	SELECT org_id, task_id, member_id,
		min(place) AS first_place, max(place) AS last_place, min(at) AS first_at,
		max(moves) FILTER (WHERE NOT recorded) AS last_move,
		(array_agg(id) FILTER (WHERE to_state = 'en_route'))[1] AS start_id,
		min(at) FILTER (WHERE to_state = 'en_route') AS started_at,
		min(at) FILTER (WHERE to_state = 'arrived') AS arrived_at,
		min(at) FILTER (WHERE to_state = 'loading') AS loading_at
	FROM (
		SELECT *, count(*) FILTER (WHERE begins) OVER (PARTITION BY org_id, task_id, member_id ORDER BY place) AS attempt
		FROM steps
	) numbered
	GROUP BY org_id, task_id, member_id, attempt
), made AS (
	SELECT a.org_id, a.task_id, a.member_id AS driver_id, first_place, first_at, last.seq AS last_seq,
		CASE
			WHEN closed THEN last.to_state
			WHEN office_failed THEN 'failed'
			WHEN last.to_state = 'assigned' THEN 'put_back'
			WHEN last.recorded OR loss.id IS NOT NULL THEN 'unfinished'
			ELSE last.to_state
		END AS state,
		-- Null where the office's Fail stands unless the task was completed after all.
		CASE WHEN NOT office_failed OR last.to_state = 'completed' THEN last.recorded END AS recorded,
		office_failed AND NOT closed AS by_office,
		start_id, started_at, arrived_at, loading_at,
		CASE
			WHEN closed OR last.to_state = 'assigned' THEN last.at
			WHEN NOT last.recorded OR loss.at >= last.at THEN loss.at
			ELSE (
				SELECT min(at) FROM task_events closing
				WHERE (closing.org_id, closing.task_id) = (a.org_id, a.task_id) AND NOT closing.by_driver
					AND closing.to_state IN ('failed', 'cancelled') AND closing.at >= last.at
			)
		END AS ended_at,
		CASE WHEN closed THEN last.id WHEN office_failed THEN loss.id WHEN last.to_state = 'assigned' THEN last.id END AS end_event_id,
		last.signer_name,
		CASE WHEN last.to_state = 'failed' THEN last.reason WHEN office_failed AND NOT closed THEN loss.reason END AS fail_reason
	FROM attempts a
	JOIN history last ON (last.org_id, last.task_id, last.place) = (a.org_id, a.task_id, last_place)
	LEFT JOIN history loss ON (loss.org_id, loss.task_id, loss.moves) = (a.org_id, a.task_id, last_move + 1)
		AND NOT loss.recorded AND loss.from_state IN ('en_route', 'arrived', 'loading')
	CROSS JOIN LATERAL (
		SELECT last.to_state IN ('completed', 'failed') AS closed,
			coalesce(loss.to_state = 'failed' AND NOT loss.by_driver, false) AS office_failed
	) ending
	UNION ALL
	SELECT org_id, task_id, NULL, place, at, seq, 'failed', NULL, true, NULL, NULL, NULL, NULL, at, id, NULL, reason
	FROM history
	WHERE NOT by_driver AND to_state = 'failed' AND from_state IN ('unassigned', 'assigned')
), zones AS MATERIALIZED (
	SELECT id AS org_id, CASE WHEN timezone IN (SELECT name FROM pg_timezone_names) THEN timezone ELSE 'UTC' END AS zone
	FROM organisations
)
INSERT INTO visits (
	org_id, task_id, number, driver_id, title, type, reference, client_name, address, lat, lng,
	date, window_start, window_end, state, recorded, by_office,
	started_at, drive_ended_at, arrived_at, loading_at, ended_at, end_event_id, signer_name, fail_reason,
	drive_seconds, load_seconds, distance_m, on_time
)
SELECT v.org_id, v.task_id, row_number() OVER (PARTITION BY v.org_id, v.task_id ORDER BY first_place),
	coalesce(v.driver_id, CASE WHEN NOT t.flags @> '"completed_after_reassign"' THEN t.driver_id END),
	t.title, t.type, t.reference, t.client_name, t.address, t.lat, t.lng,
	day, booked.window_start, booked.window_end, v.state, coalesce(v.recorded, t.state = 'completed'), by_office,
	v.started_at, drive_ended_at, v.arrived_at, loading_at, v.ended_at, end_event_id, v.signer_name, v.fail_reason,
	CASE WHEN drive_ended_at < v.started_at THEN 0 ELSE round(extract(epoch FROM drive_ended_at - v.started_at)::numeric) END,
	CASE WHEN v.ended_at < loading_at THEN 0 ELSE round(extract(epoch FROM v.ended_at - loading_at)::numeric) END,
	drives.distance_m,
	CASE WHEN v.state <> 'put_back' THEN v.arrived_at <= booked.window_end END
FROM made v
JOIN tasks t ON (t.org_id, t.id) = (v.org_id, v.task_id)
JOIN zones ON zones.org_id = v.org_id
LEFT JOIN drives ON (drives.org_id, drives.task_id, drives.driver_id, drives.id) = (v.org_id, v.task_id, v.driver_id, start_id)
-- A task's earlier dates were not kept. If it was re-dated after a visit, the visit takes the day of its first step.
CROSS JOIN LATERAL (
	SELECT CASE WHEN t.redated_seq > last_seq THEN (first_at AT TIME ZONE zone)::date ELSE t.date END AS day,
		CASE WHEN v.started_at IS NOT NULL THEN coalesce(v.arrived_at, loading_at, v.ended_at) END AS drive_ended_at
) times
CROSS JOIN LATERAL (
	SELECT
		CASE WHEN day = t.date THEN t.window_start
			ELSE (t.window_start AT TIME ZONE zone + make_interval(days => day - t.date)) AT TIME ZONE zone END AS window_start,
		CASE WHEN day = t.date THEN t.window_end
			ELSE (t.window_end AT TIME ZONE zone + make_interval(days => day - t.date)) AT TIME ZONE zone END AS window_end
) booked;--> statement-breakpoint
UPDATE task_events e
SET metres_from_pin = round(2 * 6371000 * asin(least(1, sqrt(
	sind(round((e.lat - t.lat)::numeric, 9) / 2) ^ 2 + cosd(e.lat) * cosd(t.lat) * sind(round((e.lng - t.lng)::numeric, 9) / 2) ^ 2
))))
FROM tasks t
WHERE (t.org_id, t.id) = (e.org_id, e.task_id) AND e.lat IS NOT NULL AND e.lng IS NOT NULL;--> statement-breakpoint
UPDATE task_events SET lng = NULL WHERE lat IS NULL AND lng IS NOT NULL;--> statement-breakpoint
UPDATE tasks t
SET failed_under_way = state = 'failed' AND drive_seconds IS NOT NULL,
	closed_at = coalesce((
		SELECT at FROM task_events e
		WHERE (e.org_id, e.task_id) = (t.org_id, t.id) AND NOT recorded AND to_state IN ('completed', 'failed', 'cancelled')
		ORDER BY seq, ordinal LIMIT 1
	), state_at)
WHERE state IN ('completed', 'failed', 'cancelled');--> statement-breakpoint
ALTER TABLE "drives" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "drives" CASCADE;--> statement-breakpoint
DROP INDEX "tasks_by_day";--> statement-breakpoint
CREATE INDEX "tasks_by_day" ON "tasks" USING btree ("org_id","date","driver_id","state") WHERE "tasks"."date" is not null;--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "drive_seconds";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "load_seconds";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "distance_m";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "arrived_at";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "on_time";
