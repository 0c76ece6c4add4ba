"""Who may call each route. A `$name` is filled from the fixture of that name."""

from dataclasses import dataclass, field
from typing import NamedTuple

ALLOWED = "allowed"


class Policy(NamedTuple):
    """The expected outcome per caller. `member` owns the resources and is called last."""

    guest: object
    suspended_member: object
    other_member: object
    moderator: object
    member: object


ANONYMOUS = Policy(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
# A public route that reads the token refuses a revoked one, so that the app signs out.
PUBLIC = Policy(ALLOWED, 401, ALLOWED, ALLOWED, ALLOWED)
MEMBERS = Policy(401, 401, ALLOWED, ALLOWED, ALLOWED)
MODERATORS = Policy(401, 401, 403, ALLOWED, 403)
OWNER = Policy(401, 401, 404, 404, ALLOWED)
VISIBLE_TO_OWNER = Policy(404, 401, 404, 404, ALLOWED)
VISIBLE_TO_OWNER_AND_MODERATORS = Policy(404, 401, 404, ALLOWED, ALLOWED)


@dataclass(frozen=True)
class Case:
    operation_id: str
    policy: Policy
    # A path parameter that is not listed here takes the fixture of its own name.
    path: dict = field(default_factory=dict)
    query: dict | None = None
    body: dict | None = None
    file_fixture: str | None = None
    # An error that only an authorised caller can reach, which counts as allowed.
    allowed_error: str | None = None


POSITION = {"lat": 52.5, "lng": 13.4}
EMAIL = {"email": "nobody@example.com"}
REASON = {"reason": "Spam"}
PRIVATE_EVENT = {"event_id": "$private_event_id"}
PENDING_EVENT = {"event_id": "$pending_event_id"}
SHARED_MEDIA = {"media_id": "$shared_media_id"}
PRIVATE_EVENT_BODY = {"date": "2019-05-12", "artistNames": ["Juno Park"]}
EVENT_BODY = {
    "artists": [{"id": "$artist_id"}],
    "venue": {"id": "$venue_id"},
    "startDate": "2026-07-01",
}
CHECKIN_BODY = {**POSITION, "capturedAt": "2020-01-01T00:00:00Z"}

CASES = [
    Case("check_health", ANONYMOUS),
    Case("check_readiness", ANONYMOUS),
    Case("search_cities", ANONYMOUS, query={"q": "Berlin"}),
    Case("get_nearest_city", ANONYMOUS, query=POSITION),
    # Accounts
    Case("send_magic_link", ANONYMOUS, body=EMAIL),
    Case("sign_in_with_code", ANONYMOUS, body={**EMAIL, "code": "x"}, allowed_error="invalid_code"),
    Case(
        "sign_in_with_password",
        ANONYMOUS,
        body={**EMAIL, "password": "wrong password"},
        allowed_error="invalid_credentials",
    ),
    Case("revoke_session", MEMBERS),
    Case("revoke_all_sessions", MEMBERS),
    Case("get_me", MEMBERS),
    Case("update_me", MEMBERS, body={}),
    Case("delete_me", MEMBERS),
    Case("export_my_data", MEMBERS),
    Case("list_blocked_users", MEMBERS),
    Case("block_user", MEMBERS),
    Case("unblock_user", MEMBERS),
    # Notifications and Spotify
    Case("list_notifications", MEMBERS),
    Case("get_inbox_summary", MEMBERS),
    Case("mark_notifications_read", MEMBERS, body={"createdUntil": "2026-01-01T00:00:00Z"}),
    Case("get_notification_settings", MEMBERS),
    Case(
        "update_notification_setting",
        MEMBERS,
        path={"kind": "$notification_kind"},
        body={"isEnabled": False},
    ),
    Case("get_spotify_link", MEMBERS),
    Case(
        "link_spotify",
        MEMBERS,
        body={"code": "x", "codeVerifier": "v" * 43, "redirectUri": "houselights://"},
        allowed_error="spotify_authorization_failed",
    ),
    Case("unlink_spotify", MEMBERS),
    # Discovery
    Case("list_events", ANONYMOUS),
    Case("get_event", PUBLIC),
    Case("get_event", VISIBLE_TO_OWNER, path=PRIVATE_EVENT),
    Case("get_event", VISIBLE_TO_OWNER_AND_MODERATORS, path=PENDING_EVENT),
    Case("list_trending_artists", PUBLIC),
    Case("get_artist", PUBLIC),
    Case("list_artist_events", PUBLIC),
    Case("get_venue", PUBLIC),
    Case("list_venue_events", PUBLIC),
    Case("search_archive", ANONYMOUS, query={"q": "lido"}),
    Case("search_artists", ANONYMOUS, query={"q": "lido"}),
    Case("search_events", ANONYMOUS, query={"q": "lido"}),
    Case("search_venues", ANONYMOUS, query={"q": "lido"}),
    Case("list_nearby_events", PUBLIC, query=POSITION),
    Case("get_nearby_map", PUBLIC, query=POSITION),
    Case("list_ranked_artists", ANONYMOUS),
    Case("list_ranked_fans", PUBLIC, query={"artistId": "$artist_id"}),
    # Favourites
    Case("save_event", MEMBERS),
    Case("save_event", OWNER, path=PRIVATE_EVENT),
    Case("unsave_event", MEMBERS),
    Case("follow_artist", MEMBERS),
    Case("unfollow_artist", MEMBERS),
    Case("list_saved_events", MEMBERS),
    Case("list_missed_events", MEMBERS),
    Case("list_followed_artists", MEMBERS),
    # Check-ins, attendance and the Catalogue
    Case("create_checkin", MEMBERS, body=CHECKIN_BODY, allowed_error="outside_geofence"),
    Case(
        "create_checkin",
        OWNER,
        path=PRIVATE_EVENT,
        body=CHECKIN_BODY,
        allowed_error="checkin_closed",
    ),
    Case("remove_checkin", MEMBERS),
    Case("create_private_event", MEMBERS, body=PRIVATE_EVENT_BODY),
    Case("get_private_event", OWNER, path=PRIVATE_EVENT),
    Case("update_private_event", OWNER, path=PRIVATE_EVENT, body=PRIVATE_EVENT_BODY),
    Case("delete_private_event", OWNER, path=PRIVATE_EVENT),
    Case("get_attendance", OWNER, path=PRIVATE_EVENT),
    Case("add_self_reported_attendance", MEMBERS),
    Case("remove_self_reported_attendance", MEMBERS),
    Case("set_event_note", OWNER, path=PRIVATE_EVENT, body={"text": "Loud"}),
    Case(
        "set_seen_artists",
        OWNER,
        path=PRIVATE_EVENT,
        body={"artistIds": ["$artist_id"]},
        allowed_error="unknown_act",
    ),
    Case("preview_history_import", MEMBERS, file_fixture="history_file"),
    Case("commit_history_import", MEMBERS, file_fixture="history_file"),
    Case("list_history_imports", MEMBERS),
    Case("undo_history_import", OWNER),
    Case("list_catalogue_entries", MEMBERS),
    Case("get_catalogue_summary", MEMBERS),
    Case("list_catalogue_artists", MEMBERS),
    Case("list_catalogue_cities", MEMBERS),
    Case("list_catalogue_dates", MEMBERS),
    Case("get_catalogue_stats", MEMBERS),
    Case("get_year_review", MEMBERS, path={"year": "2026"}),
    Case("list_anniversary_events", MEMBERS, query={"today": "2026-06-15"}),
    # Media
    Case("upload_media", MEMBERS, file_fixture="photo_file"),
    Case("list_gallery_items", MEMBERS),
    Case("get_gallery_counts", MEMBERS),
    Case("get_media_limits", ANONYMOUS),
    Case("check_media_checksums", MEMBERS, body={"checksums": ["0" * 64]}),
    Case(
        "lookup_geofences",
        MEMBERS,
        body={"cells": [{"date": "2026-06-15", "latIndex": 0, "lngIndex": 0}]},
    ),
    Case("list_attended_event_windows", MEMBERS),
    Case("undo_event_match", MEMBERS),
    Case("list_excluded_venues", MEMBERS),
    Case("exclude_venue", MEMBERS),
    Case("include_venue", MEMBERS),
    Case("get_media_item", OWNER),
    Case("get_media_item", OWNER, path=SHARED_MEDIA),
    Case("update_media_item", OWNER, body={"visibility": "public"}),
    Case("delete_media_item", OWNER, path=SHARED_MEDIA),
    Case("update_media_items", OWNER, body={"ids": ["$media_id"], "visibility": "public"}),
    Case("delete_media_items", OWNER, body={"ids": ["$media_id"]}),
    Case("list_suggested_events", OWNER),
    Case("list_event_media", PUBLIC),
    Case("list_artist_media", PUBLIC),
    Case("list_concurrent_media", PUBLIC, path=SHARED_MEDIA),
    Case("list_concurrent_media", VISIBLE_TO_OWNER),
    Case("download_media_file", PUBLIC, path={**SHARED_MEDIA, "variant": "display"}),
    Case("download_media_file", VISIBLE_TO_OWNER, path={**SHARED_MEDIA, "variant": "original"}),
    Case("download_media_file", VISIBLE_TO_OWNER, path={"variant": "thumbnail"}),
    # Proposals and moderation
    Case("propose_event", MEMBERS, body=EVENT_BODY),
    Case("find_likely_duplicates", MEMBERS, body=EVENT_BODY),
    Case("list_my_proposals", MEMBERS),
    Case("report_media", MEMBERS, path=SHARED_MEDIA, body=REASON, allowed_error="own_media_report"),
    Case("get_moderation_summary", MODERATORS),
    Case("list_reported_media", MODERATORS),
    Case("uphold_reports", MODERATORS),
    Case("dismiss_reports", MODERATORS),
    Case("list_pending_events", MODERATORS),
    Case("edit_event", MODERATORS, body=EVENT_BODY),
    Case("approve_event", MODERATORS, path=PENDING_EVENT),
    Case("reject_event", MODERATORS, path=PENDING_EVENT, body=REASON),
    Case("cancel_event", MODERATORS),
    Case("restore_event", MODERATORS, path={"event_id": "$cancelled_event_id"}),
    Case("merge_event", MODERATORS, path=PENDING_EVENT, body={"targetEventId": "$event_id"}),
    Case("list_moderated_checkins", MODERATORS),
    Case("revoke_checkin", MODERATORS, path={"user_id": "$checked_in_user_id"}, body=REASON),
    Case("list_suggested_duplicates", MODERATORS),
    Case("dismiss_suggested_duplicate", MODERATORS),
    Case("list_moderated_members", MODERATORS),
    Case("suspend_member", MODERATORS, body=REASON),
    Case("reinstate_member", MODERATORS),
    Case("list_audit_log", MODERATORS),
]
