from houselights.context import Job

JOBS: list[Job] = []
