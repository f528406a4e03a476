from http import HTTPStatus

from baton.core.errors import ApiError


class MediaTooLargeError(ApiError):
    """`details` has `max_size_bytes`."""

    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "media_too_large"


class ResolutionTooHighError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "resolution_too_high"


class UnsupportedMediaTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_media_type"


class UnsupportedVideoCodecError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_video_codec"


class UnreadableMediaError(ApiError):
    """The file is empty, or its content cannot be decoded."""

    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unreadable_media"
