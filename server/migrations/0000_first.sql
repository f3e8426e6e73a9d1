CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"duration_sec" real NOT NULL,
	"status" text NOT NULL,
	"ai_score" real,
	"held_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"video_bytes" integer,
	"poster_bytes" integer,
	"sample_name" text,
	"recipe" jsonb,
	"lease_end" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	"purge_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "intakes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "knocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"spark_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"team_id" uuid,
	"partner_id" uuid,
	"to_team_id" uuid,
	"status" text NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"room_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"met_at" timestamp (3) with time zone,
	"purge_at" timestamp (3) with time zone,
	CONSTRAINT "knocks_clipId_unique" UNIQUE("clip_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"from_team_id" uuid,
	"by_partner" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_fromUserId_toUserId_unique" UNIQUE("from_user_id","to_user_id")
);
--> statement-breakpoint
CREATE TABLE "relay_pins" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"node_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counted_views" (
	"viewer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "counted_views_viewer_id_id_pk" PRIMARY KEY("viewer_id","id")
);
--> statement-breakpoint
CREATE TABLE "handouts" (
	"viewer_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"team_id" uuid,
	"partner_id" uuid,
	"day" timestamp (3) with time zone NOT NULL,
	"handed_at" timestamp (3) with time zone NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"viewed_at" timestamp (3) with time zone,
	"unplayable" boolean DEFAULT false NOT NULL,
	"admirer" boolean DEFAULT false NOT NULL,
	CONSTRAINT "handouts_viewer_id_clip_id_pk" PRIMARY KEY("viewer_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "lounge_tickets" (
	"number" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "lounge_tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	CONSTRAINT "lounge_tickets_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "share_links_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "shown_likes" (
	"like_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"record_ids" uuid[] NOT NULL,
	"kept_until" timestamp (3) with time zone,
	CONSTRAINT "requests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"current_period_end" timestamp (3) with time zone NOT NULL,
	"provider_ref" text NOT NULL,
	"check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "daily_usage" (
	"user_id" uuid NOT NULL,
	"day" timestamp (3) with time zone NOT NULL,
	"lounge_views" integer DEFAULT 0 NOT NULL,
	"likes_used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "daily_usage_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "knock_counts" (
	"user_id" uuid NOT NULL,
	"day" timestamp (3) with time zone NOT NULL,
	"spark_id" uuid NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "knock_counts_user_id_day_spark_id_pk" PRIMARY KEY("user_id","day","spark_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text,
	"display_name" text DEFAULT '' NOT NULL,
	"birth_date" date NOT NULL,
	"gender" text,
	"interest" text,
	"role" text DEFAULT 'member' NOT NULL,
	"plus_until" timestamp (3) with time zone,
	"status" text DEFAULT 'active' NOT NULL,
	"suspended_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"push_token" text,
	"timezone" text NOT NULL,
	"held_day_end" timestamp (3) with time zone,
	"terms_version" integer DEFAULT 0 NOT NULL,
	"notifications" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"live_clip_id" uuid,
	"hidden_by_reports" boolean DEFAULT false NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "room_guests" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"by_user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"knock_id" uuid,
	"rung_at" timestamp (3) with time zone,
	"barred" boolean DEFAULT false NOT NULL,
	CONSTRAINT "room_guests_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"team_id" uuid,
	"state" text NOT NULL,
	"socket_id" text,
	"visit_id" uuid,
	"microphone" boolean DEFAULT false NOT NULL,
	"camera" boolean DEFAULT false NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"left_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"spark_id" uuid,
	"capacity" integer NOT NULL,
	"status" text NOT NULL,
	"channel_name" text NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "evidence" (
	"report_id" uuid PRIMARY KEY NOT NULL,
	"subject_name" text NOT NULL,
	"messages" jsonb,
	"still" text
);
--> statement-breakpoint
CREATE TABLE "evidence_roster" (
	"report_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	CONSTRAINT "evidence_roster_report_id_user_id_pk" PRIMARY KEY("report_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"subject_id" uuid NOT NULL,
	"item_id" uuid,
	"action" text NOT NULL,
	"days" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"context_type" text NOT NULL,
	"context_id" uuid NOT NULL,
	"evidence_clip_id" uuid,
	"reason" text NOT NULL,
	"note" text,
	"score" real,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"moderator_id" uuid
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"spark_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sparks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_a_id" uuid NOT NULL,
	"user_b_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"as_team" boolean DEFAULT false NOT NULL,
	"unread_a" integer DEFAULT 0 NOT NULL,
	"unread_b" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sparks_userAId_userBId_unique" UNIQUE("user_a_id","user_b_id"),
	CONSTRAINT "sparks_ordered_pair" CHECK ("sparks"."user_a_id" < "sparks"."user_b_id")
);
--> statement-breakpoint
CREATE TABLE "partnerships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"team_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_a_id" uuid NOT NULL,
	"member_b_id" uuid NOT NULL,
	"spark_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knocks" ADD CONSTRAINT "knocks_spark_id_sparks_id_fk" FOREIGN KEY ("spark_id") REFERENCES "public"."sparks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knocks" ADD CONSTRAINT "knocks_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knocks" ADD CONSTRAINT "knocks_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knocks" ADD CONSTRAINT "knocks_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relay_pins" ADD CONSTRAINT "relay_pins_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_views" ADD CONSTRAINT "counted_views_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handouts" ADD CONSTRAINT "handouts_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handouts" ADD CONSTRAINT "handouts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handouts" ADD CONSTRAINT "handouts_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lounge_tickets" ADD CONSTRAINT "lounge_tickets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_likes" ADD CONSTRAINT "shown_likes_like_id_likes_id_fk" FOREIGN KEY ("like_id") REFERENCES "public"."likes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_usage" ADD CONSTRAINT "daily_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knock_counts" ADD CONSTRAINT "knock_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_guests" ADD CONSTRAINT "room_guests_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_guests" ADD CONSTRAINT "room_guests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_guests" ADD CONSTRAINT "room_guests_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_roster" ADD CONSTRAINT "evidence_roster_report_id_evidence_report_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."evidence"("report_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_roster" ADD CONSTRAINT "evidence_roster_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_spark_id_sparks_id_fk" FOREIGN KEY ("spark_id") REFERENCES "public"."sparks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sparks" ADD CONSTRAINT "sparks_user_a_id_users_id_fk" FOREIGN KEY ("user_a_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sparks" ADD CONSTRAINT "sparks_user_b_id_users_id_fk" FOREIGN KEY ("user_b_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_member_a_id_users_id_fk" FOREIGN KEY ("member_a_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_member_b_id_users_id_fk" FOREIGN KEY ("member_b_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_spark_id_sparks_id_fk" FOREIGN KEY ("spark_id") REFERENCES "public"."sparks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token") WHERE "sessions"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "clips_owner_id_kind_created_at_index" ON "clips" USING btree ("owner_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "clips_held_at_index" ON "clips" USING btree ("held_at") WHERE "clips"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "clips_lease_end_index" ON "clips" USING btree ("lease_end") WHERE "clips"."lease_end" is not null;--> statement-breakpoint
CREATE INDEX "clips_purge_at_index" ON "clips" USING btree ("purge_at") WHERE "clips"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "intakes_expires_at_index" ON "intakes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "knocks_to_user_id_expires_at_index" ON "knocks" USING btree ("to_user_id","expires_at");--> statement-breakpoint
CREATE INDEX "knocks_from_user_id_expires_at_index" ON "knocks" USING btree ("from_user_id","expires_at");--> statement-breakpoint
CREATE INDEX "knocks_spark_id_created_at_index" ON "knocks" USING btree ("spark_id","created_at");--> statement-breakpoint
CREATE INDEX "knocks_team_id_created_at_index" ON "knocks" USING btree ("team_id","created_at") WHERE "knocks"."team_id" is not null;--> statement-breakpoint
CREATE INDEX "knocks_partner_id_index" ON "knocks" USING btree ("partner_id") WHERE "knocks"."partner_id" is not null;--> statement-breakpoint
CREATE INDEX "knocks_expires_at_index" ON "knocks" USING btree ("expires_at") WHERE "knocks"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "knocks_purge_at_index" ON "knocks" USING btree ("purge_at") WHERE "knocks"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "likes_to_user_id_created_at_index" ON "likes" USING btree ("to_user_id","created_at");--> statement-breakpoint
CREATE INDEX "likes_from_team_id_created_at_index" ON "likes" USING btree ("from_team_id","created_at") WHERE "likes"."from_team_id" is not null;--> statement-breakpoint
CREATE INDEX "relay_pins_node_id_index" ON "relay_pins" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "relay_pins_expires_at_index" ON "relay_pins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "counted_views_counted_at_index" ON "counted_views" USING btree ("counted_at");--> statement-breakpoint
CREATE INDEX "handouts_viewer_id_day_index" ON "handouts" USING btree ("viewer_id","day");--> statement-breakpoint
CREATE INDEX "handouts_unviewed" ON "handouts" USING btree ("viewer_id") WHERE "handouts"."viewed_at" is null and not "handouts"."unplayable";--> statement-breakpoint
CREATE INDEX "handouts_author_id_index" ON "handouts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "handouts_partner_id_index" ON "handouts" USING btree ("partner_id") WHERE "handouts"."partner_id" is not null;--> statement-breakpoint
CREATE INDEX "handouts_handed_at_index" ON "handouts" USING btree ("handed_at");--> statement-breakpoint
CREATE INDEX "requests_kept_until_index" ON "requests" USING btree ("kept_until") WHERE "requests"."kept_until" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_check_at_index" ON "subscriptions" USING btree ("check_at") WHERE "subscriptions"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "daily_usage_day_index" ON "daily_usage" USING btree ("day");--> statement-breakpoint
CREATE INDEX "knock_counts_day_index" ON "knock_counts" USING btree ("day");--> statement-breakpoint
CREATE INDEX "users_suspended_until_index" ON "users" USING btree ("suspended_until") WHERE "users"."status" = 'suspended';--> statement-breakpoint
CREATE INDEX "users_push_token_index" ON "users" USING btree ("push_token") WHERE "users"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "users_deleted_at_index" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "room_guests_user_id_rung_at_index" ON "room_guests" USING btree ("user_id","rung_at");--> statement-breakpoint
CREATE INDEX "room_guests_by_user_id_index" ON "room_guests" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "room_guests_rung_at_index" ON "room_guests" USING btree ("rung_at") WHERE "room_guests"."rung_at" is not null and "room_guests"."reason" <> 'knock';--> statement-breakpoint
CREATE UNIQUE INDEX "room_members_user_id_room_id_index" ON "room_members" USING btree ("user_id","room_id") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "room_members_one_room" ON "room_members" USING btree ("user_id") WHERE "room_members"."left_at" is null and "room_members"."state" <> 'held';--> statement-breakpoint
CREATE INDEX "room_members_room_id_left_at_index" ON "room_members" USING btree ("room_id","left_at");--> statement-breakpoint
CREATE INDEX "room_members_user_id_left_at_index" ON "room_members" USING btree ("user_id","left_at");--> statement-breakpoint
CREATE INDEX "room_members_expires_at_index" ON "room_members" USING btree ("expires_at") WHERE "room_members"."left_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_spark_id_index" ON "rooms" USING btree ("spark_id") WHERE "rooms"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "rooms_kind_seats_taken_index" ON "rooms" USING btree ("kind","seats_taken") WHERE "rooms"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "rooms_closes_at_index" ON "rooms" USING btree ("closes_at") WHERE "rooms"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "rooms_ended_at_index" ON "rooms" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "evidence_roster_user_id_index" ON "evidence_roster" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "moderation_log_created_at_index" ON "moderation_log" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "moderation_log_moderator_id_index" ON "moderation_log" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_log_subject_id_index" ON "moderation_log" USING btree ("subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("reporter_id","target_user_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_user_id_status_index" ON "reports" USING btree ("target_user_id","status");--> statement-breakpoint
CREATE INDEX "reports_evidence_clip_id_index" ON "reports" USING btree ("evidence_clip_id");--> statement-breakpoint
CREATE INDEX "reports_moderator_id_index" ON "reports" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "messages_spark_id_position_index" ON "messages" USING btree ("spark_id","position");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "sparks_user_a_id_last_activity_at_id_index" ON "sparks" USING btree ("user_a_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "sparks_user_b_id_last_activity_at_id_index" ON "sparks" USING btree ("user_b_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "sparks_unread_a" ON "sparks" USING btree ("user_a_id") WHERE "sparks"."unread_a" > 0;--> statement-breakpoint
CREATE INDEX "sparks_unread_b" ON "sparks" USING btree ("user_b_id") WHERE "sparks"."unread_b" > 0;--> statement-breakpoint
CREATE INDEX "partnerships_team_id_index" ON "partnerships" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "partnerships_partner_id_index" ON "partnerships" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "teams_member_a_id_status_index" ON "teams" USING btree ("member_a_id","status");--> statement-breakpoint
CREATE INDEX "teams_member_b_id_status_index" ON "teams" USING btree ("member_b_id","status");--> statement-breakpoint
CREATE INDEX "teams_spark_id_index" ON "teams" USING btree ("spark_id");