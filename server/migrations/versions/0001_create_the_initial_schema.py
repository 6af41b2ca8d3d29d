"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None
branch_labels = ("yelpaze",)


def upgrade() -> None:
    op.create_table(
        "analytics_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "app_opened",
                "onboarding_completed",
                "story_opened",
                "article_opened",
                "story_saved",
                "story_shared",
                "tag_followed",
                "notification_opened",
                name="analyticseventname",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("day", "name", "install_id", name=op.f("pk_analytics_counts")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "reader",
                "editor",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "theme",
            sa.Enum(
                "system",
                "light",
                "dark",
                name="themepreference",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notify_important", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Time(), nullable=True),
        sa.Column("quiet_end", sa.Time(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("analytics_opt_out", sa.Boolean(), nullable=False),
        sa.Column("push_device_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "categories <@ '{agenda,politics,economy,world,technology,sports,health,science,culture}'",
            name=op.f("ck_profiles_known_categories"),
        ),
        sa.CheckConstraint(
            "(quiet_start IS NULL) = (quiet_end IS NULL)", name=op.f("ck_profiles_quiet_hours_pair")
        ),
        sa.CheckConstraint(
            "cardinality(categories) = 0 OR cardinality(categories) >= 3",
            name=op.f("ck_profiles_category_count"),
        ),
        sa.CheckConstraint("cardinality(tags) <= 100", name=op.f("ck_profiles_tag_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("push_device_id", name=op.f("uq_profiles_push_device_id")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("domain", sa.Text(), nullable=False),
        sa.Column("catalogue_domain", sa.Text(), nullable=True),
        sa.Column("leaning", sa.Integer(), nullable=True),
        sa.Column("leaning_note", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("leaning BETWEEN -2 AND 2", name=op.f("ck_sources_leaning_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
        sa.UniqueConstraint("catalogue_domain", name=op.f("uq_sources_catalogue_domain")),
        sa.UniqueConstraint("domain", name=op.f("uq_sources_domain")),
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "merged",
                "archived",
                name="storystatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("merged_into", sa.Uuid(), nullable=True),
        sa.Column(
            "resolved_id",
            sa.Uuid(),
            sa.Computed("coalesce(merged_into, id)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "is_listed",
            sa.Boolean(),
            sa.Computed("status = 'open' AND source_count >= 2", persisted=True),
            nullable=False,
        ),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("headline_slug", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("summary_source_name", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "agenda",
                "politics",
                "economy",
                "world",
                "technology",
                "sports",
                "health",
                "science",
                "culture",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tag_slugs", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "representative_articles", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("article_count", sa.Integer(), nullable=False),
        sa.Column("source_count", sa.Integer(), nullable=False),
        sa.Column("left_count", sa.Integer(), nullable=False),
        sa.Column("centre_count", sa.Integer(), nullable=False),
        sa.Column("right_count", sa.Integer(), nullable=False),
        sa.Column("base_score", sa.Integer(), nullable=False),
        sa.Column("radar_rank", sa.Double(), nullable=False),
        sa.Column("feed_rank", sa.Double(), nullable=False),
        sa.Column("important", sa.Boolean(), nullable=False),
        sa.Column("is_curated", sa.Boolean(), nullable=False),
        sa.Column("is_headline_locked", sa.Boolean(), nullable=False),
        sa.Column("is_category_locked", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status = 'merged') = (merged_into IS NOT NULL)", name=op.f("ck_stories_merge_target")
        ),
        sa.CheckConstraint(
            "left_count + centre_count + right_count <= source_count AND source_count <= article_count",
            name=op.f("ck_stories_count_order"),
        ),
        sa.CheckConstraint("merged_into <> id", name=op.f("ck_stories_no_self_merge")),
        sa.ForeignKeyConstraint(
            ["merged_into"], ["stories.id"], name=op.f("fk_stories_merged_into")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
    )
    op.create_index(
        "ix_stories_category",
        "stories",
        ["category", "feed_rank", "id"],
        unique=False,
        postgresql_where="is_listed",
    )
    op.create_index(
        "ix_stories_category_radar",
        "stories",
        ["category", "radar_rank"],
        unique=False,
        postgresql_where="is_listed",
    )
    op.create_index("ix_stories_editor", "stories", ["status", "feed_rank", "id"], unique=False)
    op.create_index(
        "ix_stories_feed",
        "stories",
        ["feed_rank", "id"],
        unique=False,
        postgresql_where="is_listed",
    )
    op.create_index(
        op.f("ix_stories_id"),
        "stories",
        ["id"],
        unique=False,
        postgresql_include=["resolved_id", "category", "feed_rank"],
    )
    op.create_index(
        op.f("ix_stories_last_updated_at"), "stories", ["last_updated_at"], unique=False
    )
    op.create_index(
        "ix_stories_radar", "stories", ["radar_rank"], unique=False, postgresql_where="is_listed"
    )
    op.create_index(op.f("ix_stories_resolved_id"), "stories", ["resolved_id"], unique=False)
    op.create_index(
        op.f("ix_stories_tag_slugs"),
        "stories",
        ["tag_slugs"],
        unique=False,
        postgresql_using="gin",
        postgresql_where="is_listed",
    )
    op.create_table(
        "tags",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column("story_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_tags")),
    )
    op.create_index(
        "ix_tags_popularity", "tags", [sa.literal_column("story_count DESC"), "label"], unique=False
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), server_default="tr", nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "rss_category",
            sa.Enum(
                "agenda",
                "politics",
                "economy",
                "world",
                "technology",
                "sports",
                "health",
                "science",
                "culture",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("tone", sa.Double(), nullable=True),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("url ~ '^https?://'", name=op.f("ck_articles_http_url")),
        sa.ForeignKeyConstraint(["source_id"], ["sources.id"], name=op.f("fk_articles_source_id")),
        sa.ForeignKeyConstraint(["story_id"], ["stories.id"], name=op.f("fk_articles_story_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
        sa.UniqueConstraint("url", name=op.f("uq_articles_url")),
    )
    op.create_index(
        op.f("ix_articles_id"),
        "articles",
        ["id"],
        unique=False,
        postgresql_include=["story_id", "source_id"],
    )
    op.create_index(
        op.f("ix_articles_source_id_published_at"),
        "articles",
        ["source_id", "published_at"],
        unique=False,
    )
    op.create_index(op.f("ix_articles_story_id"), "articles", ["story_id"], unique=False)
    op.create_table(
        "editor_accounts",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("password_version", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_editor_accounts_profile_id")
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_editor_accounts")),
        sa.UniqueConstraint("username", name=op.f("uq_editor_accounts_username")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "audience_category",
            sa.Enum(
                "agenda",
                "politics",
                "economy",
                "world",
                "technology",
                "sports",
                "health",
                "science",
                "culture",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_notifications_story_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("story_id", name=op.f("uq_notifications_story_id")),
    )
    op.create_table(
        "rss_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "agenda",
                "politics",
                "economy",
                "world",
                "technology",
                "sports",
                "health",
                "science",
                "culture",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_polled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "failure_cause",
            sa.Enum(
                "timeout",
                "connection_failed",
                "address_refused",
                "too_many_redirects",
                "http_error",
                "too_large",
                "invalid_document",
                "internal_error",
                name="rssfailurecause",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("failure_detail", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["source_id"], ["sources.id"], name=op.f("fk_rss_feeds_source_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rss_feeds")),
        sa.UniqueConstraint("source_id", "url", name=op.f("uq_rss_feeds_source_id_url")),
    )
    op.create_table(
        "saved_stories",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_saved_stories_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_saved_stories_story_id")
        ),
        sa.PrimaryKeyConstraint("profile_id", "story_id", name=op.f("pk_saved_stories")),
    )
    op.create_index(
        op.f("ix_saved_stories_received_at"),
        "saved_stories",
        ["received_at"],
        unique=False,
        postgresql_where="NOT is_saved",
    )
    op.create_table(
        "tag_prefixes",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column("story_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["slug"], ["tags.slug"], name=op.f("fk_tag_prefixes_slug"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("slug", "prefix", name=op.f("pk_tag_prefixes")),
    )
    op.create_index(
        "ix_tag_prefixes_search",
        "tag_prefixes",
        ["prefix", sa.literal_column("story_count DESC"), "label", "slug"],
        unique=False,
    )
    op.create_table(
        "push_deliveries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("reserved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_push_deliveries_notification_id"),
        ),
        sa.PrimaryKeyConstraint("notification_id", "device_id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_device_id_reserved_at"),
        "push_deliveries",
        ["device_id", "reserved_at"],
        unique=False,
    )
    op.create_table(
        "view_events",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"], ["articles.id"], name=op.f("fk_view_events_article_id")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_view_events_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["story_id"], ["stories.id"], name=op.f("fk_view_events_story_id")),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_view_events")),
    )
    op.create_index(
        op.f("ix_view_events_profile_id_viewed_at"),
        "view_events",
        ["profile_id", "viewed_at"],
        unique=False,
        postgresql_include=["story_id", "article_id"],
    )
    op.create_index(op.f("ix_view_events_viewed_at"), "view_events", ["viewed_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_view_events_viewed_at"), table_name="view_events")
    op.drop_index(
        op.f("ix_view_events_profile_id_viewed_at"),
        table_name="view_events",
        postgresql_include=["story_id", "article_id"],
    )
    op.drop_table("view_events")
    op.drop_index(op.f("ix_push_deliveries_device_id_reserved_at"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_index("ix_tag_prefixes_search", table_name="tag_prefixes")
    op.drop_table("tag_prefixes")
    op.drop_index(
        op.f("ix_saved_stories_received_at"),
        table_name="saved_stories",
        postgresql_where="NOT is_saved",
    )
    op.drop_table("saved_stories")
    op.drop_table("rss_feeds")
    op.drop_table("notifications")
    op.drop_table("editor_accounts")
    op.drop_index(op.f("ix_articles_story_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_source_id_published_at"), table_name="articles")
    op.drop_index(
        op.f("ix_articles_id"), table_name="articles", postgresql_include=["story_id", "source_id"]
    )
    op.drop_table("articles")
    op.drop_index("ix_tags_popularity", table_name="tags")
    op.drop_table("tags")
    op.drop_index(
        op.f("ix_stories_tag_slugs"),
        table_name="stories",
        postgresql_using="gin",
        postgresql_where="is_listed",
    )
    op.drop_index(op.f("ix_stories_resolved_id"), table_name="stories")
    op.drop_index("ix_stories_radar", table_name="stories", postgresql_where="is_listed")
    op.drop_index(op.f("ix_stories_last_updated_at"), table_name="stories")
    op.drop_index(
        op.f("ix_stories_id"),
        table_name="stories",
        postgresql_include=["resolved_id", "category", "feed_rank"],
    )
    op.drop_index("ix_stories_feed", table_name="stories", postgresql_where="is_listed")
    op.drop_index("ix_stories_editor", table_name="stories")
    op.drop_index("ix_stories_category_radar", table_name="stories", postgresql_where="is_listed")
    op.drop_index("ix_stories_category", table_name="stories", postgresql_where="is_listed")
    op.drop_table("stories")
    op.drop_table("sources")
    op.drop_table("rate_limit_counters")
    op.drop_table("profiles")
    op.drop_table("analytics_counts")
