import boto3
from botocore.config import Config

from houselights.adapters.storage.disk import DiskStorage
from houselights.adapters.storage.interface import Storage
from houselights.adapters.storage.s3 import S3Storage
from houselights.core.settings import Settings

_S3_CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard"},
    # Each download holds a connection for as long as it streams.
    max_pool_connections=64,
    # Several S3-compatible stores reject the trailing checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


def create_storage(settings: Settings) -> Storage:
    if settings.s3_bucket is not None:
        secret_access_key = settings.s3_secret_access_key
        client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=(
                secret_access_key.get_secret_value() if secret_access_key else None
            ),
            config=_S3_CLIENT_CONFIG,
        )
        return S3Storage(client, settings.s3_bucket)
    if settings.media_directory is not None:
        return DiskStorage(settings.media_directory)
    raise ValueError("Either MEDIA_DIRECTORY or S3_BUCKET must be set")
