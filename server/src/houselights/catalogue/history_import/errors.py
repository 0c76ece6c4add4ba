from houselights.core.errors import ApiError, NotFoundError


class InvalidHistoryFileError(ApiError):
    status_code = 422
    code = "invalid_history_file"
    message = "We couldn't read that file. Save it as CSV and try again."


class HistoryFileTooLargeError(ApiError):
    status_code = 413
    code = "history_file_too_large"
    message = "The file is larger than 5 MB. Split it into parts and import them one by one."


class IncompleteHistoryImportError(ApiError):
    status_code = 422
    code = "incomplete_history_import"
    message = "Choose the date column, the artist column and the order of day and month first."


class HistoryImportNotFoundError(NotFoundError):
    message = "That import has already been undone."
