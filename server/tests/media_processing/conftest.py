import asyncio

import pytest

from houselights.media.processing import DeviceMetadata, process_media_file


@pytest.fixture
def process_content(tmp_path):
    def process(content, **device_values):
        source_path = tmp_path / "upload"
        source_path.write_bytes(content)
        return asyncio.run(
            process_media_file(source_path, tmp_path, DeviceMetadata(**device_values))
        )

    return process
