"""moto's S3 server on loopback. Its objects stay in this process while the server is stopped."""

import logging
from threading import Thread
from uuid import uuid4

import boto3
from moto.server import DomainDispatcherApplication, create_backend_app
from werkzeug import Request, Response
from werkzeug.serving import make_server

from drills.polling import LOOPBACK_HOST, find_free_port

REGION = "us-east-1"
CREDENTIAL = "drill"
# MinIO's answer when its disks are full.
STORAGE_FULL_RESPONSE = Response(
    "<Error><Code>XMinioStorageFull</Code><Message>Storage is full</Message></Error>", 507
)

logging.getLogger("werkzeug").setLevel(logging.ERROR)


class FakeObjectStore:
    def __init__(self):
        self.is_full = False
        self._port = find_free_port()
        self._bucket = f"media-{uuid4().hex}"
        self._endpoint_url = f"http://{LOOPBACK_HOST}:{self._port}"
        self._moto_application = DomainDispatcherApplication(create_backend_app)
        self.environment = {
            "S3_BUCKET": self._bucket,
            "S3_ENDPOINT_URL": self._endpoint_url,
            "S3_REGION": REGION,
            "S3_ACCESS_KEY_ID": CREDENTIAL,
            "S3_SECRET_ACCESS_KEY": CREDENTIAL,
        }

    def start(self):
        self._server = make_server(LOOPBACK_HOST, self._port, self._handle_request, threaded=True)
        Thread(target=self._server.serve_forever, daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()

    def create_bucket(self):
        client = boto3.client(
            "s3",
            endpoint_url=self._endpoint_url,
            region_name=REGION,
            aws_access_key_id=CREDENTIAL,
            aws_secret_access_key=CREDENTIAL,
        )
        client.create_bucket(Bucket=self._bucket)

    def _handle_request(self, environ, start_response):
        if self.is_full and environ["REQUEST_METHOD"] == "PUT":
            Request(environ).get_data()
            return STORAGE_FULL_RESPONSE(environ, start_response)
        return self._moto_application(environ, start_response)
