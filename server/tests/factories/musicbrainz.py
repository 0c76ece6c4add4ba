"""Builders of rows in the layout of the MusicBrainz JSON dump. Equal names give equal IDs."""

import io
import json
import tarfile
from uuid import NAMESPACE_URL, uuid5

import pytest
from typer.testing import CliRunner

from houselights.cli import app
from houselights.events.cards import build_event_card, select_event_cards
from houselights.events.models import Event


def build_id(name):
    return str(uuid5(NAMESPACE_URL, name))


def build_performer(name, role="main performer", *, disambiguation="", set_time=None, **fields):
    artist = {"id": build_id(name + disambiguation), "name": name, "disambiguation": disambiguation}
    return {
        "type": role,
        "direction": "backward",
        "artist": artist,
        "attribute-values": {"time": set_time} if set_time else {},
        **fields,
    }


def build_place(name="Zenith", lat=48.1947, lng=11.6083, area=("München", "City")):
    place = {
        "id": build_id(name),
        "name": name,
        "area": {"name": area[0], "type": area[1]},
        "coordinates": None if lat is None else {"latitude": lat, "longitude": lng},
    }
    return {"type": "held at", "direction": "forward", "place": place}


def build_parent(row):
    target = {key: value for key, value in row.items() if key != "relations"}
    return {"type": "parts", "direction": "backward", "event": target}


def build_row(name, *relations, begin="2015-06-13", end=None, **fields):
    return {
        "id": build_id(name),
        "name": name,
        "type": "Concert",
        "life-span": {"begin": begin, "end": end or begin},
        "time": "",
        "cancelled": False,
        "relations": list(relations),
        **fields,
    }


def build_concert(name="Velvet Static at Zenith", **fields):
    return build_row(name, build_performer("Velvet Static"), build_place(), **fields)


def link_parts(rows):
    """Add the forward relation that the dump has for each backward `parts` relation."""
    rows_by_id = {row["id"]: {**row, "relations": list(row["relations"])} for row in rows}
    for row in rows:
        for relation in row["relations"]:
            if relation["type"] == "parts" and (parent := rows_by_id.get(relation["event"]["id"])):
                parent["relations"].append({**build_parent(row), "direction": "forward"})
    return list(rows_by_id.values())


def write_archive(path, content, member_name="mbdump/event"):
    with tarfile.open(path, "w:xz") as archive:
        for name, data in [("COPYING", b"CC0"), (member_name, content)]:
            member = tarfile.TarInfo(name)
            member.size = len(data)
            archive.addfile(member, io.BytesIO(data))


@pytest.fixture
def import_musicbrainz_file(context, database_url):
    def run(path):
        arguments = ["import-musicbrainz", str(path)]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def import_musicbrainz_rows(import_musicbrainz_file, tmp_path):
    """Run the command on a dump of `rows` and return its standard output."""

    def run(*rows):
        path = tmp_path / "event.tar.xz"
        write_archive(path, "\n".join(json.dumps(row) for row in link_parts(rows)).encode())
        result = import_musicbrainz_file(path)
        assert result.exit_code == 0, result.exception
        return result.stdout

    return run


@pytest.fixture
def list_stored_event_cards(execute_sql):
    """Return the card of every event, whatever its status, ordered by title."""
    statement = select_event_cards().order_by(Event.title)
    return lambda: [build_event_card(row, "") for row in execute_sql(statement)]
