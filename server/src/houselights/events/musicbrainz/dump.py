"""Streams the rows of a MusicBrainz JSON event dump. Only CC0 core data is read."""

import lzma
import tarfile
from collections.abc import Iterator
from typing import Annotated, BinaryIO
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from houselights.core.schemas import InputText, Latitude, Longitude
from houselights.events.models import MAX_NAME_LENGTH

EVENT_MEMBER_NAME = "mbdump/event"

Name = Annotated[
    InputText, Field(min_length=1), AfterValidator(lambda name: name[:MAX_NAME_LENGTH])
]


class DumpError(Exception):
    """The file is not a complete MusicBrainz event dump."""


class DumpModel(BaseModel):
    model_config = ConfigDict(alias_generator=lambda name: name.replace("_", "-"), frozen=True)


class DumpArtist(DumpModel):
    id: UUID
    name: Name
    disambiguation: InputText | None = None


class DumpArea(DumpModel):
    name: Name
    type: str | None = None


class DumpCoordinates(DumpModel):
    latitude: Latitude
    longitude: Longitude


class DumpPlace(DumpModel):
    id: UUID
    name: Name
    area: DumpArea | None = None
    coordinates: DumpCoordinates | None = None


class DumpLifeSpan(DumpModel):
    begin: str | None = None
    end: str | None = None


class DumpRelation(DumpModel):
    type: str
    direction: str
    attributes: list[str] = []
    attribute_values: dict[str, str | None] = {}
    artist: DumpArtist | None = None
    place: DumpPlace | None = None
    event: "DumpEvent | None" = None


class DumpEvent(DumpModel):
    """A row, or the target of a relation, which has no relations of its own."""

    id: UUID
    name: Name
    type: str | None = None
    life_span: DumpLifeSpan = DumpLifeSpan()
    time: str | None = None
    cancelled: bool = False
    relations: list[DumpRelation] = []


def read_dump_lines(file: BinaryIO) -> Iterator[bytes]:
    """Yield the JSON lines of `event.tar.xz` without seeking or extracting."""
    try:
        with tarfile.open(fileobj=file, mode="r|*") as archive:
            for member in archive:
                is_event_member = member.name.removeprefix("./") == EVENT_MEMBER_NAME
                if is_event_member and (lines := archive.extractfile(member)):
                    yield from lines
                    return
    except (tarfile.TarError, lzma.LZMAError, EOFError) as error:
        raise DumpError(f"not a complete .tar.xz archive ({error})") from error
    raise DumpError(f"the archive has no {EVENT_MEMBER_NAME} member; pass event.tar.xz")
