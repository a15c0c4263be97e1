CREATE TABLE "sms_holds" (
	"referral_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sms_holds_referral_id_kind_pk" PRIMARY KEY("referral_id","kind")
);
--> statement-breakpoint
ALTER TABLE "sms_holds" ADD CONSTRAINT "sms_holds_referral_id_referrals_id_fk" FOREIGN KEY ("referral_id") REFERENCES "public"."referrals"("id") ON DELETE cascade ON UPDATE no action;