"""The production command line and API processes, configured only through the environment."""

import json
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from pathlib import Path
from uuid import uuid4

import httpx
from sqlalchemy import select

from dev.fake_email import parse_code_email
from drills.polling import LOOPBACK_HOST, find_free_port, wait_until
from drills.postgres import execute_statement
from houselights.events.models import Event, Venue

# The app's timeout for JSON requests.
REQUEST_TIMEOUT_S = 15
EVENT_CSV_HEADER = "title,type,artists,venue,city,country,lat,lng,starts_at,ends_at"


class Mailbox:
    """An aiosmtpd handler that keeps the latest sign-in code of each address."""

    def __init__(self):
        self.codes_by_email = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        message = parse_code_email(message_from_bytes(envelope.content, policy=policy.default))
        self.codes_by_email[message.to] = message.code
        return "250 OK"


class ApiProcess:
    def __init__(self, deployment):
        self._deployment = deployment
        self._port = find_free_port()
        self._log_path = deployment.directory / f"api-{self._port}.log"
        self.url = f"http://{LOOPBACK_HOST}:{self._port}"

    def start(self):
        with self._log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                [self._deployment.executable, "serve", "--port", str(self._port)],
                env=self._deployment.environment,
                cwd=self._deployment.directory,
                stdout=log_file,
                stderr=log_file,
            )
        wait_until(self._is_ready)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def create_client(self, token=None):
        return httpx.Client(
            base_url=self.url,
            headers={"Authorization": f"Bearer {token}"} if token else None,
            timeout=REQUEST_TIMEOUT_S,
            trust_env=False,
        )

    def read_log_entries(self):
        lines = self._log_path.read_text().splitlines()
        return [json.loads(line) for line in lines if line.startswith("{") and line.endswith("}")]

    def _is_ready(self):
        assert self.process.poll() is None, self._log_path.read_text()
        try:
            with self.create_client() as client:
                return client.get("/ready").is_success
        except httpx.TransportError:
            return False


class Deployment:
    """Stores media in a directory, unless `use_object_store` is called."""

    def __init__(self, directory, database_url, smtp_port, mailbox):
        self.directory = directory
        self.database_url = database_url
        self.media_directory = directory / "media"
        self.executable = Path(sys.executable).with_name("houselights")
        self.api_processes = []
        self._mailbox = mailbox
        self.environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "a-secret-key-that-is-only-for-drills",
            "PUBLIC_URL": f"http://{LOOPBACK_HOST}",
            "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{smtp_port}",
            "EMAIL_FROM": "Houselights <hello@houselights.example>",
            "MEDIA_DIRECTORY": str(self.media_directory),
            "TMPDIR": str(directory),
        }

    def use_object_store(self, object_store):
        del self.environment["MEDIA_DIRECTORY"]
        self.environment |= object_store.environment

    def run_command(self, *arguments):
        subprocess.run(
            [self.executable, *arguments],
            env=self.environment,
            cwd=self.directory,
            check=True,
            stdout=subprocess.DEVNULL,
        )

    def execute_sql(self, statement):
        return execute_statement(self.database_url, statement)

    def start_api(self):
        api = ApiProcess(self)
        self.api_processes.append(api)
        api.start()
        return api

    def import_live_events(self, event_count):
        """Import concerts 2 km apart that share a support act. Return rows of id, lat and lng."""
        # Reykjavik's local time is UTC all year.
        starts_at = datetime.now(UTC) - timedelta(hours=1)
        times = f"{starts_at:%Y-%m-%d %H:%M},{starts_at + timedelta(hours=3):%Y-%m-%d %H:%M}"
        rows = [
            f",concert,Band {index} / Juno Park,Hall {index},Reykjavik,IS,"
            f"64.1,{-21.8 + 0.04 * index:.2f},{times}"
            for index in range(event_count)
        ]
        csv_path = self.directory / "events.csv"
        csv_path.write_text("\n".join([EVENT_CSV_HEADER, *rows]))
        self.run_command("import-events", csv_path)
        return self.execute_sql(
            select(Event.id, Venue.lat, Venue.lng).join_from(Event, Venue)
        ).all()

    def create_member(self, api):
        """Sign up with an e-mailed code, accept the rules and return the session token."""
        email = f"{uuid4().hex}@example.com"
        with api.create_client() as client:
            client.post("/auth/magic", json={"email": email}).raise_for_status()
            body = {"email": email, "code": self._mailbox.codes_by_email[email]}
            token = client.post("/auth/verify", json=body).raise_for_status().json()["token"]
            client.patch(
                "/me", json={"acceptsRules": True}, headers={"Authorization": f"Bearer {token}"}
            ).raise_for_status()
        return token
