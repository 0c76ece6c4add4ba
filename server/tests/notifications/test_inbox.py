from houselights.notifications import jobs
from houselights.notifications.models import NotificationKind


def set_kind_enabled(member, kind, is_enabled):
    member.client.put(f"/me/notification-settings/{kind}", json={"isEnabled": is_enabled})


def test_inbox_pages_newest_first(member, notify, clock):
    for title in ("First", "Second", "Third"):
        notify(member, title)
        clock.advance(minutes=1)

    first_page = member.client.get("/me/notifications", params={"limit": 2}).json()
    second_page = member.client.get(
        "/me/notifications", params={"cursor": first_page["nextCursor"]}
    ).json()

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert titles == ["Third", "Second", "First"]


def test_inbox_is_private(member, other_member, notify, fetch_inbox):
    notify(member)

    assert fetch_inbox(other_member) == []


def test_marking_read_leaves_a_later_notification_unread(member, notify, clock, fetch_inbox):
    notify(member)
    [seen_item] = fetch_inbox(member)
    clock.advance(seconds=1)
    notify(member)

    member.client.post("/me/notifications/read", json={"createdUntil": seen_item["createdAt"]})

    assert member.client.get("/me/notifications/summary").json() == {"unreadCount": 1}


def test_switch_stops_only_its_own_kind(member, notify, fetch_inbox):
    set_kind_enabled(member, NotificationKind.NEARBY_EVENT, False)

    notify(member, kind=NotificationKind.NEARBY_EVENT)
    notify(member, kind=NotificationKind.SAVED_EVENT)

    assert [item["kind"] for item in fetch_inbox(member)] == ["saved_event"]


def test_settings_list_the_kinds_that_are_off(member):
    set_kind_enabled(member, NotificationKind.NEARBY_EVENT, False)
    set_kind_enabled(member, NotificationKind.SAVED_EVENT, False)
    set_kind_enabled(member, NotificationKind.NEARBY_EVENT, True)

    settings = member.client.get("/me/notification-settings").json()

    assert settings == {"disabledKinds": ["saved_event"]}


def test_longest_text_fits_the_notify_payload(member, notify, fetch_inbox):
    notify(member, "\x01" * 5_000, body="\x01" * 5_000)

    [item] = fetch_inbox(member)

    assert (len(item["title"]), len(item["body"])) == (200, 1_000)


def test_job_deletes_notifications_after_180_days(
    context, member, notify, clock, run_async, fetch_inbox
):
    notify(member, "Old")
    clock.advance(days=181)
    notify(member, "Recent")

    run_async(jobs.delete_expired_notifications, context)

    assert [item["title"] for item in fetch_inbox(member)] == ["Recent"]
