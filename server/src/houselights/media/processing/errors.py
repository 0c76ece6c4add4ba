from houselights.core.errors import ApiError
from houselights.media.processing.limits import (
    PHOTO_SIZE_MESSAGE,
    PIXEL_COUNT_MESSAGE,
    VIDEO_DURATION_MESSAGE,
    VIDEO_RESOLUTION_MESSAGE,
    VIDEO_SIZE_MESSAGE,
)


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"
    message = PHOTO_SIZE_MESSAGE


class VideoTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"
    message = VIDEO_SIZE_MESSAGE


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"
    message = PIXEL_COUNT_MESSAGE


class VideoResolutionError(TooManyPixelsError):
    message = VIDEO_RESOLUTION_MESSAGE


class VideoTooLongError(ApiError):
    status_code = 422
    code = "video_too_long"
    message = VIDEO_DURATION_MESSAGE


class UnsupportedMediaTypeError(ApiError):
    status_code = 422
    code = "unsupported_media_type"
    message = (
        "This kind of file can't be added. "
        "Choose a JPEG, HEIC, PNG or WebP photo, or an MP4 or MOV video."
    )


class UnreadableMediaError(ApiError):
    status_code = 422
    code = "unreadable_media"
    message = "This file is damaged or incomplete. Check that it opens on your phone and try again."


class EmptyFileError(UnreadableMediaError):
    message = "This file is empty. Check that it opens on your phone and try again."


PROCESSING_ERRORS = (
    PhotoTooLargeError,
    TooManyPixelsError,
    VideoTooLongError,
    UnsupportedMediaTypeError,
    UnreadableMediaError,
)
