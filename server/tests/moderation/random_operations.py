"""Random operations over the real routes, and the recomputation that their results must equal."""

import random
from collections import Counter

from sqlalchemy import select

from houselights.accounts.models import User
from houselights.checkins.models import CheckIn
from houselights.events.models import Event, EventArtist, EventStatus
from houselights.media.models import MediaItem, MediaVisibility
from houselights.scoring.models import FanScore
from tests.factories.media_items import build_event_photo, patch_item, post_media


class RandomOperations:
    """Each operation picks its arguments at random, so many are refused with a 4xx status."""

    def __init__(self, seed, members, events, moderator, post_checkin):
        self.random = random.Random(seed)
        self.members = members
        self.events = events
        self.moderator = moderator
        self.post_checkin = post_checkin
        self.owned_items = []
        self.report_ids = []

    def choose_operation(self, weights):
        [name] = self.random.choices(list(weights), weights.values())
        return name, getattr(self, name)

    def check_in(self):
        member = self.random.choice(self.members)
        return self.post_checkin(member.client, self.random.choice(self.events))

    def remove_checkin(self):
        member = self.random.choice(self.members)
        return member.client.delete(f"/events/{self.random.choice(self.events).id}/checkin")

    def upload(self):
        # Two members own every item, so that sequences reach the cap on media points.
        member = self.random.choice(self.members[:2])
        response = post_media(member.client, build_event_photo(self.random.choice(self.events)))
        if response.is_success:
            self.owned_items.append((member, response.json()))
        return response

    def share(self):
        owner, item = self.random.choice(self.owned_items)
        return patch_item(owner.client, item, visibility="public")

    def unshare(self):
        owner, item = self.random.choice(self.owned_items)
        return patch_item(owner.client, item, visibility="private")

    def reassign(self):
        owner, item = self.random.choice(self.owned_items)
        return patch_item(owner.client, item, eventId=str(self.random.choice(self.events).id))

    def delete(self):
        owner, item = self.random.choice(self.owned_items)
        return owner.client.delete(f"/media/{item['id']}")

    def report(self):
        """Three members report the same item, which hides it if it is public."""
        _, item = self.random.choice(self.owned_items)
        for reporter in self.members[-3:]:
            response = reporter.client.post(f"/media/{item['id']}/report", json={"reason": "Spam"})
            if response.is_success:
                self.report_ids.append(response.json()["id"])
        return response

    def dismiss(self):
        return self._review_report("dismiss")

    def uphold(self):
        return self._review_report("uphold")

    def merge(self):
        source, target = self.random.sample(self.events, 2)
        body = {"targetEventId": str(target.id)}
        return self.moderator.client.post(f"/moderation/events/{source.id}/merge", json=body)

    def approve(self):
        return self._decide_event("approve")

    def cancel(self):
        return self._decide_event("cancel")

    def restore(self):
        return self._decide_event("restore")

    def _review_report(self, decision):
        report_id = self.random.choice(self.report_ids[-6:])
        return self.moderator.client.post(f"/moderation/reports/{report_id}/{decision}")

    def _decide_event(self, decision):
        event = self.random.choice(self.events)
        return self.moderator.client.post(f"/moderation/events/{event.id}/{decision}")


def read_stored_scores(execute_sql):
    users = execute_sql(select(User.id, User.points).where(User.points != 0))
    fan_scores = execute_sql(select(FanScore.user_id, FanScore.artist_id, FanScore.points))
    return dict(users.all()), {(row.user_id, row.artist_id): row.points for row in fan_scores}


def read_activity(execute_sql):
    """Return the check-ins and the public item counts, both keyed by (user_id, event_id)."""
    is_public = MediaItem.visibility == MediaVisibility.PUBLIC
    checkins = execute_sql(select(CheckIn.user_id, CheckIn.event_id))
    items = execute_sql(select(MediaItem.user_id, MediaItem.event_id).where(is_public))
    return set(map(tuple, checkins)), Counter(map(tuple, items))


def recompute_scores(execute_sql):
    """Apply the points rules to check-ins and media, without the scoring domain."""
    checkins, item_counts = read_activity(execute_sql)
    is_published = Event.status == EventStatus.PUBLISHED
    published_ids = set(execute_sql(select(Event.id).where(is_published)).scalars())
    lineups = execute_sql(select(EventArtist.event_id, EventArtist.artist_id)).all()

    points, fan_scores = Counter(), Counter()
    for user_id, event_id in checkins | set(item_counts):
        if event_id not in published_ids:
            continue
        has_checkin = (user_id, event_id) in checkins
        event_points = 10 * has_checkin + min(10, 2 * item_counts[user_id, event_id])
        points[user_id] += event_points
        for entry in lineups:
            if has_checkin and entry.event_id == event_id:
                fan_scores[user_id, entry.artist_id] += event_points
    return dict(points), dict(fan_scores)


def read_stored_counts(execute_sql):
    rows = execute_sql(select(Event.id, Event.checkin_count, Event.media_count))
    return {row.id: (row.checkin_count, row.media_count) for row in rows}


def recompute_counts(execute_sql):
    checkins, item_counts = read_activity(execute_sql)
    checkin_counts = Counter(event_id for _, event_id in checkins)
    media_counts = Counter(event_id for _, event_id in item_counts.elements())
    event_ids = execute_sql(select(Event.id)).scalars()
    return {event_id: (checkin_counts[event_id], media_counts[event_id]) for event_id in event_ids}
